import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { discardFile, leftoverShot } from '@/device/camera';
import { useAccount } from '@/hooks/auth/use-account';
import type { Drafts } from '@/offline/drafts';
import { preparePhoto } from '@/utils/prepare-photo';
import { usePunch } from '../use-punch';
import { isRecent, SELFIE_DRAFT, type SelfieIntent, type TakenSelfie } from '../use-selfie';
import { PunchNotice } from './punch-controls';

interface Interrupted {
  projectId?: string;
  taken: TakenSelfie | null;
}

async function recoverSelfie({ openedAt }: SelfieIntent): Promise<TakenSelfie | null> {
  const shot = await leftoverShot();
  if (!shot) return null;
  if (isRecent({ openedAt })) return { photo: await preparePhoto(shot, 'selfie'), openedAt };
  await discardFile(shot.uri);
  return null;
}

async function findInterrupted(drafts: Drafts): Promise<Interrupted | null> {
  const intent = (await drafts.load<SelfieIntent>(SELFIE_DRAFT))?.value;
  if (!intent) return null;
  return { projectId: intent.projectId, taken: await recoverSelfie(intent).catch(() => null) };
}

function Resumed({ projectId, taken }: Interrupted): ReactElement {
  const punching = usePunch();
  const resume = useEffectEvent(() => punching.selfie.resume({ kind: 'in', projectId }, taken));
  useEffect(() => resume(), []);
  return <PunchNotice punching={punching} />;
}

/** At each start, reopens a clock-in that was waiting for its selfie when the app ended. */
export function InterruptedClockIn(): ReactElement | null {
  const { drafts } = useAccount();
  const { data } = useQuery({
    queryKey: ['interrupted-clock-in'],
    queryFn: () => findInterrupted(drafts),
    staleTime: Infinity,
    gcTime: 0,
  });
  return data ? <Resumed {...data} /> : null;
}
