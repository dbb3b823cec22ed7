import fc from 'fast-check';
import { runTask } from '../diary';
import exportFixture from '../sync/testing/formatVersion1/export.json';
import fixtureRecords from '../sync/testing/formatVersion1/records.json';
import { MAX_ARCHIVE_BYTE_COUNT } from './archiveFormat';
import { parseArchive } from './parseArchive';

const TEXT = JSON.stringify(exportFixture, null, 2);
const [MEAL] = exportFixture.meals;
const parseText = (text) => runTask(parseArchive(text));
const replaceFields = (fields) => JSON.stringify({ ...exportFixture, ...fields });

test.each([
  ['as exported', TEXT],
  ['with a byte order mark and CRLF', `\uFEFF${TEXT.replaceAll('\n', '\r\n')}\r\n\r\n`],
  [
    'with reordered and unknown fields',
    JSON.stringify({ comment: 'x', ...Object.fromEntries(Object.entries(exportFixture).reverse()) }),
  ],
])('an export of format version 1 is read %s', (_description, text) => {
  expect(parseText(text)).toEqual({ exportedAt: exportFixture.exportedAt, records: fixtureRecords });
});

test.each([
  ['an empty file', ' \n', { cause: 'empty' }],
  ['a CSV file', 'date,meal\n2027-01-05,Rice', { cause: 'notAnExport' }],
  ['a zip file that holds an export', 'PK\x03\x04gallwise-2027-01-05.json\x00', { cause: 'notAnExport' }],
  ["another app's JSON", '{"meals":[]}', { cause: 'notAnExport' }],
  ['JSON null', 'null', { cause: 'notAnExport' }],
  ['a truncated export', TEXT.slice(0, -20), { cause: 'malformedJson' }],
  ['a newer version', replaceFields({ formatVersion: 2 }), { cause: 'newerVersion' }],
  ['a missing list', replaceFields({ attacks: undefined }), { cause: 'invalidSection', section: 'attacks' }],
  [
    'an invalid value',
    replaceFields({ meals: [MEAL, { ...MEAL, eatenAt: '05/01/2027' }] }),
    { cause: 'invalidRecord', collection: 'meals', recordNumber: 2, field: 'eatenAt' },
  ],
  [
    'two meals with one id',
    replaceFields({ meals: [MEAL, { ...MEAL, title: 'Copy' }] }),
    { cause: 'invalidRecord', collection: 'meals', recordNumber: 2, field: 'id' },
  ],
])('%s is refused with its cause', (_description, text, expected) => {
  expect(parseText(text)).toEqual(expected);
});

test('an oversized file is refused', () => {
  expect(parseText(' '.repeat(MAX_ARCHIVE_BYTE_COUNT + 1))).toEqual({ cause: 'tooLarge' });
});

test('any JSON value in any field gives records or a cause', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(exportFixture)), fc.jsonValue(), (field, value) => {
      const result = parseText(replaceFields({ [field]: value }));
      return 'records' in result || 'cause' in result;
    }),
    { seed: 1, numRuns: 300 },
  );
});
