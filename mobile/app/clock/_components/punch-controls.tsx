import { i18n } from '@lingui/core';
import type { PunchKind } from '@workforce/core/punch';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import type { Punching } from '../use-punch';
import { ProblemNotice } from './problem-notice';
import { SelfieSheet } from './selfie-sheet';

interface ButtonProps {
  punching: Punching;
  kind: PunchKind;
  variant?: 'primary' | 'light';
}

export function PunchButton({
  punching: { progress, punch, selfie },
  kind,
  variant,
}: ButtonProps): ReactElement {
  const onPress = (): void => punch({ kind });
  if (progress.phase === 'working') {
    const label = selfie.busy ? i18n._('Taking your selfie…') : i18n._('Finding your location…');
    return <Button busy variant={variant} label={label} onPress={onPress} />;
  }
  // If the server has already rejected the punch, the state is as it was and there is nothing to confirm.
  if (progress.phase === 'done' && progress.request.kind !== kind) {
    const label = progress.request.kind === 'in' ? i18n._('Clocked in') : i18n._('Clocked out');
    return <Button disabled variant={variant} icon="checkmark-circle" label={label} onPress={onPress} />;
  }
  return kind === 'in' ? (
    <Button
      variant={variant}
      disabled={progress.phase === 'done'}
      icon="log-in-outline"
      label={i18n._('Clock in')}
      onPress={onPress}
    />
  ) : (
    <Button
      variant={variant}
      disabled={progress.phase === 'done'}
      icon="log-out-outline"
      label={i18n._('Clock out')}
      onPress={onPress}
    />
  );
}

/** Why the last tap stored nothing, or the selfie that it waits for. */
export function PunchNotice({
  punching: { progress, punch, selfie },
}: {
  punching: Punching;
}): ReactElement | null {
  if (progress.phase === 'selfie') return <SelfieSheet progress={progress} selfie={selfie} />;
  if (progress.phase !== 'failed') return null;
  return <ProblemNotice problem={progress.problem} onRetry={() => punch(progress.request)} />;
}
