import { capitalizeFirstLetter, html } from '@gallwise/core';
import type { DiagnosisStatus, FatTolerance, HtmlFragment, PeriodSummary, TriggerRow } from '@gallwise/core';
import { formatWarningSign } from '@/components/attack/attackText';
import { formatDate, formatDuration } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';
import {
  formatDayRange,
  formatDelayBasis,
  formatEvidenceGrade,
  formatFatTolerance,
  formatMealCounts,
  formatTotals,
} from '../formatters';
import { formatNameList, isOrdinarySymptom } from './reportText';
import { renderTimeline } from './timelineHtml';

const { t } = i18n;

export type ReportContent = {
  summary: PeriodSummary;
  rows: TriggerRow[];
  lockedRowCount: number;
  fatTolerance: FatTolerance | null;
  diagnosisStatus: DiagnosisStatus | undefined;
  createdAt: string;
};

/** These limits keep the summary on one A4 or US Letter page. */
const MAX_TRIGGER_ROW_COUNT = 6;
const MAX_GROUP_NAMES_LENGTH = 60;

function renderCounts<Key extends string>(
  title: string,
  counts: Record<Key, number>,
  getLabel: (key: Key) => string | false,
): HtmlFragment {
  const rows = (Object.keys(counts) as Key[])
    .filter((key) => counts[key] > 0 && getLabel(key))
    .map(
      (key) =>
        html`<tr>
          <td>${getLabel(key)}</td>
          <td>${counts[key]}</td>
        </tr>`,
    );
  return html`<h2>${title}</h2>
    ${
      rows.length > 0
        ? html`<table class="counts ruled">
            ${rows}
          </table>`
        : t('patterns.report.pdf.none')
    }`;
}

function renderAttackOverview(summary: PeriodSummary): HtmlFragment {
  const { warningSignCounts, symptomCounts, impactCounts, locationCounts, delayMinutes } = summary;
  const warningSigns = renderCounts(t('patterns.report.pdf.warningSigns'), warningSignCounts, formatWarningSign);
  const otherCounts = [
    renderCounts(
      t('patterns.report.pdf.otherSymptoms'),
      symptomCounts,
      (symptom) => isOrdinarySymptom(symptom) && t(`attack.symptoms.${symptom}`),
    ),
    renderCounts(t('patterns.report.pdf.impact'), impactCounts, (impact) => t(`attack.impacts.${impact}`)),
    renderCounts(t('patterns.report.pdf.location'), locationCounts, (location) => t(`attack.locations.${location}`)),
  ];
  const delay =
    delayMinutes &&
    html`<h2>${t('patterns.delay.title')}</h2>
      <p><b>${formatDuration(delayMinutes.median)}.</b> ${formatDelayBasis(delayMinutes)}</p>`;
  return html`<h2>${t('patterns.report.pdf.timeline')} <small>${t('patterns.report.pdf.timelineLegend')}</small></h2>
    ${renderTimeline(summary)}
    <div class="columns">
      <div>${warningSigns}</div>
      <div class="wide">
        <div class="columns">${otherCounts.map((counts) => html`<div>${counts}</div>`)}</div>
        <small>${t('patterns.report.pdf.countsLegend')}</small>${delay}
      </div>
    </div>`;
}

function renderTriggerRow(row: TriggerRow): HtmlFragment {
  const isDeclared = row.foods.some(({ declaredWeight }) => declaredWeight !== null);
  const names = capitalizeFirstLetter(formatNameList(row.foods, MAX_GROUP_NAMES_LENGTH));
  return html`<tr>
    <td><b>${names}</b> <small>${row.foods.length > 1 && t('patterns.report.pdf.together')}</small></td>
    <td class="nowrap">${formatMealCounts(row)}</td>
    <td class="nowrap">${formatEvidenceGrade(row)}</td>
    <td class="nowrap">${t(`patterns.report.pdf.sources.${isDeclared ? 'patient' : 'diary'}`)}</td>
  </tr>`;
}

function renderTriggers({ rows, lockedRowCount }: ReportContent): HtmlFragment {
  if (rows.length === 0) return html`<p>${t('patterns.report.pdf.noTriggers')}</p>`;
  const shownRows = rows.slice(0, MAX_TRIGGER_ROW_COUNT);
  const omittedCount = rows.length - shownRows.length + lockedRowCount;
  const headers = Object.values(t('patterns.report.pdf.triggerColumns', { returnObjects: true }));
  return html`<table class="ruled">
      <tr>
        ${headers.map((header) => html`<th>${header}</th>`)}
      </tr>
      ${shownRows.map(renderTriggerRow)}
    </table>
    <small>${omittedCount > 0 && t('patterns.report.pdf.moreTriggers', { count: omittedCount })}</small>`;
}

export function renderSummaryPage(content: ReportContent): HtmlFragment {
  const { summary, fatTolerance, diagnosisStatus, createdAt } = content;
  const { attacks, durationMinutes, loggedDayCount, dayCount } = summary;
  const missingCount = attacks.length - (durationMinutes?.count ?? 0);
  const totals = formatTotals(summary).map(
    ({ id, label, value, detail }) =>
      html`<div class="total" id="total-${id}">${label}<b>${value}</b><small>${detail}</small></div>`,
  );
  return html`<section>
    <h1>${t('patterns.report.pdf.title')}</h1>
    <p>
      <b>${formatDayRange(summary.range)}.</b>
      ${diagnosisStatus && `${t(`onboarding.diagnosis.${diagnosisStatus}.title`)}.`}
      ${t('patterns.report.pdf.subtitle', { date: formatDate(createdAt) })}
    </p>
    <div class="columns">
      <small class="blank wide">${t('patterns.report.pdf.name')}</small
      ><small class="blank">${t('patterns.report.pdf.birthDate')}</small>
    </div>
    <div class="columns">${totals}</div>
    <p>
      ${t('patterns.report.pdf.coverage', { loggedDayCount, dayCount })}
      ${missingCount > 0 && t('patterns.report.pdf.missingEnds', { missingCount, attackCount: attacks.length })}
      ${attacks.length === 0 && t('patterns.report.pdf.noAttacks')}
    </p>
    ${attacks.length > 0 && renderAttackOverview(summary)}
    <h2>${t('patterns.report.pdf.triggers')}</h2>
    ${renderTriggers(content)}
    ${fatTolerance && html`<p><b>${t('patterns.report.pdf.fat')}.</b> ${formatFatTolerance(fatTolerance)}</p>`}
    <p><small>${t('patterns.report.pdf.method')}</small></p>
  </section>`;
}
