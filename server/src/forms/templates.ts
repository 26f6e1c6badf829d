import { FIELD_TYPES, FORM_LIMITS, type FormOption, type FormTemplate } from '@workforce/core/forms';
import { z } from 'zod';
import type { Db, Tables } from '../database/tables';
import { upsert } from '../database/upsert';
import { adminResource } from '../http/admin-resource';
import type { Api } from '../http/api';
import { name } from '../http/fields';

const allDiffer = (values: readonly string[]): boolean => new Set(values).size === values.length;

const labels = { label_en: name, label_ar: name };

const optionSchema = z.union([
  z.object({ value: name, ...labels }),
  name.transform((value): FormOption => ({ value, label_en: value, label_ar: value })),
]);

const fieldSchema = z
  .object({
    key: z
      .string()
      .regex(/^[A-Za-z][\w-]{0,39}$/, 'must be a letter, then at most 39 letters, digits, _ or -')
      .refine((key) => !(key in Object.prototype), 'is a reserved word'),
    ...labels,
    type: z.enum(FIELD_TYPES),
    required: z.boolean().default(false),
    options: z
      .array(optionSchema)
      .max(FORM_LIMITS.options)
      .refine((options) => allDiffer(options.map(({ value }) => value)), 'a value repeats')
      .nullish()
      .transform((options) => options ?? undefined),
  })
  .refine(({ type, options = [] }) => type !== 'select' || options.length > 0, {
    path: ['options'],
    error: 'a select needs at least one option',
  });

const templateSchema = z.object({
  title: name,
  title_ar: name.nullable(),
  fields: z
    .array(fieldSchema)
    .min(1)
    .max(FORM_LIMITS.fields)
    .refine((fields) => allDiffer(fields.map(({ key }) => key)), 'a key repeats'),
});

const toTemplate = ({ templateId, fields, ...row }: Tables['formVersions']): FormTemplate => ({
  id: templateId,
  ...row,
  fields: JSON.parse(fields),
});

/** The newest version of each. */
export async function listTemplates(db: Db, id?: string): Promise<FormTemplate[]> {
  const all = db
    .selectFrom('formTemplates')
    .innerJoin('formVersions', 'formVersions.templateId', 'formTemplates.id')
    .whereRef('formVersions.version', '=', 'formTemplates.version')
    .selectAll('formVersions')
    .orderBy('title');
  return (await (id ? all.where('id', '=', id) : all).execute()).map(toTemplate);
}

export async function findVersion(db: Db, id: string, version: number): Promise<FormTemplate | undefined> {
  const row = await db
    .selectFrom('formVersions')
    .selectAll()
    .where('templateId', '=', id)
    .where('version', '=', version)
    .executeTakeFirst();
  return row && toTemplate(row);
}

export async function addVersion(db: Db, { id, fields, ...template }: FormTemplate): Promise<void> {
  await upsert(db, 'formTemplates', { id, version: template.version });
  await db
    .insertInto('formVersions')
    .values({ templateId: id, ...template, fields: JSON.stringify(fields) })
    .execute();
}

const wording = ({ title, title_ar, fields }: Omit<FormTemplate, 'version'>): string =>
  JSON.stringify([title, title_ar, fields]);

export function templateRoutes(api: Api): void {
  adminResource(api, {
    kind: 'form-templates',
    noun: 'form template',
    schema: templateSchema,
    defaults: { title_ar: null },
    list: listTemplates,
    async save({ db }, template, before) {
      if (before && wording(before) === wording(template)) return;
      await addVersion(db, { ...template, version: (before?.version ?? 0) + 1 });
    },
    usedBy: [['formAssignments', 'templateId', 'assigned forms']],
    async remove({ db }, { id }) {
      await db.deleteFrom('formVersions').where('templateId', '=', id).execute();
      await db.deleteFrom('formTemplates').where('id', '=', id).execute();
    },
  });
}
