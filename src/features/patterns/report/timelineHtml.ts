import {
  findRecordedWarningSigns,
  getWallClockDate,
  html,
  shiftDayKey,
  type HtmlFragment,
  type PeriodSummary,
} from '@gallwise/core';
import { millisecondsInDay } from 'date-fns/constants';
import { formatDate } from '@/locales/formatters';
import { getDayTimestamp } from '../formatters';

const PLOT = { left: 16, width: 494, top: 6, height: 56 };
const MAX_PAIN = 10;

function getY(pain: number): number {
  return PLOT.top + PLOT.height * (1 - pain / MAX_PAIN);
}

/** Draws each attack at its date, as high as its pain. */
export function renderTimeline({ attacks, range, dayCount }: PeriodSummary): HtmlFragment {
  const painTicks = [0, MAX_PAIN / 2, MAX_PAIN].map(
    (pain) =>
      html`<path class="grid" d="M${PLOT.left} ${getY(pain)}h${PLOT.width}" /><text
          x="${PLOT.left - 5}"
          y="${getY(pain) + 3}"
          text-anchor="end"
          >${pain}</text
        >`,
  );
  const dateTicks = ['start', 'middle', 'end'].map((anchor, index) => {
    const date = formatDate(getDayTimestamp(shiftDayKey(range.firstDay, Math.round((index * (dayCount - 1)) / 2))));
    return html`<text x="${PLOT.left + (index * PLOT.width) / 2}" y="${getY(0) + 11}" text-anchor="${anchor}"
      >${date}</text
    >`;
  });
  const marks = attacks.map(({ record }) => {
    const elapsedDays = (getWallClockDate(record.startedAt).getTime() - Date.parse(range.firstDay)) / millisecondsInDay;
    const x = (PLOT.left + (PLOT.width * elapsedDays) / dayCount).toFixed(1);
    return html`<g class="mark ${findRecordedWarningSigns(record).length > 0 && 'filled'}"
      ><path d="M${x} ${getY(0)}V${getY(record.pain)}" /><circle cx="${x}" cy="${getY(record.pain)}" r="2.5"
    /></g>`;
  });
  return html`<svg viewBox="0 0 ${PLOT.left + PLOT.width + 4} ${getY(0) + 14}">${painTicks}${dateTicks}${marks}</svg>`;
}
