import { i18n } from '@lingui/core';
import type { Selfie } from '@workforce/core/selfies';
import type { ReactElement } from 'react';
import { Card, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { isolate } from '@/utils/format';
import { PhotoPair } from './photo-pair';
import { SelfieFacts } from './selfie-facts';
import { VerdictButtons, type VerdictHandlers } from './verdict-buttons';

interface Props extends VerdictHandlers {
  selfie: Selfie;
  onOpen: () => void;
}

export function ReviewCard({ selfie, onOpen, ...handlers }: Props): ReactElement {
  const name = isolate(selfie.person.name);
  return (
    <Card gap="sm">
      <Stack gap="none">
        <Text role="heading" size="lead" weight="semibold">
          {name}
        </Text>
        <SelfieFacts selfie={selfie} />
      </Stack>
      <Touchable label={i18n._('Look closer at {name}', { name })} onPress={onOpen}>
        <PhotoPair selfie={selfie} />
      </Touchable>
      <VerdictButtons selfie={selfie} {...handlers} />
    </Card>
  );
}
