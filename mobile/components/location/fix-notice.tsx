import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { openLocationSettings } from '@/device/location';
import type { FixProblem } from '@/utils/acquire-fix';

const GUIDANCE: Record<FixProblem, () => { title: string; detail: string }> = {
  denied: () => ({
    title: i18n._('Location is not allowed'),
    detail: i18n._('A punch records where it was taken. Allow location for this app while you use it.'),
  }),
  approximate: () => ({
    title: i18n._('Precise location is off'),
    detail: i18n._(
      'An approximate location cannot show that you are on site. Turn on precise location for this app.',
    ),
  }),
  off: () => ({
    title: i18n._('Location is switched off'),
    detail: i18n._('Turn on the phone’s location. It works with no signal.'),
  }),
  unsupported: () => ({
    title: i18n._('This phone cannot give its location'),
    detail: i18n._(
      'Turn on or update Google Play services. If the phone has none, ask your supervisor to record your punches.',
    ),
  }),
  weak_signal: () => ({
    title: i18n._('No accurate location found'),
    detail: i18n._('Step outside or near a window, then try again.'),
  }),
};

export function FixNotice({ problem, onRetry }: { problem: FixProblem; onRetry: () => void }): ReactElement {
  return (
    <Notice tone="warning" icon="location" {...GUIDANCE[problem]()}>
      {problem !== 'weak_signal' && problem !== 'unsupported' && (
        <Button compact label={i18n._('Open settings')} onPress={() => void openLocationSettings(problem)} />
      )}
      <Button compact variant="light" label={i18n._('Try again')} onPress={onRetry} />
    </Notice>
  );
}
