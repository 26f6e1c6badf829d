import { i18n } from '@lingui/core';
import { Anchor, Paper } from '@mantine/core';
import { inChunks } from '@workforce/core/collections';
import { addDays, lengthInDays } from '@workforce/core/dates';
import { LIMITS } from '@workforce/core/limits';
import { type Assignment, WEEKDAYS } from '@workforce/core/rota';
import type { ReactNode } from 'react';
import { send } from '../../api/client';
import { useConfig, useToday } from '../../api/reads';
import { optionsOf } from '../../form/field';
import { Form } from '../../form/form';
import { choice, date, weekdays } from '../../form/inputs';
import { people } from '../../form/people-inputs';
import { rangeProblem } from '../../ui/filters';
import { Notice } from '../../ui/notice';
import { Page } from '../../ui/page';

/** Punches wait while a call is written, so each is kept short. */
const PERSON_DAYS_PER_CALL = 10_000;

/** Assigning a day the duty that it has changes nothing, so an interrupted save can be repeated. */
async function assign(assignment: Assignment): Promise<void> {
  const size = Math.min(LIMITS.peoplePerCall, Math.ceil(PERSON_DAYS_PER_CALL / lengthInDays(assignment)));
  for (const userIds of inChunks(assignment.userIds, size)) {
    await send('POST', '/schedule', { ...assignment, id: crypto.randomUUID(), userIds });
  }
}

export function SchedulePage(): ReactNode {
  const { org, shifts, user } = useConfig();
  const today = useToday();
  const [firstShift] = shifts;
  return (
    <Page
      title={i18n._('Schedule')}
      about={i18n._(
        'Give people a shift and off days. This replaces what they had on those dates. Managers can do the same in the app.',
      )}
    >
      {firstShift ? (
        <Paper withBorder p="md" maw={640}>
          <Form<Assignment & { shiftId: string }>
            initial={{
              userIds: [],
              shiftId: firstShift.id,
              from: addDays(today, 1),
              to: addDays(today, 4 * WEEKDAYS.length),
              offWeekdays: org.weekend,
            }}
            fields={[
              {
                name: 'userIds',
                label: i18n._('People'),
                input: people,
                problem: ({ userIds, from }) =>
                  userIds.includes(user.id) && from <= today
                    ? i18n._('Your own schedule can change from tomorrow. Remove yourself, or start later.')
                    : null,
              },
              { name: 'shiftId', label: i18n._('Shift'), input: choice(optionsOf(shifts)) },
              { name: 'from', label: i18n._('First day'), input: date },
              { name: 'to', label: i18n._('Last day'), input: date, problem: rangeProblem },
              { name: 'offWeekdays', label: i18n._('Off days'), optional: true, input: weekdays },
            ]}
            action={i18n._('Assign')}
            submit={assign}
            savedText={i18n._('Saved.')}
          />
        </Paper>
      ) : (
        <Notice tone="pending">
          <Anchor href="#shifts">{i18n._('Add a shift first.')}</Anchor>
        </Notice>
      )}
    </Page>
  );
}
