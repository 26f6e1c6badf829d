import { i18n } from '@lingui/core';
import { LIMITS } from '@workforce/core/limits';
import type { StaffedProject } from '@workforce/core/projects';
import type { ReactNode } from 'react';
import { useConfig } from '../../api/reads';
import { optionsOf } from '../../form/field';
import { several, text, toggle } from '../../form/inputs';
import { people } from '../../form/people-inputs';
import { ResourcePage } from '../../form/resource-page';
import { formatNumber, isolate, listOf } from '../../locales/format';
import { activeTag } from '../labels';

export function ProjectsPage(): ReactNode {
  const { sites } = useConfig();
  return (
    <ResourcePage<StaffedProject, Omit<StaffedProject, 'id'>>
      kind="projects"
      title={i18n._('Projects')}
      about={i18n._('What people book their time to.')}
      addLabel={i18n._('Add project')}
      empty={i18n._('No projects yet.')}
      nameOf={(project) => project.name}
      columns={[
        [i18n._('Name'), (project) => project.name],
        [
          i18n._('Sites'),
          ({ siteIds }) =>
            listOf(sites.filter(({ id }) => siteIds.includes(id)).map(({ name }) => isolate(name))),
        ],
        [
          i18n._('People'),
          ({ userIds }) => (userIds.length > 0 ? formatNumber(userIds.length) : i18n._('Everyone')),
        ],
        [i18n._('Status'), (project) => activeTag(project.active)],
      ]}
      valuesOf={(project) => project ?? { name: '', siteIds: [], userIds: [], active: true }}
      fields={() => [
        { name: 'name', label: i18n._('Name'), input: text() },
        { name: 'siteIds', label: i18n._('Sites'), optional: true, input: several(optionsOf(sites)) },
        {
          name: 'userIds',
          label: i18n._('People'),
          hint: i18n._('With nobody chosen, the project is open to everyone.'),
          optional: true,
          input: people,
          problem: ({ userIds }) =>
            userIds.length > LIMITS.peoplePerCall
              ? i18n._('Choose at most {count} people.', { count: formatNumber(LIMITS.peoplePerCall) })
              : null,
        },
        {
          name: 'active',
          label: i18n._('Active'),
          hint: i18n._('When this is off, old punches keep the name and no new ones are taken.'),
          input: toggle,
        },
      ]}
    />
  );
}
