import { i18n } from '@lingui/core';
import type { Project, ProjectTime } from '@workforce/core/projects';
import type { ReactElement } from 'react';
import type { Punching } from '@/app/clock/use-punch';
import { Button } from '@/components/ui/button';
import { Fact } from '@/components/ui/figures';
import { Card } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDuration, isolate, joinFacts } from '@/utils/format';

interface Props {
  project: Project;
  time: ProjectTime | undefined;
  isRunning: boolean;
  punching: Punching;
}

export function ProjectCard({ project, time, isRunning, punching }: Props): ReactElement {
  const { sites } = useConfig();
  const { progress, punch } = punching;
  const siteName = (siteId: string | null): string =>
    isolate(sites.find(({ id }) => id === siteId)?.name ?? i18n._('No site'));
  return (
    <Card testID="project">
      <Row
        icon="briefcase-outline"
        tone={isRunning ? 'good' : undefined}
        title={isolate(project.name)}
        detail={
          project.active ? joinFacts(...project.siteIds.map(siteName)) : i18n._('No longer open to you')
        }
        pill={isRunning ? { label: i18n._('Running'), tone: 'good' } : null}
      />
      {time && <Fact strong label={i18n._('Today')} value={formatDuration(time.minutes)} />}
      {time?.bySite.map(({ siteId, minutes }) => (
        <Fact key={siteId} label={siteName(siteId)} value={formatDuration(minutes)} />
      ))}
      {(project.active || isRunning) && (
        <Button
          variant={isRunning ? 'primary' : 'secondary'}
          icon={isRunning ? 'log-out-outline' : 'log-in-outline'}
          label={isRunning ? i18n._('Punch out') : i18n._('Punch in')}
          busy={progress.phase === 'working' && progress.request.projectId === project.id}
          disabled={progress.phase === 'working' || progress.phase === 'done'}
          onPress={() => punch({ kind: isRunning ? 'out' : 'in', projectId: project.id })}
        />
      )}
    </Card>
  );
}
