import { i18n } from '@lingui/core';
import type { Person } from '@workforce/core/organisation';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { CheckRow } from '@/components/ui/check-row';
import { Caption } from '@/components/ui/text';
import { formatNumber } from '@/utils/format';
import { matchingName } from '@workforce/core/name-search';
import { FieldFrame, type FieldProps, useField } from './field';
import { Input } from './text-field';

const FIRST_PAGE = 5;
const NEXT_PAGE = 25;

/** Any number of people, with search and select-all. Its value is their ids. */
export function PeopleField<Values extends FieldValues>(
  props: FieldProps<Values, string[]> & { people: readonly Person[] },
): ReactElement {
  const { value, onChange, frame } = useField(props);
  const [search, setSearch] = useState('');
  const [shownCount, setShownCount] = useState(FIRST_PAGE);
  const chosen = new Set(value);
  const found = matchingName(props.people, search);

  function choose(people: readonly Person[], checked: boolean): void {
    const ids = new Set(people.map(({ id }) => id));
    onChange([...value.filter((id) => !ids.has(id)), ...(checked ? ids : [])]);
  }

  return (
    <FieldFrame {...frame} hint={i18n._('Selected: {count}', { count: formatNumber(value.length) })}>
      <Input
        label={i18n._('Search by name')}
        placeholder={i18n._('Search by name')}
        value={search}
        onChangeText={setSearch}
      />
      <View>
        {found.length === 0 && <Caption>{i18n._('Nobody matches.')}</Caption>}
        {found.length > 1 && (
          <CheckRow
            title={i18n._('Select all ({count})', { count: formatNumber(found.length) })}
            checked={found.every(({ id }) => chosen.has(id))}
            onChange={(checked) => choose(found, checked)}
          />
        )}
        {found.slice(0, shownCount).map((person) => (
          <CheckRow
            key={person.id}
            title={person.name}
            checked={chosen.has(person.id)}
            onChange={(checked) => choose([person], checked)}
          />
        ))}
      </View>
      {found.length > shownCount && (
        <Button
          compact
          variant="secondary"
          label={i18n._('Show more')}
          onPress={() => setShownCount(shownCount + NEXT_PAGE)}
        />
      )}
    </FieldFrame>
  );
}
