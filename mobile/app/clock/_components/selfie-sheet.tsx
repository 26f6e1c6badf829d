import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { CameraNotice } from '@/components/photo/camera-notice';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { SelfieProgress, SelfieStep } from '../use-punch';
import { ProblemNotice } from './problem-notice';
import { SelfieFrame } from './selfie-frame';

export function SelfieSheet({
  progress: { problem, saving },
  selfie,
}: {
  progress: SelfieProgress;
  selfie: SelfieStep;
}): ReactElement {
  const { taken, busy, confirm, retake } = selfie;
  return (
    <Sheet title={i18n._('Not clocked in yet')} onClose={selfie.cancel}>
      <SelfieFrame selfie={selfie} width={taken && !problem ? 208 : 132} />
      <CameraNotice problem={selfie.problem} />
      {problem && <ProblemNotice problem={problem} onRetry={confirm} />}
      {taken && (
        <Button
          icon="log-in-outline"
          label={i18n._('Use selfie and clock in')}
          busy={saving}
          disabled={busy}
          onPress={confirm}
        />
      )}
      <Button
        icon="camera-outline"
        variant={taken ? 'secondary' : 'primary'}
        label={taken ? i18n._('Retake') : i18n._('Take selfie')}
        disabled={busy || saving}
        onPress={retake}
      />
    </Sheet>
  );
}
