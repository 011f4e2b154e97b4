import fixture from '../../../test/fixtures/storage-format-1.json';
import {serializeState} from '../../../test/serializeState';
import {parseRows} from './rowFormat';

// Every later release must open this fixture. It is never regenerated.
const rows = Object.entries(fixture).map(([key, content]) => [
  key,
  JSON.stringify(content),
]);

it('opens format version 1 with every field', () => {
  const {state} = parseRows(rows);

  const writtenRows = serializeState(state).map(([key, value]) => [
    key,
    JSON.parse(value),
  ]);

  expect(Object.fromEntries(writtenRows)).toEqual(fixture);
});

it('reports only the corrupt row', () => {
  const corruptRow = [
    'bedward:nights:2025',
    '{"formatVersion":1,"nights":[null]}',
  ];

  expect(parseRows([...rows, corruptRow])).toEqual({
    status: 'corrupt',
    corruptRows: [corruptRow],
  });
});

it('refuses a year row of a newer format', () => {
  const newerRow = ['bedward:nights:2028', '{"formatVersion":2}'];

  expect(parseRows([...rows, newerRow])).toEqual({status: 'newerFormat'});
});

it('prefers the year row when a failed write left a night in both rows', () => {
  const [night] = fixture['bedward:main'].nights.inProgress;
  const yearRow = [
    'bedward:nights:2027',
    JSON.stringify({formatVersion: 1, nights: [{...night, state: 'done'}]}),
  ];

  const {state} = parseRows([...rows, yearRow]);

  expect(state.nights.inProgress).toEqual([]);
});
