import type { FatFigure } from '@gallwise/core';

export type LabelSample = { ingredientsText: string; fatPer100g: number; servingGrams: number };

/** A nutrition table as HTML, and the fat figure that it prints. */
export type PrintedPanel = { html: string; fat: FatFigure };

function roundTo(value: number, step: number): number {
  return Number((Math.round(value / step) * step).toFixed(1));
}

function formatTable(rows: string[][]): string {
  const formatRow = (cells: string[]): string => `<tr>${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`;
  return `<table width="100%" rules="rows">${rows.map(formatRow).join('')}</table>`;
}

/** The data has no energy or saturated fat, so both panels derive them from total fat. */
function getKilocalories(fatGrams: number, totalGrams: number): number {
  return Math.round(9 * fatGrams + 2.5 * (totalGrams - fatGrams));
}

export function printUsPanel({ fatPer100g, servingGrams }: LabelSample): PrintedPanel {
  const exactGrams = (fatPer100g * servingGrams) / 100;
  const grams = roundTo(exactGrams, exactGrams < 5 ? 0.5 : 1);
  const html = formatTable([
    ['<b>Nutrition Facts</b>'],
    ['Serving size', `1 cup (${servingGrams}g)`],
    ['<b>Calories</b>', `${roundTo(getKilocalories(grams, servingGrams), 10)}`],
    ['', '% Daily Value*'],
    [`<b>Total Fat</b> ${grams}g`, `${Math.round(grams / 0.78)}%`],
    [`Saturated Fat ${roundTo(grams * 0.4, 0.5)}g`, `${Math.round(grams * 2)}%`],
    ['Trans Fat 0g'],
  ]);
  return { html, fat: { grams, basis: 'perServing' } };
}

export function printUkPanel({ fatPer100g, servingGrams }: LabelSample): PrintedPanel {
  const roundGrams = (value: number): number => roundTo(value, value < 10 ? 0.1 : 1);
  const formatCells = (per100g: number): string[] =>
    [per100g, (per100g * servingGrams) / 100].map((value) => `${roundGrams(value)}g`);
  const kilocalories = getKilocalories(fatPer100g, 100);
  const html = formatTable([
    ['Typical values', 'Per 100g', `Per ${servingGrams}g serving`],
    ['Energy', `${kilocalories}kcal`, `${Math.round((kilocalories * servingGrams) / 100)}kcal`],
    ['Fat', ...formatCells(fatPer100g)],
    ['of which saturates', ...formatCells(fatPer100g * 0.4)],
  ]);
  return { html, fat: { grams: roundGrams(fatPer100g), basis: 'per100g' } };
}
