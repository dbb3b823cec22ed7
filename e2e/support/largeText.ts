import type { Page } from '@playwright/test';

/** Sets the font scale that `useWindowDimensions` reports, and waits for the render. */
function reportFontScale(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    document.documentElement.style.setProperty('--font-scale', String(scale));
    visualViewport.dispatchEvent(new Event('resize'));
    return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, fontScale);
}

/** Scales text as a phone does at `fontScale`, up to each element's `maxFontSizeMultiplier`. Returns the undo function. */
export async function scaleText(page: Page, fontScale: number) {
  await reportFontScale(page, fontScale);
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
    return document.head.appendChild(Object.assign(document.createElement('style'), { textContent: rules.join('\n') }));
  }, fontScale);
  return async () => {
    await styleElement.evaluate((element) => element.remove());
    await reportFontScale(page, 1);
  };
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
