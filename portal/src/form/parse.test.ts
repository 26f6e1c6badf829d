import { expect, test } from 'vitest';
import { coordinatesText, parseCoordinates, parseNumber } from './parse';

test.each([
  ['24.7743, 46.7386', 24.7743, 46.7386],
  ['(-33.9, 18.4)', -33.9, 18.4],
  ['24.7743\t46.7386', 24.7743, 46.7386],
  ['33.9° S, 70.6° W', -33.9, -70.6],
  ['\u202a٢٤٫٧٧، ٤٦٫٧٣\u202c', 24.77, 46.73],
  [coordinatesText({ lat: 1e-7, lng: -179.123456789 }), 1e-7, -179.123456789],
])('the pasted pair %s is read', (typed, lat, lng) => {
  expect(parseCoordinates(typed)).toEqual({ lat, lng });
});

test.each([
  '24.7743',
  '24,77',
  '24,77 46,73',
  '91, 10',
  '10, 181',
  '46.7 E, 24.7 N',
  `24°46'27"N 46°44'19"E`,
])('%s is refused, and not guessed at', (typed) => expect(parseCoordinates(typed)).toBeNull());

test('a number is read in either script, and anything else is not a number', () => {
  expect(['١٢٫٥', ' 30 ', '', '1,5', '0x10', '1e3'].map(parseNumber)).toEqual([
    12.5,
    30,
    null,
    NaN,
    NaN,
    NaN,
  ]);
});
