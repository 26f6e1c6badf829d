import { randomUUID } from 'node:crypto';
import type { FieldType, FormField, FormTemplate } from '@workforce/core/forms';
import { saveChain } from '../approvals/chains';
import { PEOPLE, type SampleContext } from '../demo/cast';
import { assignForm } from './assign';
import { addVersion } from './templates';

function field(key: string, type: FieldType, label_en: string, label_ar: string, required = true): FormField {
  return { key, type, label_en, label_ar, required };
}

const TEMPLATES: Omit<FormTemplate, 'id' | 'version'>[] = [
  {
    title: 'Site safety check',
    title_ar: 'فحص سلامة الموقع',
    fields: [
      field('area', 'text', 'Area checked', 'المنطقة المفحوصة'),
      field('extinguishers', 'number', 'Fire extinguishers', 'عدد طفايات الحريق'),
      field('nextCheck', 'date', 'Next check', 'الفحص القادم', false),
      {
        ...field('condition', 'select', 'Condition', 'الحالة'),
        options: [
          { value: 'safe', label_en: 'Safe', label_ar: 'آمن' },
          { value: 'repair', label_en: 'Needs repair', label_ar: 'يحتاج إلى إصلاح' },
          { value: 'unsafe', label_en: 'Unsafe', label_ar: 'غير آمن' },
        ],
      },
      field('exit', 'photo', 'Fire exit', 'مخرج الطوارئ', false),
      field('inPerson', 'checkbox', 'I checked this in person', 'أجريت الفحص بنفسي'),
    ],
  },
  {
    title: 'Uniform order',
    title_ar: 'طلب زي العمل',
    fields: [
      field('shirts', 'number', 'Shirts', 'عدد القمصان'),
      field('size', 'text', 'Size', 'المقاس'),
      field('boots', 'checkbox', 'I need safety boots too', 'أحتاج إلى حذاء سلامة أيضًا', false),
    ],
  },
];

export async function sampleForms(context: SampleContext): Promise<void> {
  const { db } = context;
  await saveChain(db, { id: randomUUID(), kind: 'form', levels: [{ level: 1, approverRole: 'supervisor' }] });
  for (const content of TEMPLATES) {
    const template = { ...content, id: randomUUID(), version: 1 };
    await addVersion(db, template);
    await assignForm(context, template, [PEOPLE.employee.id, PEOPLE.engineer.id, PEOPLE.maria.id]);
  }
}
