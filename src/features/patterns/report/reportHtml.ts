import { html, type HtmlFragment, type Task } from '@gallwise/core';
import { i18n } from '@/locales/i18n';
import { lightPalette } from '@/theme/palettes';
import { renderAttack } from './attackHtml';
import { renderSummaryPage, type ReportContent } from './summaryHtml';

const { t } = i18n;

/** Uses rules and weight, not fills, so that the report survives a monochrome printer. */
function renderStyles(): HtmlFragment {
  const { colors, tones } = lightPalette;
  return html`<style>
    @page {
      margin: 40pt;
    }
    body {
      margin: 0;
      font:
        9.5pt/1.35 -apple-system,
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
      color: ${colors.text};
      overflow-wrap: anywhere;
    }
    h1 {
      margin: 0;
      font-size: 19pt;
      color: ${tones.primary.text};
    }
    h2 {
      margin: 11pt 0 3pt;
      font-size: 11pt;
      color: ${tones.primary.text};
      break-after: avoid;
    }
    h3 {
      margin: 0 0 2pt;
      font-size: 10.5pt;
    }
    p {
      margin: 3pt 0;
    }
    small,
    th {
      color: ${colors.textMuted};
      font-weight: normal;
    }
    small {
      font-size: 8pt;
    }
    table {
      width: 100%;
      border-collapse: collapse;
    }
    th,
    td {
      padding: 1.5pt 8pt 1.5pt 0;
      text-align: left;
      vertical-align: top;
    }
    th,
    .nowrap {
      white-space: nowrap;
    }
    svg {
      display: block;
      width: 100%;
      font-size: 8px;
    }
    svg text {
      fill: ${colors.textMuted};
    }
    .grid {
      stroke: ${colors.border};
    }
    .mark {
      stroke: ${tones.accent.solid};
      fill: white;
    }
    .mark.filled {
      fill: ${tones.accent.solid};
    }
    .columns {
      display: flex;
      gap: 14pt;
    }
    .columns > * {
      flex: 1;
      min-width: 0;
    }
    .columns > .wide {
      flex: 2.1;
    }
    .blank {
      padding-top: 10pt;
      border-bottom: 0.5pt solid ${colors.borderStrong};
    }
    .total {
      margin-top: 11pt;
      padding: 5pt 7pt;
      border: 0.5pt solid ${colors.borderStrong};
      border-radius: 5pt;
    }
    .total b {
      display: block;
      font-size: 14pt;
    }
    .counts td:last-child {
      padding-right: 0;
      text-align: right;
      font-weight: bold;
      white-space: nowrap;
    }
    .ruled td {
      border-top: 0.5pt solid ${colors.border};
    }
    .warning {
      font-weight: bold;
      color: ${tones.danger.text};
    }
    .attacks {
      break-before: page;
      page-break-before: always;
    }
    article {
      padding: 7pt 0;
      border-top: 0.5pt solid ${colors.borderStrong};
      break-inside: avoid;
      page-break-inside: avoid;
    }
    article th {
      width: 100pt;
    }
    .text {
      white-space: pre-line;
    }
  </style>`;
}

/** Returns a printable page with the summary, followed by pages with each attack and the meals before it. */
export function* createReportHtml(content: ReportContent): Task<string> {
  const attackEntries: HtmlFragment[] = [];
  for (const attack of content.summary.attacks) {
    attackEntries.push(renderAttack(attack));
    yield;
  }
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>${t('patterns.report.pdf.title')}</title>
        ${renderStyles()}
      </head>
      <body>
        ${renderSummaryPage(content)}
        ${
          attackEntries.length > 0 &&
          html`<section class="attacks">
            <h2>${t('patterns.report.pdf.attacks')}</h2>
            ${attackEntries}
          </section>`
        }
      </body>
    </html>`.markup;
}
