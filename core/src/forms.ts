import type { WriteBody } from './api';
import { type Instant, utcDateOf } from './dates';
import { asciiDigits } from './digits';
import { LIMITS } from './limits';
import type { RequestStatus } from './requests';

export const FIELD_TYPES = ['text', 'number', 'date', 'select', 'photo', 'checkbox'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

/** Forty texts of the greatest length, in Arabic, still fit in one request. */
export const FORM_LIMITS = { fields: 40, options: 100 } as const;

export interface Labelled {
  label_en: string;
  label_ar: string;
}

export interface FormOption extends Labelled {
  value: string;
}

export interface FormField extends Labelled {
  key: string;
  type: FieldType;
  required: boolean;
  /** For `select` only. */
  options?: FormOption[];
}

export interface FormTemplate {
  id: string;
  /** Rises with each edit. Every version is kept, so that answers are always read beside their own questions. */
  version: number;
  title: string;
  title_ar: string | null;
  fields: FormField[];
}

export type Answer = string | number | boolean;

/** By field key. A photo's answer is its id, and a question left blank has no entry. */
export type Answers = Record<string, Answer>;

export interface FormAssignment {
  id: string;
  templateId: string;
  /** The newest version until it is submitted, and then the one that was answered. */
  templateVersion: number;
  userId: string;
  /** A draft is known only to the phone that holds it. */
  status: 'todo' | 'draft' | 'submitted';
  values: Answers;
  /** Null until it is submitted, and where no chain covers forms. */
  approval: RequestStatus | null;
  updatedAt: Instant;
}

/** Assignments, and each version of a template that they name. */
export interface FormsReply {
  assignments: FormAssignment[];
  templates: FormTemplate[];
}

export interface FormSubmission extends WriteBody {
  templateVersion: number;
  values: Answers;
}

export type AnswerProblem = 'required' | 'invalid';

export const templateKey = (id: string, version: number): string => `${id} ${version}`;

/** The answer that a typed value stands for. A number that cannot be read stays text, which its check refuses. */
export function toAnswer({ type }: FormField, typed: Answer | undefined): Answer | undefined {
  if (typeof typed !== 'string') return typed;
  const text = typed.trim();
  if (text === '') return undefined;
  const digits = asciiDigits(text);
  // Past 15 digits a number would be stored as a different one.
  const isNumber = /^-?(\d+\.?\d*|\.\d+)$/.test(digits) && digits.replace(/\D/g, '').length <= 15;
  return type === 'number' && isNumber ? Number(digits) : text;
}

/** `typed` is in the order of the fields. */
export function toAnswers(fields: readonly FormField[], typed: readonly Answer[]): Answers {
  const answers: Answers = {};
  for (const [index, field] of fields.entries()) {
    const answer = toAnswer(field, typed[index]);
    if (answer !== undefined) answers[field.key] = answer;
  }
  return answers;
}

const FITS: Record<FieldType, (answer: Answer, field: FormField) => boolean> = {
  text: (answer) => typeof answer === 'string' && answer.length <= LIMITS.noteLength,
  number: (answer) => Number.isFinite(answer),
  date: (answer) => /^\d{4}-/.test(String(answer)) && utcDateOf(Date.parse(String(answer))) === answer,
  select: (answer, { options = [] }) => options.some(({ value }) => value === answer),
  photo: (answer) => typeof answer === 'string',
  checkbox: (answer) => typeof answer === 'boolean',
};

/** A required checkbox must be ticked. */
export function answerProblem(field: FormField, answer: Answer | undefined): AnswerProblem | null {
  if (answer !== undefined && !FITS[field.type](answer, field)) return 'invalid';
  return field.required && (answer === undefined || answer === false) ? 'required' : null;
}

export function photoIdsIn(fields: readonly FormField[], answers: Answers): string[] {
  return fields.flatMap(({ key, type }) => (type === 'photo' && answers[key] ? [String(answers[key])] : []));
}
