import { expect, test } from 'vitest';
import { PluralRules } from './plural-rules';

test.each(['en-GB', 'ar-EG'])('%s agrees with the full Intl', (locale) => {
  const counts = Array.from({ length: 2100 }, (_, halves) => halves / 2);
  const formsBy = (rules) => counts.map((count) => rules.select(count));
  expect(formsBy(new PluralRules([locale]))).toEqual(formsBy(new Intl.PluralRules(locale)));
});
