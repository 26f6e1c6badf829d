import { i18n } from '@lingui/core';
import { wholeMinutes } from '@workforce/core/dates';
import { currentStint } from '@workforce/core/stays';
import type { ReactElement } from 'react';
import { CardRow } from '@/components/ui/row';
import { useClockState } from '@/hooks/api/attendance';
import { useNavigator } from '@/hooks/use-routes';
import { formatDuration } from '@/utils/format';
import { activeProjectId, useProjects } from '../use-projects';

export function ActiveProject(): ReactElement | null {
  const navigator = useNavigator();
  const { clock, now } = useClockState();
  const { nameOf } = useProjects();
  const projectId = activeProjectId(clock);
  if (!projectId || !clock.stay) return null;
  const duration = formatDuration(wholeMinutes(now - currentStint(clock.stay).start));
  return (
    <CardRow
      icon="briefcase-outline"
      tone="good"
      overline={i18n._('Active project')}
      title={nameOf(projectId)}
      detail={i18n._('Running for {duration}', { duration })}
      onPress={() => navigator.navigate('projects')}
    />
  );
}
