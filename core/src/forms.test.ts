import { expect, test } from 'vitest';
import { answerProblem, toAnswer } from './forms';

const options = [{ value: 'safe', label_en: 'Safe', label_ar: 'آمن' }];

test.each([
  ['number', '١٢٫٥', 12.5, null],
  ['number', '0', 0, null],
  ['number', '-3', -3, null],
  ['number', '1,200', '1,200', 'invalid'],
  ['number', '0x10', '0x10', 'invalid'],
  ['number', '12345678901234567', '12345678901234567', 'invalid'],
  ['text', ' ١٢ ', '١٢', null],
  ['text', '  ', undefined, 'required'],
  ['date', '2028-02-29', '2028-02-29', null],
  ['date', '2026-02-30', '2026-02-30', 'invalid'],
  ['date', 'NaN-NaN-NaN', 'NaN-NaN-NaN', 'invalid'],
  ['select', 'safe', 'safe', null],
  ['select', 'Safe', 'Safe', 'invalid'],
  ['photo', '', undefined, 'required'],
  ['checkbox', false, false, 'required'],
  ['checkbox', true, true, null],
])('a required %s typed as %j is %j, with the problem %s', (type, typed, answer, problem) => {
  const field = { key: 'a', type, required: true, options };
  expect(toAnswer(field, typed)).toBe(answer);
  expect(answerProblem(field, answer)).toBe(problem);
});
