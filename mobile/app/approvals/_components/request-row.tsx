import type { ReactElement } from 'react';
import { queuedLook } from '@/components/attendance/looks';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import { useConfig } from '@/hooks/auth/use-account';
import { isolate } from '@/utils/format';
import type { OwnRequest } from '../use-own-requests';
import { describeRequest, KIND_ICONS, statusLook, waitingText } from '../wording';

interface Props {
  request: OwnRequest;
  onPress?: () => void;
}

/** The one row for every kind of request. */
export function RequestRow({ request, onPress }: Props): ReactElement {
  const { org, user } = useConfig();
  const isOwn = request.userId === user.id;
  const { label, tone } = statusLook(request.status);
  const waiting = isOwn && onPress && request.status === 'pending' && waitingText(request);
  return (
    <Row
      {...describeRequest(request, org.timezone)}
      icon={KIND_ICONS[request.kind]}
      overline={isOwn ? undefined : isolate(request.userName)}
      pill={isOwn ? { label, tone } : null}
      tags={request.queued ? [queuedLook()] : []}
      onPress={onPress}
    >
      {waiting && <Caption>{waiting}</Caption>}
    </Row>
  );
}
