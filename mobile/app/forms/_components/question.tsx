import { i18n } from '@lingui/core';
import { answerProblem, type FormField, toAnswer } from '@workforce/core/forms';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import { CheckField, SelectField } from '@/components/form/choice-fields';
import { MomentField } from '@/components/form/moment-field';
import { PhotosField } from '@/components/form/photos-field';
import { TextField } from '@/components/form/text-field';
import type { DraftKeeper } from '@/hooks/use-draft-keeper';
import { type Entries, type Entry, typedIn } from '../entries';
import { labelOf } from '../wording';

// The number pads of iOS have no minus sign.
const NUMBER_INPUT: TextInputProps = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
};

function problemWith(field: FormField, entry: Entry): string | undefined {
  const problem = answerProblem(field, toAnswer(field, typedIn(entry)));
  if (!problem) return undefined;
  if (problem === 'required') return i18n._('This is required.');
  return field.type === 'number'
    ? i18n._('Enter a number, such as 12 or 3.5.')
    : i18n._('This answer is not valid.');
}

interface Props {
  field: FormField;
  index: number;
  control: Control<Entries>;
  keeper: DraftKeeper;
}

export function Question({ field, index, control, keeper }: Props): ReactElement {
  const common = {
    control,
    name: `entries.${index}`,
    label: labelOf(field),
    hint: field.required ? undefined : i18n._('Optional'),
    check: (entry: Entry) => problemWith(field, entry),
  } as const;
  switch (field.type) {
    case 'text':
      return <TextField {...common} input={{ multiline: true }} />;
    case 'number':
      return <TextField {...common} input={NUMBER_INPUT} />;
    case 'date':
      return <MomentField {...common} mode="date" required={field.required} />;
    case 'select': {
      const options = (field.options ?? []).map((option) => ({
        value: option.value,
        label: labelOf(option),
      }));
      const blank = field.required ? [] : [{ value: '', label: i18n._('Not answered') }];
      return <SelectField {...common} options={[...blank, ...options]} />;
    }
    case 'photo': {
      const words = { take: i18n._('Take photo'), remove: i18n._('Remove photo') };
      return <PhotosField {...common} max={1} keeper={keeper} words={words} />;
    }
    case 'checkbox':
      return <CheckField {...common} />;
  }
}
