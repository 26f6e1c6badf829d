import { i18n } from '@lingui/core';
import { type Project, projectTimes } from '@workforce/core/projects';
import type { ReactElement } from 'react';
import { ForgottenNotice } from '@/app/clock/_components/forgotten-notice';
import { PunchButton, PunchNotice } from '@/app/clock/_components/punch-controls';
import { currentPlan } from '@/app/clock/clock-text';
import { usePunch } from '@/app/clock/use-punch';
import { QueueButton } from '@/app/queue/_components/queue-button';
import { ListScreen } from '@/components/ui/list-screen';
import { Caption } from '@/components/ui/text';
import { useClockState, useDays } from '@/hooks/api/attendance';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDuration } from '@/utils/format';
import { ProjectCard } from './_components/project-card';
import { activeProjectId, useProjects } from './use-projects';

export function ProjectsScreen(): ReactElement {
  const { org } = useConfig();
  const read = useProjects();
  const punching = usePunch();
  const { clock, timeline, now } = useClockState();
  const { date } = currentPlan(clock, timeline, now, org.timezone);
  const times = projectTimes(useDays({ from: date, to: date }).days[0]?.spans ?? [], now);
  const runningId = activeProjectId(clock);
  const unbookedMin = times.get(null)?.minutes ?? 0;
  const isForgotten = clock.status === 'forgotten';
  const hasNotice = punching.progress.phase === 'failed' || punching.progress.phase === 'selfie';

  const open = read.data?.projects ?? [];
  // A project that closed during the day keeps its time, and its way out.
  const closed = [...times.keys()].flatMap((id): Project[] =>
    id === null || open.some((project) => project.id === id)
      ? []
      : [{ id, name: read.nameOf(id), siteIds: [], active: false }],
  );

  return (
    <ListScreen
      back
      title={i18n._('Projects')}
      action={<QueueButton />}
      read={read}
      items={[...closed, ...open]}
      keyOf={({ id }) => id}
      renderItem={(project) => (
        <ProjectCard
          project={project}
          time={times.get(project.id)}
          isRunning={project.id === runningId}
          punching={punching}
        />
      )}
      empty={{
        icon: 'briefcase-outline',
        title: i18n._('No projects assigned'),
        detail: i18n._('Your administrator assigns projects. You can still clock in without one.'),
      }}
      footer={
        (isForgotten || hasNotice) && (
          <>
            <PunchNotice punching={punching} />
            {isForgotten && <PunchButton punching={punching} kind="out" />}
          </>
        )
      }
    >
      <ForgottenNotice clock={clock} />
      {open.length > 0 && (
        <Caption>
          {i18n._('Punching into another project ends the running one. Punching out clocks you out.')}
        </Caption>
      )}
      {unbookedMin > 0 && (
        <Caption>
          {i18n._('{duration} today is on no project.', { duration: formatDuration(unbookedMin) })}
        </Caption>
      )}
    </ListScreen>
  );
}
