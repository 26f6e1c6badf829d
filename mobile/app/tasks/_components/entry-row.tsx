import { i18n } from '@lingui/core';
import { isOverdue } from '@workforce/core/tasks';
import type { ReactElement } from 'react';
import { queuedLook } from '@/components/attendance/looks';
import type { PillProps } from '@/components/ui/pill';
import { Row } from '@/components/ui/row';
import { useConfig } from '@/hooks/auth/use-account';
import { isolate, joinFacts } from '@/utils/format';
import { type Entry, isTask } from '../entries';
import { dueText, meetingTime, priorityLook, statusLook } from '../looks';

export interface EntryRowProps {
  entry: Entry;
  queued: boolean;
  now: number;
  onPress?: () => void;
}

export function EntryRow({ entry, queued, now, onPress }: EntryRowProps): ReactElement {
  const { org, user } = useConfig();
  const shared = { title: isolate(entry.title), onPress };
  const tags: PillProps[] = [statusLook(entry.status), ...(queued ? [queuedLook()] : [])];
  if (!isTask(entry)) {
    const detail = joinFacts(meetingTime(entry, org.timezone), isolate(entry.place));
    return <Row {...shared} icon="chatbubbles-outline" detail={detail} tags={tags} />;
  }
  const overdue = isOverdue(entry, now);
  if (overdue) tags.unshift({ label: i18n._('Overdue'), tone: 'bad', icon: 'alert-circle' });
  return (
    <Row
      {...shared}
      icon={overdue ? 'alarm-outline' : 'checkbox-outline'}
      tone={overdue ? 'bad' : undefined}
      detail={joinFacts(
        entry.assigneeId !== user.id && isolate(entry.assigneeName),
        dueText(entry.deadline, org.timezone),
      )}
      tags={[...tags, priorityLook(entry.priority)]}
    />
  );
}
