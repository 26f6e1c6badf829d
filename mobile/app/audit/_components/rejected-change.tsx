import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useConfig } from '@/hooks/auth/use-account';
import type { Slots } from '@/hooks/use-features';
import { useNavigator } from '@/hooks/use-routes';
import { changeIn } from '../punch-writes';

/** Leads from a refused change to the trail, which shows what the other person did. */
export function RejectedChange({ item }: Slots['rejectedItem']): ReactElement | null {
  const navigator = useNavigator();
  const userId = changeIn(item, useConfig().user.id)?.after.userId;
  if (!userId || item.state !== 'rejected' || item.answer.code !== 'stale_version') return null;
  return (
    <Button
      compact
      variant="light"
      label={i18n._('See what changed')}
      onPress={() => navigator.navigate('audit', { filter: { userId } })}
    />
  );
}
