import { i18n } from '@lingui/core';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours, space, type Tone } from '@/constants/theme';
import type { ReadStatus } from '@/hooks/api/reads';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { useProblemText } from '@/hooks/use-features';
import { formatTimeOn } from '@/utils/format';
import { Button } from './button';
import { Icon, IconDisc, type IconName } from './icon';
import { Inline, Stack } from './layout';
import { Caption, Text } from './text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, tone, children }: EmptyStateProps): ReactElement {
  return (
    <Stack gap="sm" style={styles.state}>
      <IconDisc name={icon} tone={tone} size={56} />
      <Text size="lead" weight="semibold" centred>
        {title}
      </Text>
      {!!detail && (
        <Text colour={colours.muted} centred>
          {detail}
        </Text>
      )}
      {children}
    </Stack>
  );
}

/** What stands in for data that is not there: loading, never fetched, or failed. Nothing once it is ready. */
export function ReadPlaceholder({ read }: { read: ReadStatus }): ReactElement | null {
  const problemText = useProblemText();
  if (read.state === 'ready') return null;
  if (read.state === 'loading') {
    return (
      <ActivityIndicator
        aria-label={i18n._('Loading')}
        size="large"
        color={colours.hero}
        style={styles.state}
      />
    );
  }
  const isOffline = read.state === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'bad'}
      title={isOffline ? i18n._('Not downloaded yet') : i18n._('This could not be loaded')}
      detail={
        isOffline
          ? i18n._('Connect once, and it will open offline too.')
          : problemText(read.problem ?? 'server_busy')
      }
    >
      <Button compact variant="secondary" label={i18n._('Try again')} onPress={read.retry} />
    </EmptyState>
  );
}

/** Says how old the data on the screen is. */
export function Freshness({ read }: { read: ReadStatus }): ReactElement | null {
  const { org } = useConfig();
  const today = useToday();
  if (read.fetchedAt === null) return null;
  const when = formatTimeOn(today, read.fetchedAt, org.timezone);
  return (
    <Inline gap="xs" style={styles.freshness}>
      <Icon
        name={read.problem ? 'cloud-offline-outline' : 'cloud-done-outline'}
        size={14}
        colour={colours.muted}
      />
      <Caption style={styles.shrinking}>
        {read.problem ? i18n._('Offline. Last updated {when}', { when }) : i18n._('Updated {when}', { when })}
      </Caption>
    </Inline>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.gutter },
  freshness: { justifyContent: 'center' },
  shrinking: { flexShrink: 1 },
});
