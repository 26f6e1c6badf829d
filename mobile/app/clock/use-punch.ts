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
import { acquireFix, type Fix, type FixResult, isFresh } from '@/utils/acquire-fix';
import { punchWrite } from './punch-write';
import { isRecent, SELFIE_DRAFT, type SelfieCamera, type TakenSelfie, useSelfie } from './use-selfie';

/** After a punch the button turns into its opposite. A stray second tap must not undo the first. */
const CONFIRM_MS = 2 * SECOND_MS;

export interface PunchRequest {
  kind: PunchKind;
  projectId?: string;
}

export type PunchProblem =
  | CaptureProblem
  | { cause: 'already_in' }
  | { cause: 'not_saved' }
  | { cause: 'selfie_too_old' }
  | { cause: 'interrupted' };

/** The selfie is on show, to be retaken or sent. */
export interface SelfieProgress {
  phase: 'selfie';
  request: PunchRequest;
  problem?: PunchProblem;
  saving?: boolean;
}

export type PunchProgress =
  | { phase: 'idle' }
  | { phase: 'working' | 'done'; request: PunchRequest }
  | SelfieProgress
  | { phase: 'failed'; request: PunchRequest; problem: PunchProblem };

export interface SelfieStep extends Pick<SelfieCamera, 'taken' | 'busy' | 'problem'> {
  retake: () => void;
  confirm: () => void;
  cancel: () => void;
  /** Takes up a clock-in that the end of the app cut short. */
  resume: (request: PunchRequest, taken: TakenSelfie | null) => void;
}

export interface Punching {
  progress: PunchProgress;
  /** Render `PunchNotice` with it: that shows the problems, and the selfie step. */
  punch: (request: PunchRequest) => void;
  selfie: SelfieStep;
}

/** The one path from a tap to a stored punch. It never waits for the network. */
export function usePunch(readyFix?: Fix | null): Punching {
  const { org } = useConfig();
  const { timeline } = useClockState();
  const capture = useCapture();
  const enqueue = useEnqueue();
  const visible = useVisible();
  const camera = useSelfie();
  const [progress, setProgress] = useState<PunchProgress>({ phase: 'idle' });
  const busy = useRef(false);
  const fixBeforeCamera = useRef<Fix | null>(null);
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

  async function locate(known?: Fix | null): Promise<FixResult> {
    return known && isFresh(known) ? { fix: known } : acquireFix();
  }

  /** Checks the place and the clock state, then stores the punch, unless it must wait for a selfie. */
  async function attempt(request: PunchRequest, selfie?: TakenSelfie): Promise<PunchProgress> {
    const { kind, projectId } = request;
    const stop = (problem: PunchProblem): PunchProgress =>
      selfie ? { phase: 'selfie', request, problem } : { phase: 'failed', request, problem };
    const { fix, problem } = await locate(readyFix ?? (selfie && fixBeforeCamera.current));
    if (problem) return stop({ cause: problem });
    const taken = await capture(fix);
    fixBeforeCamera.current = taken.problem ? null : fix;
    if (taken.problem) return stop(taken.problem);
    const { punches, plans } = latestTimeline.current;
    const meaning = kind === 'in' && meaningOfIn(clockStateAt(Date.now(), punches, plans, org), projectId);
    if (meaning === 'repeat') return stop({ cause: 'already_in' });
    if (meaning === 'start' && org.selfieRequired && !selfie) return openCamera(request);

    await enqueue(punchWrite, {
      payload: { id: newId(), kind, projectId, selfieFileId: selfie?.photo.id, ...taken.capture },
      local: null,
      ...(selfie && { photos: [selfie.photo], endsDraft: SELFIE_DRAFT }),
    });
    camera.keep(null);
    return { phase: 'done', request };
  }

  async function openCamera(request: PunchRequest): Promise<PunchProgress> {
    await camera.open(request.projectId);
    return { phase: 'selfie', request };
  }

  /** Runs one step at a time, however fast the taps. */
  async function run(
    meanwhile: Exclude<PunchProgress, { phase: 'idle' }>,
    step: () => Promise<PunchProgress>,
  ): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    setProgress(meanwhile);
    const next = await step().catch((): PunchProgress => ({
      phase: meanwhile.phase === 'selfie' ? 'selfie' : 'failed',
      request: meanwhile.request,
      problem: { cause: 'not_saved' },
    }));
    busy.current = next.phase === 'done';
    setProgress(next);
  }

  const selfie: SelfieStep = {
    taken: camera.taken,
    busy: camera.busy,
    problem: camera.problem,
    retake() {
      if (progress.phase !== 'selfie') return;
      const { request } = progress;
      void run({ phase: 'selfie', request }, () => openCamera(request));
    },
    confirm() {
      const { taken } = camera;
      if (progress.phase !== 'selfie' || !taken) return;
      const { request } = progress;
      void run({ phase: 'selfie', request, saving: true }, async () => {
        if (isRecent(taken)) return attempt(request, taken);
        camera.keep(null);
        return { phase: 'selfie', request, problem: { cause: 'selfie_too_old' } };
      });
    },
    cancel() {
      if (busy.current) return;
      camera.abandon();
      setProgress({ phase: 'idle' });
    },
    resume(request, taken) {
      camera.keep(taken);
      setProgress({ phase: 'selfie', request, problem: { cause: 'interrupted' } });
    },
  };

  return {
    progress,
    selfie,
    punch: (request) => void run({ phase: 'working', request }, () => attempt(request)),
  };
}
