import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useNavigator } from '@/hooks/use-routes';
import { usePhoneState } from '@/store';
import { formatNumber } from '@/utils/format';

/** Shown only while something waits or the phone is offline. */
export function QueueButton(): ReactElement | null {
  const navigator = useNavigator();
  const count = usePhoneState(({ sync }) => sync.items.filter(({ state }) => state === 'queued').length);
  const connected = usePhoneState(({ sync }) => sync.connected);
  if (count === 0 && connected) return null;
  return (
    <Button
      compact
      variant="onDark"
      icon={connected ? 'cloud-upload-outline' : 'cloud-offline-outline'}
      label={count > 0 ? i18n._('{count} queued', { count: formatNumber(count) }) : i18n._('Offline')}
      onPress={() => navigator.navigate('queue')}
    />
  );
}
