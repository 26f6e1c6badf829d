import { i18n } from '@lingui/core';

export const storageAdvice = (): string =>
  i18n._('The preview can be open in one tab only. Close the other tab and try again.');
