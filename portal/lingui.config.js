import { formatter } from '@lingui/format-po';

export default {
  sourceLocale: 'en',
  locales: ['en', 'ar'],
  orderBy: 'messageId',
  format: formatter({ origins: false, explicitIdAsDefault: true }),
  catalogsMergePath: '<rootDir>/src/locales/compiled/{locale}',
  catalogs: [
    {
      path: '<rootDir>/src/locales/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['**/*.test.*', '**/compiled'],
    },
  ],
};
