import { i18n } from '@lingui/core';
import { Button } from '@mantine/core';
import { LIMITS } from '@workforce/core/limits';
import type { User } from '@workforce/core/organisation';
import { type ReactNode, useState } from 'react';
import { useNameOf } from '../../api/reads';
import { type Field, optionsFrom } from '../../form/field';
import { choice, text, toggle } from '../../form/inputs';
import { activePerson } from '../../form/people-inputs';
import { ResourcePage } from '../../form/resource-page';
import { formatNumber } from '../../locales/format';
import { Icon } from '../../ui/icon';
import { Tag } from '../../ui/tag';
import { ImportPanel } from '../import/import-panel';
import { ImportResultPanel } from '../import/result-panel';
import { activeTag, LANGUAGE_NAMES, roleLabels } from '../labels';
import { Entitlements } from './entitlements';

type PersonValues = Omit<User, 'id' | 'orgId'> & { password: string };

const NEW_PERSON: PersonValues = {
  name: '',
  username: '',
  email: null,
  password: '',
  role: 'employee',
  supervisorId: null,
  language: 'en',
  isFieldEngineer: false,
  isAdmin: false,
  active: true,
};

const personFields = (saved?: User): Field<PersonValues>[] => [
  { name: 'name', label: i18n._('Name'), input: text() },
  {
    name: 'username',
    label: i18n._('Username'),
    input: text(),
    problem: ({ username }) => (/\s/.test(username.trim()) ? i18n._('A username has no spaces.') : null),
  },
  {
    name: 'email',
    label: i18n._('E-mail (optional)'),
    optional: true,
    input: text({ type: 'email', maxLength: LIMITS.emailLength }),
  },
  {
    name: 'password',
    label: saved ? i18n._('New password') : i18n._('Password'),
    hint: saved && i18n._('Setting one signs the person out everywhere. Leave it blank to keep theirs.'),
    optional: saved !== undefined,
    input: text({ maxLength: LIMITS.maxPasswordLength, spellCheck: false }),
    problem: ({ password }) =>
      password.length < LIMITS.minPasswordLength
        ? i18n._('Use at least {count} characters.', { count: formatNumber(LIMITS.minPasswordLength) })
        : null,
  },
  { name: 'role', label: i18n._('Role'), input: choice(optionsFrom(roleLabels())) },
  { name: 'supervisorId', label: i18n._('Reports to'), optional: true, input: activePerson },
  { name: 'language', label: i18n._('Language'), input: choice(optionsFrom(LANGUAGE_NAMES)) },
  { name: 'isFieldEngineer', label: i18n._('Field engineer'), input: toggle },
  {
    name: 'isAdmin',
    label: i18n._('Admin'),
    hint: i18n._('Can use this portal, and see everyone’s records.'),
    input: toggle,
  },
  {
    name: 'active',
    label: i18n._('Active'),
    hint: i18n._('Turning this off ends their access at once, and keeps their records.'),
    input: toggle,
  },
];

const standingTags = (user: User): ReactNode => (
  <>
    {activeTag(user.active)}
    {user.isAdmin && <Tag tone="pending">{i18n._('Admin')}</Tag>}
    {user.isFieldEngineer && <Tag>{i18n._('Field engineer')}</Tag>}
  </>
);

export function PeoplePage(): ReactNode {
  const nameOf = useNameOf();
  const [importing, setImporting] = useState(false);
  return (
    <>
      <ResourcePage<User, PersonValues>
        kind="users"
        title={i18n._('People')}
        about={i18n._('Everyone who can sign in. Nobody signs themselves up.')}
        addLabel={i18n._('Add person')}
        empty={i18n._('Nobody here.')}
        nameOf={(user) => user.name}
        searchText={(user) => `${user.name} ${user.username} ${user.email ?? ''}`}
        columns={[
          [i18n._('Name'), (user) => user.name],
          [i18n._('Username'), (user) => user.username],
          [i18n._('Role'), (user) => roleLabels()[user.role]],
          [i18n._('Reports to'), (user) => nameOf(user.supervisorId)],
          [i18n._('Status'), standingTags],
        ]}
        valuesOf={(user) => ({ ...NEW_PERSON, ...user })}
        fields={personFields}
        bodyOf={({ email, password, ...user }) => ({
          ...user,
          email: email?.trim() || null,
          ...(password.trim() && { password }),
        })}
        details={(user) => <Entitlements userId={user.id} />}
        actions={
          <Button
            variant="default"
            leftSection={<Icon name="cloud-upload-outline" />}
            onClick={() => setImporting(true)}
          >
            {i18n._('Import people')}
          </Button>
        }
      />
      {importing ? <ImportPanel onClose={() => setImporting(false)} /> : <ImportResultPanel />}
    </>
  );
}
