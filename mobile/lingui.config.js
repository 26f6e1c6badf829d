const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'ar'],
  orderBy: 'messageId',
  format: formatter({ origins: false, explicitIdAsDefault: true }),
  catalogsMergePath: '<rootDir>/locales/compiled/{locale}',
  catalogs: [
    {
      path: '<rootDir>/locales/{locale}',
      include: ['app', 'components', 'device', 'hooks', 'utils'].map((folder) => `<rootDir>/${folder}`),
      exclude: ['**/*.test.*'],
    },
  ],
};
