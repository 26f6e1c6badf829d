import { i18n } from '@lingui/core';
import { SECOND_MS } from '@workforce/core/dates';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/ui/notice';
import { floatingShadow, radii, space, type Tone } from '@/constants/theme';
import { useAccount } from '@/hooks/auth/use-account';
import { usePhoneState } from '@/store';
import {
  localChannel,
  type NotificationChannel,
  type NotificationEvent,
  notifyOfSyncResults,
} from '../notification-channel';

/** It covers the screen's title, so news that asks for nothing goes sooner. */
const SHOWN_MS = { synced: 3 * SECOND_MS, refused: 6 * SECOND_MS, approvals: 6 * SECOND_MS };

function noticeOf(event: NotificationEvent): { tone: Tone; title: string } {
  if (event.type === 'refused') {
    return { tone: 'bad', title: i18n._('The server refused a change. Home shows why.') };
  }
  const { count } = event;
  return event.type === 'synced'
    ? {
        tone: 'good',
        title: i18n._('{count, plural, one {# saved change was sent} other {# saved changes were sent}}', {
          count,
        }),
      }
    : {
        tone: 'pending',
        title: i18n._('{count, plural, one {# request awaits you} other {# requests await you}}', { count }),
      };
}

function useLocalChannel(): NotificationChannel {
  const { outbox } = useAccount();
  const [channel] = useState(localChannel);
  useEffect(() => notifyOfSyncResults(outbox, channel), [outbox, channel]);

  // Undefined until the first pulse, whose count is not a rise.
  const count = usePhoneState(({ sync }) => sync.counts.approvals);
  const earlier = useRef(count);
  useEffect(() => {
    if (count && count > (earlier.current ?? count)) channel.notify({ type: 'approvals', count });
    earlier.current = count;
  }, [count, channel]);
  return channel;
}

/** Taps pass through it, and all that it says stays on the Dashboard. */
export function InAppNotice(): ReactElement | null {
  const channel = useLocalChannel();
  const { top } = useSafeAreaInsets();
  const [event, setEvent] = useState<NotificationEvent | null>(null);
  useEffect(() => channel.subscribe(setEvent), [channel]);
  useEffect(() => {
    if (!event) return undefined;
    AccessibilityInfo.announceForAccessibility(noticeOf(event).title);
    const timer = setTimeout(() => setEvent(null), SHOWN_MS[event.type]);
    return () => clearTimeout(timer);
  }, [event]);
  return (
    event && (
      <View style={[styles.floating, { top: top + space.gutter }]}>
        <Notice {...noticeOf(event)} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    start: space.gutter,
    end: space.gutter,
    borderRadius: radii.card,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
});
