import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { Caption } from '@/components/ui/text';
import type { Slots } from '@/hooks/use-features';
import { useProjects } from '../use-projects';

function ProjectName({ projectId }: { projectId: string }): ReactElement {
  const { nameOf } = useProjects();
  return <Caption>{i18n._('Project: {name}', { name: nameOf(projectId) })}</Caption>;
}

export function PunchProject({ punch: { projectId } }: Slots['punch']): ReactElement | null {
  return projectId ? <ProjectName projectId={projectId} /> : null;
}
