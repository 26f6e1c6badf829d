import { MINUTE_MS } from '@workforce/core/dates';
import { useState } from 'react';
import { useAccount } from '@/hooks/auth/use-account';
import { type CameraProblem, useTakePhoto } from '@/hooks/use-take-photo';
import type { Photo } from '@/offline/photos';

export const SELFIE_DRAFT = 'selfie-clock-in';

/** An older selfie no longer shows who is holding the phone. */
const SELFIE_LIFE_MS = 5 * MINUTE_MS;

/** Kept on disk from the opening of the camera until the punch, because Android may end the app in between. */
export interface SelfieIntent {
  projectId?: string;
  openedAt: number;
}

export interface TakenSelfie {
  photo: Photo;
  openedAt: number;
}

export const isRecent = ({ openedAt }: { openedAt: number }): boolean =>
  Math.abs(Date.now() - openedAt) <= SELFIE_LIFE_MS;

export interface SelfieCamera {
  taken: TakenSelfie | null;
  busy: boolean;
  problem: CameraProblem | null;
  /** A cancelled retake keeps the selfie before it. */
  open: (projectId?: string) => Promise<void>;
  keep: (taken: TakenSelfie | null) => void;
  abandon: () => void;
}

/** The selfie of a clock-in that is under way. It stays in memory until it is stored with its punch. */
export function useSelfie(): SelfieCamera {
  const { drafts } = useAccount();
  const { take, busy, problem } = useTakePhoto('selfie');
  const [taken, keep] = useState<TakenSelfie | null>(null);

  async function open(projectId?: string): Promise<void> {
    const intent: SelfieIntent = { projectId, openedAt: Date.now() };
    await drafts.save(SELFIE_DRAFT, { value: intent, photos: [] });
    const result = await take();
    if (result.outcome === 'taken') keep({ photo: result.photo, openedAt: intent.openedAt });
  }

  function abandon(): void {
    keep(null);
    // An intent that stays behind only asks again at the next start.
    drafts.remove(SELFIE_DRAFT).catch(() => undefined);
  }
  return { taken, busy, problem, open, keep, abandon };
}
