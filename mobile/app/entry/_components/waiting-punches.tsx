import { i18n } from '@lingui/core';
import type { AppConfig } from '@workforce/core/organisation';
import { type ReactElement, useEffect, useState } from 'react';
import { ItemRow } from '@/app/queue/_components/item-row';
import { ActionButton, useAction } from '@/components/form/submit';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { unlockProblem } from '@/hooks/auth/unlock-gate';
import { useController } from '@/hooks/auth/use-account';
import { accountKey } from '@/offline/account';
import { Outbox, type OutboxItem } from '@/offline/outbox';
import { isolate } from '@/utils/format';

/** What the last user left unsent. Someone who can no longer sign in can still show it to a supervisor. */
export function WaitingPunches({
  server,
  config,
}: {
  server: string;
  config: AppConfig;
}): ReactElement | null {
  const { database } = useController().phone;
  const [waiting, setWaiting] = useState<OutboxItem[]>([]);
  const [shown, setShown] = useState(false);
  const show = useAction(async () => (await unlockProblem(i18n._('Show waiting punches'))) ?? setShown(true));

  useEffect(() => {
    void Outbox.open(database, accountKey(server, config.user.id)).then(({ items }) =>
      setWaiting(items.filter(({ state }) => state === 'queued')),
    );
  }, [database, server, config.user.id]);

  if (waiting.length === 0) return null;
  const name = isolate(config.user.name);
  return (
    <Notice
      tone="pending"
      title={i18n._(
        '{count, plural, one {# record is waiting to be sent} other {# records are waiting to be sent}}',
        { count: waiting.length },
      )}
      detail={i18n._('They are safe on this phone, and go when {name} signs in again.', { name })}
    >
      <ActionButton compact variant="light" action={show} label={i18n._('Show waiting punches')} />
      {shown && (
        <Sheet title={name} onClose={() => setShown(false)}>
          {waiting.map((item) => (
            <ItemRow key={item.id} item={item} />
          ))}
        </Sheet>
      )}
    </Notice>
  );
}
