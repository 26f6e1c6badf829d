import { i18n } from '@lingui/core';
import type { ClockState } from '@workforce/core/clock-state';
import { indexById } from '@workforce/core/collections';
import type { ProjectList } from '@workforce/core/projects';
import { currentStint } from '@workforce/core/stays';
import { useMemo } from 'react';
import { type Read, useRead } from '@/hooks/api/reads';
import { isolate } from '@/utils/format';

export const PROJECTS_PATH = '/projects';

export function useProjects(): Read<ProjectList> & { nameOf: (projectId: string) => string } {
  const read = useRead<ProjectList>(PROJECTS_PATH);
  const { data } = read;
  const named = useMemo(() => indexById(data ? [...data.projects, ...data.others] : []), [data]);
  return { ...read, nameOf: (id) => isolate(named.get(id)?.name ?? i18n._('Unknown project')) };
}

export const activeProjectId = (clock: ClockState): string | null =>
  clock.status === 'in' ? currentStint(clock.stay).projectId : null;
