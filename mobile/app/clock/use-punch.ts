import { clockStateAt, meaningOfIn } from '@workforce/core/clock-state';
import { SECOND_MS } from '@workforce/core/dates';
import type { PunchKind } from '@workforce/core/punch';
import { useEffect, useRef, useState } from 'react';
import { newId } from '@/device/ids';
import { useClockState } from '@/hooks/api/attendance';
import { useEnqueue } from '@/hooks/api/writes';
import { useConfig } from '@/hooks/auth/use-account';
import { type CaptureProblem, useCapture } from '@/hooks/use-capture';
import { useVisible } from '@/hooks/use-visible';
import type { Fix } from '@/utils/acquire-fix';
import { punchWrite } from './punch-write';

/** After a punch the button turns into its opposite. A stray second tap must not undo the first. */
const CONFIRM_MS = 2 * SECOND_MS;

export interface PunchRequest {
  kind: PunchKind;
  projectId?: string;
}

export type PunchProblem = CaptureProblem | { cause: 'already_in' } | { cause: 'not_saved' };

export type PunchProgress =
  | { phase: 'idle' }
  | { phase: 'working' | 'done'; request: PunchRequest }
  | { phase: 'failed'; request: PunchRequest; problem: PunchProblem };

export interface Punching {
  progress: PunchProgress;
  punch: (request: PunchRequest) => void;
}

/** The one path from a tap to a stored punch. It never waits for the network. */
export function usePunch(readyFix?: Fix | null): Punching {
  const { org } = useConfig();
  const { timeline } = useClockState();
  const capture = useCapture();
  const enqueue = useEnqueue();
  const visible = useVisible();
  const [progress, setProgress] = useState<PunchProgress>({ phase: 'idle' });
  const busy = useRef(false);
  if (!visible && progress.phase === 'failed') setProgress({ phase: 'idle' });

  // The search for a fix can be long, and another punch may be taken meanwhile.
  const latestTimeline = useRef(timeline);
  useEffect(() => void (latestTimeline.current = timeline), [timeline]);

  useEffect(() => {
    if (progress.phase !== 'done') return;
    const timer = setTimeout(() => {
      busy.current = false;
      setProgress({ phase: 'idle' });
    }, CONFIRM_MS);
    return () => clearTimeout(timer);
  }, [progress.phase]);

  async function take({ kind, projectId }: PunchRequest): Promise<PunchProblem | null> {
    const taken = await capture(readyFix);
    if (taken.problem) return taken.problem;
    const { punches, plans } = latestTimeline.current;
    const clock = clockStateAt(Date.now(), punches, plans, org);
    if (kind === 'in' && meaningOfIn(clock, projectId) === 'repeat') return { cause: 'already_in' };
    await enqueue(punchWrite, { payload: { id: newId(), kind, projectId, ...taken.capture }, local: null });
    return null;
  }

  async function punch(request: PunchRequest): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    setProgress({ phase: 'working', request });
    const problem = await take(request).catch((): PunchProblem => ({ cause: 'not_saved' }));
    busy.current = !problem;
    setProgress(problem ? { phase: 'failed', request, problem } : { phase: 'done', request });
  }

  return { progress, punch: (request) => void punch(request) };
}
