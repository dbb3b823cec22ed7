import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumOptions } from '../dev/scripts/chromium';
import { lightPalette } from '../src/theme/palettes';

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');
const BACKGROUND = `background: ${lightPalette.tones.primary.solid};`;
/** Android masks an adaptive icon to the central 66 of 108 units. */
const ADAPTIVE_PADDING = 'padding: 16%;';

const IMAGES = [
  { name: 'icon', size: 1024, style: BACKGROUND },
  { name: 'mark', size: 512, style: `${BACKGROUND} border-radius: 28%;` },
  { name: 'adaptive-icon', size: 1024, style: ADAPTIVE_PADDING },
];

/** Renders the app icons and the splash image from assets/mark.svg. */
async function renderIcons(): Promise<void> {
  const svg = await readFile(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumOptions());
  for (const { name, size, style } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block; box-sizing: border-box; width: 100vw; height: 100vh; ${style} }</style>${svg}`,
    );
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
