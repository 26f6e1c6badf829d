import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { EntryCard } from '@/app/entry/_components/entry-card';
import { Button } from '@/components/ui/button';
import { reloadApp } from '@/device/direction';
import { storageAdvice } from '@/device/storage-advice';

export function StartFailure({ cause }: { cause: 'newer_data' | 'storage' }): ReactElement {
  const newerAdvice = i18n._('They were saved by a newer version. Update the app, and do not uninstall it.');
  return (
    <EntryCard
      title={i18n._('Your records could not be opened')}
      detail={cause === 'newer_data' ? newerAdvice : storageAdvice()}
    >
      <Button label={i18n._('Try again')} onPress={() => void reloadApp()} />
    </EntryCard>
  );
}
