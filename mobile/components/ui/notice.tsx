import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colours, radii, space, type Tone, tones } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';

const ICONS: Record<Tone, IconName> = {
  good: 'checkmark-circle',
  bad: 'alert-circle',
  warning: 'warning',
  pending: 'time',
  neutral: 'information-circle',
};

interface Props {
  tone: Tone;
  title: string;
  detail?: string;
  icon?: IconName;
  /** Its actions: compact, light buttons. */
  children?: ReactNode;
}

export function Notice({ tone, title, detail, icon = ICONS[tone], children }: Props): ReactElement {
  const { text, fill, border } = tones[tone];
  return (
    <Inline role="alert" style={[styles.notice, { backgroundColor: fill, borderColor: border }]}>
      <Icon name={icon} colour={text} />
      <Stack gap="xs" grow>
        <Text weight="semibold" colour={text}>
          {title}
        </Text>
        {!!detail && <Text colour={colours.body}>{detail}</Text>}
        {children && <Inline wrap>{children}</Inline>}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: space.md, borderRadius: radii.card, borderWidth: 1 },
});
