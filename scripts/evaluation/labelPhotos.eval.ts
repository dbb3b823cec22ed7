/** Prints real products as small, blurred, tilted labels, reads them with Tesseract, and checks `readLabel`. */
import path from 'node:path';
import { assessProduct, readLabel, type LabelReading } from '@gallwise/core';
import { chromium, type Page } from '@playwright/test';
import { createWorker, OEM } from 'tesseract.js';
import { getChromiumOptions } from '../../dev/scripts/chromium';
import { printUkPanel, printUsPanel, type LabelSample, type PrintedPanel } from './labelPhotos/labelMarkup';
import { hasFatFigure, isHeldOut, readProductSamples } from './products/productSamples';

const LABEL_COUNT = 100;
const LABEL_STYLE = 'width: 420px; padding: 16px; font: 15px sans-serif; filter: blur(0.6px); rotate: 0.6deg';

type Outcome = 'right' | 'left blank' | 'too high' | 'too low';

function selectSamples(dataDirectory: string): LabelSample[] {
  const samples = readProductSamples(dataDirectory)
    .filter(isHeldOut)
    .filter(hasFatFigure)
    // Some texts hold the package's own panel, which would compete with the printed one.
    .filter(({ ingredientsText }) => !/nutrition facts/i.test(ingredientsText))
    .map((sample) => ({ ...sample, servingGrams: Math.round(sample.servingGrams ?? 0) }))
    .filter(({ servingGrams }) => servingGrams > 0);
  const stride = Math.floor(samples.length / LABEL_COUNT);
  return samples.filter((_sample, index) => index % stride === 1).slice(0, LABEL_COUNT);
}

async function photographLabel(page: Page, ingredientsText: string, panel: PrintedPanel): Promise<Buffer> {
  await page.setContent(`<main style="${LABEL_STYLE}"><p></p>${panel.html}</main>`);
  await page.locator('p').evaluate((element, text) => (element.textContent = text), `Ingredients: ${ingredientsText}`);
  return page.locator('main').screenshot({ type: 'jpeg', quality: 70 });
}

function compareFigure(actual: number | undefined, expected: number): Outcome {
  if (actual === undefined) return 'left blank';
  if (actual === expected) return 'right';
  return actual > expected ? 'too high' : 'too low';
}

/** Compares the number of flagged ingredients, which is what misread text can change. */
function compareFlagCount(reading: LabelReading | null, sample: LabelSample): Outcome {
  const countFlags = (ingredientsText: string): number =>
    assessProduct({ ...sample, name: '', ingredientsText }, []).ingredients.filter(({ flagged }) => flagged).length;
  const text = reading?.ingredientsText;
  return compareFigure(text === undefined ? undefined : countFlags(text), countFlags(sample.ingredientsText));
}

export async function evaluate(dataDirectory: string): Promise<void> {
  const langPath = path.dirname(require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'));
  const worker = await createWorker('eng', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  const browser = await chromium.launch(getChromiumOptions());
  const counts: Record<string, Record<Outcome, number>> = {};
  const countOutcome = (field: string, outcome: Outcome): void => {
    (counts[field] ??= { right: 0, 'left blank': 0, 'too high': 0, 'too low': 0 })[outcome] += 1;
  };

  try {
    const page = await browser.newPage();
    for (const [index, sample] of selectSamples(dataDirectory).entries()) {
      const panel = index % 2 === 0 ? printUsPanel(sample) : printUkPanel(sample);
      const { data } = await worker.recognize(await photographLabel(page, sample.ingredientsText, panel));
      const reading = readLabel([data.text]);
      const firstNumber = /\bfat\s+(\d+(?:\.\d+)?)/i.exec(data.text)?.[1];
      countOutcome('fat', compareFigure(reading?.fat?.grams, panel.fat.grams));
      countOutcome(
        'fat, as the first number after "Fat"',
        compareFigure(firstNumber ? Number(firstNumber) : undefined, panel.fat.grams),
      );
      countOutcome('serving size', compareFigure(reading?.servingGrams, sample.servingGrams));
      countOutcome('flagged ingredient count', compareFlagCount(reading, sample));
    }
  } finally {
    await Promise.all([browser.close(), worker.terminate()]);
  }
  console.table(counts);
}
