import { findRecordedWarningSigns, getAttackDurationMinutes, getDelayMinutes, html } from '@gallwise/core';
import type { HtmlContent, HtmlFragment, PeriodSummary } from '@gallwise/core';
import { formatWarningSign } from '@/components/attack/attackText';
import { formatDate, formatDuration, formatGrams, formatTime } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';
import { formatNameList, isOrdinarySymptom } from './reportText';

const { t } = i18n;

const MAX_INGREDIENT_LIST_LENGTH = 200;

function renderField(label: string, value: HtmlContent, className = ''): HtmlContent {
  return (
    value &&
    html`<tr>
      <th>${label}</th>
      <td class="${className}">${value}</td>
    </tr>`
  );
}

export function renderAttack({ record: attack, startedAtMs, meals }: PeriodSummary['attacks'][number]): HtmlFragment {
  const duration = attack.endedAt
    ? formatDuration(getAttackDurationMinutes(attack, startedAtMs)!)
    : t(attack.isOngoing ? 'patterns.report.pdf.ongoing' : 'attack.duration.unknown');
  const symptoms = attack.symptoms.filter(isOrdinarySymptom).map((symptom) => t(`attack.symptoms.${symptom}`));
  const mealFields = meals.map(({ record: { title, fatGrams, ingredients }, eatenAtMs }) => {
    const fat = fatGrams !== null && `, ${t('patterns.report.pdf.mealFat', { grams: formatGrams(fatGrams) })}`;
    return renderField(
      t('patterns.report.pdf.mealDelay', { delay: formatDuration(getDelayMinutes(eatenAtMs, startedAtMs)) }),
      html`${title}${fat}
        <small>${ingredients.length > 0 && `(${formatNameList(ingredients, MAX_INGREDIENT_LIST_LENGTH)})`}</small>`,
    );
  });
  const heading = [
    `${formatDate(attack.startedAt)}, ${formatTime(attack.startedAt)}`,
    t('attack.painOutOfTen', { pain: attack.pain }),
    t(`attack.locations.${attack.location}`),
  ];
  const fields = [
    renderField(t('patterns.report.pdf.duration'), duration),
    renderField(
      t('patterns.report.pdf.warningSigns'),
      findRecordedWarningSigns(attack).map(formatWarningSign).join(', '),
      'warning',
    ),
    renderField(t('patterns.report.pdf.otherSymptoms'), symptoms.join(', ')),
    renderField(
      t('patterns.report.pdf.impact'),
      attack.impacts.map((impact) => t(`attack.impacts.${impact}`)).join(', '),
    ),
    renderField(t('patterns.report.pdf.medicine'), attack.medicine, 'text'),
    renderField(t('patterns.report.pdf.note'), attack.note, 'text'),
    mealFields.length > 0 ? mealFields : renderField(t('patterns.report.pdf.meals'), t('patterns.report.pdf.noMeals')),
  ];
  return html`<article>
    <h3>${heading.join(' · ')}</h3>
    <table>
      ${fields}
    </table>
  </article>`;
}
