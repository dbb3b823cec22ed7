import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { findOverflowingTexts, scaleText } from './largeText';

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;
const DEV_MENU_SELECTOR = '[data-testid="dev-menu-handle"]';
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
const MIN_TARGET_SIZE = 44;

function findSmallControls(page: Page) {
  return page
    .locator(`:is(${CONTROL_SELECTOR}):not(${DEV_MENU_SELECTOR}):visible`)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            (control) => `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

async function saveScreenshot(page: Page, name: string, viewport) {
  const originalViewport = page.viewportSize();
  await page.setViewportSize(viewport);
  // Lists fill a larger viewport over several frames.
  await page.waitForTimeout(150);
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`),
    style: `${DEV_MENU_SELECTOR} { display: none }`,
  });
  await page.setViewportSize(originalViewport);
}

/** Saves the screen at the current size, then stretched to the height of its scrolling content. */
async function saveScreenshots(page: Page, name: string) {
  const viewport = page.viewportSize();
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  await saveScreenshot(page, name, viewport);
  await saveScreenshot(page, `${name}-full`, { ...viewport, height: viewport.height + Math.min(hiddenHeight, 2000) });
}

/** Checks the visible screen in both themes with axe, for 44-point targets and at 200% text. See `SCREENSHOT_DIRECTORY`. */
export async function auditScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .exclude(DEV_MENU_SELECTOR)
      .options({ resultTypes: ['violations'] })
      .analyze();
    if (SCREENSHOT_DIRECTORY) await saveScreenshots(page, `${name}-${colorScheme}`);
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
    expect.soft(faults, `axe faults on ${name} (${colorScheme})`).toEqual([]);
  }
  expect.soft(await findSmallControls(page), `small controls on ${name}`).toEqual([]);

  const restoreText = await scaleText(page, 2);
  expect.soft(await findOverflowingTexts(page), `text past the screen edge at 200% on ${name}`).toEqual([]);
  if (SCREENSHOT_DIRECTORY) await saveScreenshots(page, `${name}-large-text`);
  await restoreText();
  if (SCREENSHOT_DIRECTORY) await saveScreenshot(page, `${name}-large-screen`, { width: 430, height: 932 });
}
