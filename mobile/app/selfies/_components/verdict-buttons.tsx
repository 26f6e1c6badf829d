import { i18n } from '@lingui/core';
import type { Selfie } from '@workforce/core/selfies';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { SideBySide } from '@/components/ui/side-by-side';

export interface VerdictHandlers {
  onAccept: () => void;
  onDispute: () => void;
}

/** Offers each verdict that the selfie does not have already. */
export function VerdictButtons({
  selfie: { review },
  onAccept,
  onDispute,
}: VerdictHandlers & { selfie: Selfie }): ReactElement {
  return (
    <SideBySide>
      {review?.verdict !== 'disputed' && (
        <Button variant="danger" icon="flag-outline" label={i18n._('Dispute')} onPress={onDispute} />
      )}
      {review?.verdict !== 'accepted' && (
        <Button icon="checkmark" label={i18n._('Accept')} onPress={onAccept} />
      )}
    </SideBySide>
  );
}
