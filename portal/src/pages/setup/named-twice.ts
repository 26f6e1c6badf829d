import { i18n } from '@lingui/core';
import type { Field } from '../../form/field';
import { text } from '../../form/inputs';

export interface NamedTwice {
  name_en: string;
  name_ar: string;
}

export const NO_NAMES: NamedTwice = { name_en: '', name_ar: '' };

export const nameFields = (): Field<NamedTwice>[] => [
  { name: 'name_en', label: i18n._('Name in English'), input: text({ dir: 'ltr' }) },
  {
    name: 'name_ar',
    label: i18n._('Name in Arabic'),
    hint: i18n._('Leave it blank to use the English.'),
    optional: true,
    input: text({ dir: 'rtl' }),
  },
];

export const withBothNames = (values: NamedTwice): NamedTwice => ({
  ...values,
  name_ar: values.name_ar.trim() || values.name_en,
});
