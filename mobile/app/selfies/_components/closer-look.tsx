import { i18n } from '@lingui/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useAction } from '@/components/form/submit';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useConfig } from '@/hooks/auth/use-account';
import { type ShownSelfie, useJudge } from '../use-selfies';
import { DisputeSheet } from './dispute-sheet';
import { PhotoPair } from './photo-pair';
import { SelfieFacts, VerdictFacts } from './selfie-facts';
import { VerdictButtons } from './verdict-buttons';

interface Props {
  selfie: ShownSelfie;
  onClose: () => void;
  children?: ReactNode;
}

/** One selfie at full quality. A reviewer gives or changes its verdict here. */
export function CloserLook({ selfie, onClose, children }: Props): ReactElement {
  const { user } = useConfig();
  const judge = useJudge();
  const [disputing, setDisputing] = useState(false);
  const accept = useAction(() => judge([selfie], { verdict: 'accepted' }));
  const isOwn = selfie.person.id === user.id;
  return (
    <Sheet title={isOwn ? i18n._('Your selfie') : selfie.person.name} onClose={onClose}>
      <SelfieFacts selfie={selfie} />
      <PhotoPair selfie={selfie} size="full" />
      <VerdictFacts selfie={selfie} />
      {accept.problem && <Notice tone="bad" title={accept.problem} />}
      {!isOwn && (
        <VerdictButtons selfie={selfie} onAccept={accept.run} onDispute={() => setDisputing(true)} />
      )}
      {children}
      {disputing && <DisputeSheet selfie={selfie} onClose={() => setDisputing(false)} />}
    </Sheet>
  );
}
