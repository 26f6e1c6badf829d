import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PhotoView } from '@/components/photo/stored-photo';
import { Icon } from '@/components/ui/icon';
import { Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { colours, radii, space, tones } from '@/constants/theme';
import type { SelfieStep } from '../use-punch';

const HEIGHT_PER_WIDTH = 1.25;

const STATES = {
  ready: { ring: colours.border, title: () => i18n._('A selfie is needed to clock in') },
  working: { ring: colours.action, title: () => i18n._('Taking your selfie…') },
  done: { ring: tones.good.text, title: () => i18n._('Is your face clear?') },
};

/** The capsule that waits for the selfie, then holds it. */
export function SelfieFrame({
  selfie: { taken, busy },
  width,
}: {
  selfie: Pick<SelfieStep, 'taken' | 'busy'>;
  width: number;
}): ReactElement {
  const resting = taken ? 'done' : 'ready';
  const state = busy ? 'working' : resting;
  const { ring, title } = STATES[state];
  return (
    <Stack gap="xs" style={styles.centred}>
      <View style={[styles.capsule, { width, height: width * HEIGHT_PER_WIDTH, borderColor: ring }]}>
        {state === 'ready' && <Icon name="person-outline" size={width / 3} colour={colours.muted} />}
        {state === 'working' && <ActivityIndicator aria-hidden size="large" color={ring} />}
        {state === 'done' && taken && (
          <PhotoView photo={taken.photo} label={i18n._('Your selfie')} style={styles.photo} />
        )}
      </View>
      <Text weight="semibold" centred aria-live="polite">
        {title()}
      </Text>
      <Caption centred>{i18n._('Only your supervisors and administrator can see it')}</Caption>
    </Stack>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  capsule: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    padding: space.xs,
    borderWidth: 3,
    borderRadius: radii.full,
    backgroundColor: colours.page,
  },
  photo: { flex: 1, alignSelf: 'stretch', borderRadius: radii.full },
});
