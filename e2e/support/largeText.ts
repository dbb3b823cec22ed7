import type { Page } from '@playwright/test';

/** Scales text as a phone does at `fontScale`, up to each element's `maxFontSizeMultiplier`. Returns the undo function. */
export async function scaleText(page: Page, fontScale: number) {
  const styleElement = await page.evaluateHandle((scale) => {
    // react-native-web drops the prop, so it is read from the React element.
    function getMaxMultiplier(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return;
      return fiber?.memoizedProps.maxFontSizeMultiplier ?? scale;
    }
    const rules = [...document.querySelectorAll('[dir=auto], [dir=auto] span')].map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = Math.min(scale, getMaxMultiplier(element));
      element.dataset.textIndex = index;
      return `[data-text-index="${index}"] { font-size: calc(${fontSize} * ${factor}) !important; line-height: calc(${lineHeight} * ${factor}) !important }`;
    });
    // A browser always reports a font scale of 1, so this applies what `ListRow` does on a phone.
    rules.push('[data-testid="row-decoration"] { display: none !important }');
    return document.head.appendChild(Object.assign(document.createElement('style'), { textContent: rules.join('\n') }));
  }, fontScale);
  return () => styleElement.evaluate((element) => element.remove());
}

/** Returns the visible texts that extend past the screen's sides outside a horizontal list. */
export function findOverflowingTexts(page: Page) {
  return page.locator('[dir=auto]:visible').evaluateAll((elements) => {
    const isInHorizontalList = (element) =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || isInHorizontalList(element.parentElement));
    return elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !isInHorizontalList(element);
      })
      .map((element) => element.textContent);
  });
}
