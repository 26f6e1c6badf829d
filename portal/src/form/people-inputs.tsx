import { i18n } from '@lingui/core';
import {
  Button,
  type ComboboxItem,
  Group,
  type OptionsFilter,
  Pill,
  Select,
  Stack,
  Text,
} from '@mantine/core';
import { groupInto } from '@workforce/core/collections';
import { matchingName } from '@workforce/core/name-search';
import type { User } from '@workforce/core/organisation';
import { type ReactNode, useMemo, useState } from 'react';
import { useList, useNameOf } from '../api/reads';
import { formatNumber, isolate } from '../locales/format';
import type { ControlProps, Input, Option } from './field';

const SHOWN_AT_ONCE = 20;
const EVERYONE = 'everyone';

const firstMatches: OptionsFilter = ({ options, search }) =>
  matchingName(
    (options as ComboboxItem[]).map((option) => ({ option, name: option.label })),
    search,
  )
    .slice(0, SHOWN_AT_ONCE)
    .map(({ option }) => option);

/** Two people can share a name, but not a username. */
const optionOf = ({ id, name, username }: User): Option => ({
  value: id,
  label: `${isolate(name)} (${isolate(username)})`,
});

const searching = (): object => ({
  searchable: true,
  filter: firstMatches,
  placeholder: i18n._('Type a name'),
  nothingFoundMessage: i18n._('Nothing matches this search.'),
});

export function PersonControl({
  among,
  onChange,
  ...props
}: ControlProps<string | null> & { among?: (user: User) => boolean }): ReactNode {
  const { data } = useList<User>('users');
  const { value } = props;
  const options = useMemo(
    () => data?.filter((user) => user.id === value || (among?.(user) ?? true)).map(optionOf),
    [data, among, value],
  );
  return (
    <Select
      {...searching()}
      {...props}
      data={options}
      onChange={(id) => onChange(id)}
      clearable
      clearButtonProps={{ 'aria-label': i18n._('Clear') }}
    />
  );
}

export const person = (among: (user: User) => boolean): Input<string | null> => ({
  control: (props) => <PersonControl {...props} among={among} />,
});

export const activePerson = person((user) => user.active);

function PeopleControl({ value, onChange, ...props }: ControlProps<string[]>): ReactNode {
  const { data } = useList<User>('users');
  const nameOf = useNameOf();
  const [search, setSearch] = useState('');
  const choices = useMemo(() => {
    const active = data?.filter((user) => user.active) ?? [];
    const teams = [...groupInto(active, (user) => user.supervisorId)].flatMap(([id, members]) =>
      id
        ? [{ value: `team-${id}`, label: i18n._('Team of {name}', { name: isolate(nameOf(id)) }), members }]
        : [],
    );
    return [
      { value: EVERYONE, label: i18n._('Everyone'), members: active },
      ...teams,
      ...active.map((user) => ({ ...optionOf(user), members: [user] })),
    ];
  }, [data, nameOf]);

  function add(chosen: string | null): void {
    const members = choices.find((each) => each.value === chosen)?.members ?? [];
    onChange([...new Set([...members.map(({ id }) => id), ...value])]);
    setSearch('');
  }
  const listed = matchingName(
    value.map((id) => ({ id, name: nameOf(id) })),
    search,
  );

  return (
    <Stack gap="xs">
      <Select
        {...searching()}
        {...props}
        data={choices}
        value={null}
        onChange={add}
        searchValue={search}
        onSearchChange={setSearch}
      />
      {value.length > 0 && (
        <Group gap={6}>
          {listed.slice(0, SHOWN_AT_ONCE).map(({ id, name }) => (
            <Pill
              key={id}
              size="lg"
              withRemoveButton
              removeButtonProps={{
                'aria-label': i18n._('Remove {name}', { name }),
                'aria-hidden': false,
                tabIndex: 0,
              }}
              onRemove={() => onChange(value.filter((other) => other !== id))}
            >
              {name}
            </Pill>
          ))}
          <Text size="sm">{i18n._('Chosen: {count}', { count: formatNumber(value.length) })}</Text>
          <Button variant="subtle" onClick={() => onChange([])}>
            {i18n._('Clear')}
          </Button>
        </Group>
      )}
    </Stack>
  );
}

export const people: Input<string[]> = { control: (props) => <PeopleControl {...props} /> };
