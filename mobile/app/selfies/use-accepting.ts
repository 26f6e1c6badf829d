import type { Selfie } from '@workforce/core/selfies';
import { useRef, useState } from 'react';
import { problemText } from '@/utils/problem-text';
import { useJudge } from './use-selfies';

/** The next card slides under the thumb. A double tap must not accept it unseen. */
const DOUBLE_TAP_MS = 350;

export function useAccepting(): { accept: (selfies: readonly Selfie[]) => void; problem: string | null } {
  const judge = useJudge();
  const [problem, setProblem] = useState<string | null>(null);
  const busy = useRef(false);

  async function accept(selfies: readonly Selfie[]): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    const failure = await judge(selfies, { verdict: 'accepted' }).catch(() => problemText('phone_storage'));
    setProblem(failure ?? null);
    setTimeout(() => (busy.current = false), DOUBLE_TAP_MS);
  }
  return { accept: (selfies) => void accept(selfies), problem };
}
