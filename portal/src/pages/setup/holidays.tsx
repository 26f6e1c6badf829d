import { i18n } from '@lingui/core';
import type { Holiday } from '@workforce/core/organisation';
import type { ReactNode } from 'react';
import { date } from '../../form/inputs';
import { ResourcePage } from '../../form/resource-page';
import { formatDate, localName } from '../../locales/format';
import { nameFields, NO_NAMES, withBothNames } from './named-twice';

export function HolidaysPage(): ReactNode {
  return (
    <ResourcePage<Holiday, Omit<Holiday, 'id'>>
      kind="holidays"
      title={i18n._('Holidays')}
      about={i18n._('On a holiday nobody is absent, no leave is used, and all work is overtime.')}
      addLabel={i18n._('Add holiday')}
      empty={i18n._('No holidays yet.')}
      nameOf={localName}
      columns={[
        [i18n._('Name'), localName],
        [i18n._('Date'), (holiday) => formatDate(holiday.date)],
      ]}
      valuesOf={(holiday) => holiday ?? { ...NO_NAMES, date: '' }}
      fields={() => [...nameFields(), { name: 'date', label: i18n._('Date'), input: date }]}
      bodyOf={withBothNames}
    />
  );
}
