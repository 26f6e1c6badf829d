import { i18n } from '@lingui/core';
import {
  type FieldType,
  FORM_LIMITS,
  type FormField,
  type FormOption,
  type FormTemplate,
  type Labelled,
} from '@workforce/core/forms';
import type { ReactNode } from 'react';
import { type Field, type Input, optionsFrom } from '../../form/field';
import { choice, text, toggle } from '../../form/inputs';
import { list } from '../../form/list-input';
import { ResourcePage } from '../../form/resource-page';
import { formatNumber } from '../../locales/format';
import { titleOf } from './answers-view';

type Question = Required<FormField>;

/** Answers are stored under it, so it stays the same when the wording changes. */
const newKey = (): string => `k${crypto.randomUUID().slice(0, 8)}`;
const newOption = (): FormOption => ({ value: newKey(), label_en: '', label_ar: '' });
const newQuestion = (): Question => ({
  key: newKey(),
  label_en: '',
  label_ar: '',
  type: 'text',
  required: false,
  options: [newOption(), newOption()],
});

const labelFields = (): Field<Labelled>[] => [
  { name: 'label_en', label: i18n._('In English'), input: text({ dir: 'ltr' }) },
  { name: 'label_ar', label: i18n._('In Arabic (optional)'), optional: true, input: text({ dir: 'rtl' }) },
];

const withBothLabels = <Item extends Labelled>(item: Item): Item => ({
  ...item,
  label_ar: item.label_ar.trim() || item.label_en,
});

function questionsInput(): Input<Question[]> {
  const types: Record<FieldType, string> = {
    text: i18n._('Text'),
    number: i18n._('Number'),
    date: i18n._('Date'),
    select: i18n._('One of several choices'),
    photo: i18n._('Photo'),
    checkbox: i18n._('Tick box'),
  };
  const options = list<FormOption>({
    legend: (place) => i18n._('Choice {place}', { place }),
    addLabel: i18n._('Add choice'),
    max: FORM_LIMITS.options,
    newItem: newOption,
    fields: labelFields(),
  });
  return list<Question>({
    legend: (place) => i18n._('Question {place}', { place }),
    addLabel: i18n._('Add question'),
    max: FORM_LIMITS.fields,
    newItem: newQuestion,
    fields: [
      ...labelFields(),
      { name: 'type', label: i18n._('Kind of answer'), input: choice(optionsFrom(types)) },
      { name: 'options', label: i18n._('Choices'), input: options, shownIf: ({ type }) => type === 'select' },
      { name: 'required', label: i18n._('Must be answered'), input: toggle },
    ],
  });
}

export function TemplatesPage(): ReactNode {
  return (
    <ResourcePage<FormTemplate, Pick<FormTemplate, 'title' | 'title_ar'> & { fields: Question[] }>
      kind="form-templates"
      title={i18n._('Form templates')}
      about={i18n._(
        'Write the questions here, then assign the form under Form answers. Submitted answers keep the questions that they had.',
      )}
      addLabel={i18n._('Add template')}
      empty={i18n._('No templates yet.')}
      nameOf={titleOf}
      columns={[
        [i18n._('Name'), titleOf],
        [i18n._('Questions'), ({ fields }) => formatNumber(fields.length)],
        [i18n._('Version'), ({ version }) => formatNumber(version)],
      ]}
      valuesOf={(template) => ({
        title: '',
        title_ar: null,
        ...template,
        fields: template?.fields.map((field) => ({ options: [], ...field })) ?? [newQuestion()],
      })}
      fields={() => [
        { name: 'title', label: i18n._('Name in English'), input: text({ dir: 'ltr' }) },
        {
          name: 'title_ar',
          label: i18n._('Name in Arabic'),
          hint: i18n._('Leave it blank to use the English.'),
          optional: true,
          input: text({ dir: 'rtl' }),
        },
        { name: 'fields', label: i18n._('Questions'), input: questionsInput() },
      ]}
      bodyOf={({ title, title_ar, fields }) => ({
        title,
        title_ar: title_ar?.trim() || null,
        fields: fields.map(({ options, ...field }) => ({
          ...withBothLabels(field),
          ...(field.type === 'select' && { options: options.map(withBothLabels) }),
        })),
      })}
    />
  );
}
