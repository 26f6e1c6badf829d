import { i18n } from '@lingui/core';
import type { Selfie } from '@workforce/core/selfies';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';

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
    <Inline>
      {review?.verdict !== 'disputed' && (
        <Button grow variant="danger" icon="flag-outline" label={i18n._('Dispute')} onPress={onDispute} />
      )}
      {review?.verdict !== 'accepted' && (
        <Button grow icon="checkmark" label={i18n._('Accept')} onPress={onAccept} />
      )}
    </Inline>
  );
}
