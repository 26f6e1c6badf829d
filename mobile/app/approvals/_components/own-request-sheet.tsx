import { i18n } from '@lingui/core';
import { canCancel } from '@workforce/core/requests';
import { type ReactElement, useState } from 'react';
import { useAction } from '@/components/form/submit';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ConfirmSheet, Sheet } from '@/components/ui/sheet';
import { newId } from '@/device/ids';
import { useEnqueue } from '@/hooks/api/writes';
import { useToday } from '@/hooks/auth/use-account';
import type { OwnRequest } from '../use-own-requests';
import { cancelWrite } from '../writes';
import { RequestDetail } from './request-detail';

interface Props {
  request: OwnRequest;
  onClose: () => void;
}

export function OwnRequestSheet({ request, onClose }: Props): ReactElement {
  const today = useToday();
  const enqueue = useEnqueue();
  const [confirming, setConfirming] = useState(false);
  const cancel = useAction(() => {
    setConfirming(false);
    return enqueue(cancelWrite, { payload: { id: newId() }, local: request });
  });
  return (
    <Sheet title={i18n._('Your request')} onClose={onClose}>
      <RequestDetail request={request} />
      {cancel.problem && <Notice tone="bad" title={cancel.problem} />}
      {canCancel(request, today) && (
        <Button
          variant="danger"
          label={i18n._('Cancel request')}
          busy={cancel.busy}
          onPress={() => setConfirming(true)}
        />
      )}
      {confirming && (
        <ConfirmSheet
          title={i18n._('Cancel this request?')}
          detail={i18n._('To ask again, you will need a new request.')}
          confirmLabel={i18n._('Yes, cancel it')}
          onConfirm={cancel.run}
          onClose={() => setConfirming(false)}
        />
      )}
    </Sheet>
  );
}
