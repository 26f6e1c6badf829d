import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { openCameraSettings } from '@/device/camera';
import type { CameraProblem } from '@/hooks/use-take-photo';

export function CameraNotice({ problem }: { problem: CameraProblem | null }): ReactElement | null {
  if (!problem) return null;
  if (problem === 'failed') {
    return (
      <Notice tone="bad" title={i18n._('The photo could not be read')} detail={i18n._('Take it again.')} />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="camera"
      title={i18n._('The camera is not allowed')}
      detail={i18n._(
        'This step needs a photo taken now. Allow the camera for this app, and storage if it is listed, then try again.',
      )}
    >
      <Button compact label={i18n._('Open settings')} onPress={() => void openCameraSettings()} />
    </Notice>
  );
}
