import { i18n } from '@lingui/core';
import type { PunchKind } from '@workforce/core/punch';
import type { ReactElement } from 'react';
import { CaptureNotice } from '@/components/location/capture-notice';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { problemText } from '@/utils/problem-text';
import type { Punching } from '../use-punch';

interface ButtonProps {
  punching: Punching;
  kind: PunchKind;
  variant?: 'primary' | 'light';
}

export function PunchButton({ punching: { progress, punch }, kind, variant }: ButtonProps): ReactElement {
  const onPress = (): void => punch({ kind });
  if (progress.phase === 'working')
    return <Button busy variant={variant} label={i18n._('Finding your location…')} onPress={onPress} />;
  if (progress.phase === 'done') {
    const label = progress.request.kind === 'in' ? i18n._('Clocked in') : i18n._('Clocked out');
    return <Button disabled variant={variant} icon="checkmark-circle" label={label} onPress={onPress} />;
  }
  return kind === 'in' ? (
    <Button variant={variant} icon="log-in-outline" label={i18n._('Clock in')} onPress={onPress} />
  ) : (
    <Button variant={variant} icon="log-out-outline" label={i18n._('Clock out')} onPress={onPress} />
  );
}

/** Why the last tap stored nothing. */
export function PunchNotice({ punching: { progress, punch } }: { punching: Punching }): ReactElement | null {
  if (progress.phase !== 'failed') return null;
  const { problem, request } = progress;
  if (problem.cause === 'already_in') return <Notice tone="warning" title={i18n._('Already clocked in')} />;
  if (problem.cause === 'not_saved') return <Notice tone="bad" title={problemText('phone_storage')} />;
  return <CaptureNotice problem={problem} onRetry={() => punch(request)} />;
}
