import { i18n } from '@lingui/core';

export const storageAdvice = (): string =>
  i18n._(
    'Free some space on the phone and try again. Do not uninstall the app: unsent punches would be lost.',
  );
