import { i18n } from '@lingui/core';
import { Group } from '@mantine/core';
import { addDays } from '@workforce/core/dates';
import type { Tone } from '@workforce/core/tokens';
import type { Visit, VisitStatus } from '@workforce/core/visits';
import type { ReactNode } from 'react';
import { withQuery } from '../../api/client';
import { useConfig, useList, useNameOf, useToday } from '../../api/reads';
import { coordinates, date, number, text } from '../../form/inputs';
import { coordinatesText, parseCoordinates } from '../../form/parse';
import { person } from '../../form/people-inputs';
import { ResourceView } from '../../form/resource-page';
import { formatDate, formatMoment, formatNumber } from '../../locales/format';
import { Facts } from '../../ui/facts';
import { RangeFilter, useRange } from '../../ui/filters';
import { Photo } from '../../ui/photo';
import { Tag } from '../../ui/tag';
import { warningTags } from '../labels';

const engineer = person((user) => user.active && user.isFieldEngineer);

function statusTags({ status, flags }: Visit): ReactNode {
  const looks: Record<VisitStatus, [Tone, string]> = {
    pending: ['pending', i18n._('Pending')],
    in_progress: ['warning', i18n._('In progress')],
    done: ['good', i18n._('Done')],
    skipped: ['neutral', i18n._('Skipped')],
  };
  const [tone, label] = looks[status];
  return (
    <>
      <Tag tone={tone}>{label}</Tag>
      {warningTags(flags)}
    </>
  );
}

function VisitRecord({ visit }: { visit: Visit }): ReactNode {
  const { timezone } = useConfig().org;
  return (
    <>
      <Facts
        facts={[
          [i18n._('Checked in'), visit.checkInAt && formatMoment(visit.checkInAt, timezone)],
          [
            i18n._('Metres from the customer'),
            visit.checkInPlace && formatNumber(visit.checkInPlace.distanceM),
          ],
          [i18n._('Checked out'), visit.checkOutAt && formatMoment(visit.checkOutAt, timezone)],
          [i18n._('Notes'), visit.notes],
          [i18n._('Outcome'), visit.outcome],
        ]}
      />
      <Group gap="xs">
        {visit.photoIds.map((id) => (
          <Photo key={id} id={id} label={i18n._('Photo')} />
        ))}
      </Group>
    </>
  );
}

export function VisitsPage(): ReactNode {
  const today = useToday();
  const { range, filter } = useRange({ from: today, to: addDays(today, 30) });
  const personName = useNameOf();
  return (
    <ResourceView
      read={useList<Visit>(withQuery('visits', range))}
      kind="visits"
      title={i18n._('Visits')}
      about={i18n._('The customers that each field engineer calls on, day by day.')}
      addLabel={i18n._('Add visit')}
      empty={i18n._('No visits on these dates.')}
      nameOf={(visit) => visit.customer}
      searchText={(visit) => `${visit.customer} ${personName(visit.engineerId)}`}
      columns={[
        [i18n._('Customer'), (visit) => visit.customer],
        [i18n._('Field engineer'), (visit) => personName(visit.engineerId)],
        [i18n._('Date'), (visit) => formatDate(visit.date)],
        [i18n._('Order in the day'), (visit) => formatNumber(visit.order)],
        [i18n._('Status'), statusTags],
      ]}
      valuesOf={(visit) => ({
        customer: '',
        engineerId: '',
        date: range.from,
        order: 1,
        ...visit,
        place: visit ? coordinatesText(visit) : '',
      })}
      fields={() => [
        { name: 'customer', label: i18n._('Customer'), input: text() },
        {
          name: 'engineerId',
          label: i18n._('Field engineer'),
          hint: i18n._('Mark someone as a field engineer under People.'),
          input: engineer,
        },
        { name: 'date', label: i18n._('Date'), input: date },
        { name: 'order', label: i18n._('Order in the day'), input: number(0, 10_000) },
        {
          name: 'place',
          label: i18n._('Coordinates'),
          hint: i18n._('Paste the pair from any map.'),
          input: coordinates,
        },
      ]}
      bodyOf={({ place, ...visit }) => ({ ...visit, ...parseCoordinates(place) })}
      details={(visit) => <VisitRecord visit={visit} />}
    >
      <RangeFilter {...filter} />
    </ResourceView>
  );
}
