import { createTriggerRows, indexDiary, runTask, summarizePeriod, weighEvidence } from '@gallwise/core';
import Papa from 'papaparse';
import { createDinnerDiary, repeatRow } from '../../../../packages/core/src/diary/testing/records';
import { createReportCsv } from './reportCsv';
import { createReportHtml } from './reportHtml';

/** Puts `text` into every free-text field of a diary. */
function createContent(text) {
  const diary = createDinnerDiary(repeatRow(2, [[text], true]));
  diary.attacks.forEach((attack) => Object.assign(attack, { note: text, medicine: text }));
  const index = runTask(indexDiary(diary));
  const choices = { triggers: [{ name: text, weight: 0.8 }], dismissals: [] };
  return {
    ...runTask(createTriggerRows(index, runTask(weighEvidence(index)), choices)),
    summary: runTask(summarizePeriod(index, { firstDay: '2027-01-01', lastDay: '2027-01-30' })),
    lockedRowCount: 0,
    fatTolerance: null,
    createdAt: diary.currentTime,
  };
}

test('markup in any field stays text in the PDF', () => {
  const markup = runTask(createReportHtml(createContent('<script>x</script>')));
  expect(markup).not.toMatch(/<script/i);
  expect(markup).toContain('&#60;script&#62;x');
  expect(markup).toContain('End not recorded for 2 of 2 attacks');
});

test('translation syntax in a field is not interpolated', () => {
  expect(runTask(createReportHtml(createContent('$t(common.signOut)')))).not.toContain('Sign out');
});

test.each([
  ['crème fraîche, "light"\nsecond line', ''],
  ['=1+1', "'"],
  ['=1+1\nsecond line', "'"],
  [' @SUM(A1)', "'"],
  ['-2+3', "'"],
])('%j stays text in the CSV', (text, prefix) => {
  const csv = runTask(createReportCsv(createContent(text).summary));
  const cell = prefix + text;
  const meal = { Type: 'Meal', Time: '19:00', Meal: cell, Ingredients: cell, 'Meal to pain (min)': '180' };
  const attack = { Type: 'Attack', Note: cell, Medicine: cell, 'Duration (min)': 'Not recorded' };
  expect(csv.startsWith('\uFEFF')).toBe(true);
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { ...meal, Date: '2027-01-01' },
    attack,
    meal,
    attack,
  ]);
});
