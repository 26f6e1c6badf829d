import { useRef, useState } from 'react';
import { shoot } from '@/device/camera';
import type { Photo } from '@/offline/photos';
import { type PhotoKind, preparePhoto } from '@/utils/prepare-photo';

export type CameraProblem = 'denied' | 'failed';

export type PhotoResult = { outcome: 'taken'; photo: Photo } | { outcome: 'cancelled' | CameraProblem };

export interface PhotoTaking {
  /** Never rejects. Nothing is stored: pass the photo to a draft or to the outbox. */
  take: () => Promise<PhotoResult>;
  busy: boolean;
  /** Why the last try gave no photo, for `CameraNotice`. */
  problem: CameraProblem | null;
}

async function takePhoto(kind: PhotoKind): Promise<PhotoResult> {
  const shot = await shoot(kind === 'selfie' ? 'front' : 'back');
  if (typeof shot === 'string') return { outcome: shot };
  return { outcome: 'taken', photo: await preparePhoto(shot, kind) };
}

/** The one way from the camera to a photo that can be stored. */
export function useTakePhoto(kind: PhotoKind = 'scene'): PhotoTaking {
  const [state, setState] = useState<Omit<PhotoTaking, 'take'>>({ busy: false, problem: null });
  const isOpen = useRef(false);

  async function take(): Promise<PhotoResult> {
    if (isOpen.current) return { outcome: 'cancelled' };
    isOpen.current = true;
    setState({ busy: true, problem: null });
    const result = await takePhoto(kind).catch((): PhotoResult => ({ outcome: 'failed' }));
    const { outcome } = result;
    isOpen.current = false;
    setState({ busy: false, problem: outcome === 'denied' || outcome === 'failed' ? outcome : null });
    return result;
  }
  return { ...state, take };
}
