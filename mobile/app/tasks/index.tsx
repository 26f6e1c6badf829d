import { i18n } from '@lingui/core';
import { MEETING_STEPS, TASK_STEPS } from '@workforce/core/tasks';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Segmented, UnderlineFilter } from '@/components/ui/choices';
import { Card } from '@/components/ui/layout';
import { ListScreen } from '@/components/ui/list-screen';
import { useConfig } from '@/hooks/auth/use-account';
import { useNow } from '@/hooks/use-now';
import { EntryRow } from './_components/entry-row';
import { EntrySheet } from './_components/entry-sheet';
import { MeetingForm } from './_components/meeting-form';
import { TaskForm } from './_components/task-form';
import { authorOf, type Entry, isTask, useEntries } from './entries';
import { type Status, statusLook } from './looks';
import type { Kind } from './writes';

interface Filter {
  whose: 'mine' | 'byMe';
  status: Status | 'all';
}

const UNFILTERED: Filter = { whose: 'mine', status: 'all' };

const STATUSES: Record<Kind, Status[]> = {
  tasks: ['open', ...TASK_STEPS],
  meetings: ['scheduled', ...MEETING_STEPS],
};

function passes(entry: Entry, { whose, status }: Filter, userId: string): boolean {
  if (status !== 'all' && entry.status !== status) return false;
  if (whose === 'byMe') return authorOf(entry) === userId;
  return !isTask(entry) || entry.assigneeId === userId;
}

export function TasksScreen(): ReactElement {
  const { user } = useConfig();
  const now = useNow();
  const [kind, setKind] = useState<Kind>('tasks');
  const [filter, setFilter] = useState(UNFILTERED);
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const { entries, queued, read } = useEntries(kind);
  const opened = entries.find(({ id }) => id === openId);
  const ofTasks = kind === 'tasks';

  function show(next: Kind): void {
    setKind(next);
    setFilter(UNFILTERED);
  }

  return (
    <>
      <ListScreen
        back
        title={i18n._('Tasks and meetings')}
        top={
          <Segmented<Kind>
            value={kind}
            onChange={show}
            options={[
              { value: 'tasks', label: i18n._('Tasks') },
              { value: 'meetings', label: i18n._('Meetings') },
            ]}
          />
        }
        footer={
          <Button
            icon="add"
            label={ofTasks ? i18n._('New task') : i18n._('New meeting')}
            onPress={() => setAdding(true)}
          />
        }
        read={read}
        items={entries.filter((entry) => passes(entry, filter, user.id))}
        keyOf={({ id }) => id}
        renderItem={(entry) => (
          <Card>
            <EntryRow
              entry={entry}
              queued={queued.has(entry.id)}
              now={now}
              onPress={() => setOpenId(entry.id)}
            />
          </Card>
        )}
        empty={{
          icon: ofTasks ? 'checkbox-outline' : 'chatbubbles-outline',
          title: ofTasks ? i18n._('No tasks here') : i18n._('No meetings here'),
          detail: i18n._('Add one, or choose another filter.'),
        }}
      >
        <Segmented<Filter['whose']>
          onLight
          value={filter.whose}
          onChange={(whose) => setFilter({ ...filter, whose })}
          options={[
            { value: 'mine', label: i18n._('Mine') },
            { value: 'byMe', label: ofTasks ? i18n._('Assigned by me') : i18n._('Organised by me') },
          ]}
        />
        <UnderlineFilter<Filter['status']>
          value={filter.status}
          onChange={(status) => setFilter({ ...filter, status })}
          options={[
            { value: 'all', label: i18n._('All') },
            ...STATUSES[kind].map((value) => ({ value, label: statusLook(value).label })),
          ]}
        />
      </ListScreen>
      {opened && (
        <EntrySheet entry={opened} queued={queued.has(opened.id)} now={now} onClose={() => setOpenId(null)} />
      )}
      {adding && ofTasks && (
        <TaskForm
          onSaved={({ assigneeId }) =>
            setFilter({ whose: assigneeId === user.id ? 'mine' : 'byMe', status: 'all' })
          }
          onClose={() => setAdding(false)}
        />
      )}
      {adding && !ofTasks && (
        <MeetingForm onSaved={() => setFilter(UNFILTERED)} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
