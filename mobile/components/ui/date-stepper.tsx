import { i18n } from '@lingui/core';
import type { IsoDate } from '@workforce/core/dates';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colours, TOUCH_SIZE } from '@/constants/theme';
import { MomentInput } from '@/device/moment-input';
import { IconButton } from './button';
import { Icon } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  date: IsoDate;
  onStep: (direction: -1 | 1) => void;
  onJump: (date: IsoDate) => void;
}

/** Previous, next, and a title that opens a date picker. It sits on navy. */
export function DateStepper({ title, date, onStep, onJump }: Props): ReactElement {
  return (
    <Inline>
      <IconButton icon="chevron-back" label={i18n._('Previous')} onPress={() => onStep(-1)} />
      <Stack grow>
        <MomentInput
          mode="date"
          label={i18n._('Go to a date')}
          value={date}
          suggestion={date}
          onChange={onJump}
        >
          <Inline gap="xs" style={styles.title}>
            <Text size="lead" weight="semibold" colour={colours.onDark} centred style={styles.text}>
              {title}
            </Text>
            <Icon name="chevron-down" size={14} colour={colours.mutedOnDark} />
          </Inline>
        </MomentInput>
      </Stack>
      <IconButton icon="chevron-forward" label={i18n._('Next')} onPress={() => onStep(1)} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'center', minHeight: TOUCH_SIZE },
  text: { flexShrink: 1 },
});
