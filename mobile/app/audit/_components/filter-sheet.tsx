import { i18n } from '@lingui/core';
import type { AuditFilter, AuditPeople } from '@workforce/core/audit';
import type { Person } from '@workforce/core/organisation';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { SelectField } from '@/components/form/choice-fields';
import { MomentField } from '@/components/form/moment-field';
import { ActionButton, useSubmit } from '@/components/form/submit';
import type { Option } from '@/components/ui/choices';
import { Sheet } from '@/components/ui/sheet';

type Values = Required<Omit<AuditFilter, 'punchId'>>;

interface Props extends AuditPeople {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
  onClose: () => void;
}

const ANYONE = 'anyone';

const optionsFor = (people: Person[]): Option[] => [
  { value: ANYONE, label: i18n._('Anyone') },
  ...people.map(({ id, name }) => ({ value: id, label: name })),
];

export function FilterSheet({ filter, people, actors, onChange, onClose }: Props): ReactElement {
  const form = useForm<Values>({
    defaultValues: { userId: ANYONE, actorId: ANYONE, from: '', to: '', ...filter },
  });
  const { control } = form;
  const apply = useSubmit(form, async (values) => {
    onChange(Object.fromEntries(Object.entries(values).filter(([, value]) => value && value !== ANYONE)));
    onClose();
  });
  return (
    <Sheet title={i18n._('Filter')} onClose={onClose}>
      {people.length > 1 && (
        <SelectField control={control} name="userId" label={i18n._('Person')} options={optionsFor(people)} />
      )}
      <SelectField
        control={control}
        name="actorId"
        label={i18n._('Changed by')}
        options={optionsFor(actors)}
      />
      <MomentField control={control} name="from" mode="date" label={i18n._('Changed on or after')} />
      <MomentField
        control={control}
        name="to"
        mode="date"
        label={i18n._('Changed on or before')}
        check={(to, { from }) => (to && to < from ? i18n._('This is before the first date.') : undefined)}
      />
      <ActionButton action={apply} label={i18n._('Show entries')} />
    </Sheet>
  );
}
