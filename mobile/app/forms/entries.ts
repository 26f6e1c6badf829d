import { type Answer, type Answers, type FormTemplate, toAnswers } from '@workforce/core/forms';
import type { Draft } from '@/offline/drafts';
import type { Photo } from '@/offline/photos';

/** What one control holds. */
export type Entry = string | boolean | Photo[];

/** In the order of the template's fields. */
export interface Entries {
  entries: Entry[];
}

/** A draft keeps its own template, so that an edit by the admin cannot garble it. */
export interface FormDraft {
  template: FormTemplate;
  typed: Answer[];
}

export const typedIn = (entry: Entry): Answer => (Array.isArray(entry) ? (entry[0]?.id ?? '') : entry);

export const photosIn = ({ entries }: Entries): Photo[] =>
  entries.flatMap((entry) => (Array.isArray(entry) ? entry : []));

export const answersIn = ({ fields }: FormTemplate, { entries }: Entries): Answers =>
  toAnswers(fields, entries.map(typedIn));

export const toDraft = (template: FormTemplate, values: Entries): Draft<FormDraft> => ({
  value: { template, typed: values.entries.map(typedIn) },
  photos: photosIn(values),
});

export function startingEntries({ fields }: FormTemplate, draft: Draft<FormDraft> | null): Entries {
  const entries = fields.map(({ type }, index): Entry => {
    const typed = draft?.value.typed[index];
    if (type === 'photo') return draft?.photos.filter(({ id }) => id === typed) ?? [];
    return type === 'checkbox' ? typed === true : String(typed ?? '');
  });
  return { entries };
}
