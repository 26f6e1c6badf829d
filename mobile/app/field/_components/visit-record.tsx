import { i18n } from '@lingui/core';
import type { Visit } from '@workforce/core/visits';
import type { ReactElement } from 'react';
import { Thumbnails } from '@/components/photo/thumbnails';
import { Card } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Heading, Text } from '@/components/ui/text';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDistance, formatTimeOn, isolate, joinFacts } from '@/utils/format';

function Written({ title, text }: { title: string; text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <Card gap="xs">
      <Heading>{title}</Heading>
      <Text>{isolate(text)}</Text>
    </Card>
  );
}

/** What the engineer has recorded so far. */
export function VisitRecord({ visit }: { visit: Visit }): ReactElement {
  const { timezone } = useConfig().org;
  const { date, checkInAt, checkInPlace, checkOutAt, photoIds, checkInPhotoCount } = visit;
  const distance =
    checkInPlace &&
    i18n._('{distance} from the customer', { distance: formatDistance(checkInPlace.distanceM) });
  return (
    <>
      {checkInAt && (
        <Card>
          <Row
            icon="enter-outline"
            title={i18n._('Checked in')}
            detail={joinFacts(formatTimeOn(date, checkInAt, timezone), distance)}
          />
          <Thumbnails ids={photoIds.slice(0, checkInPhotoCount)} label={i18n._('Check-in photo')} />
        </Card>
      )}
      <Written title={i18n._('Notes')} text={visit.notes} />
      {checkOutAt && (
        <Card>
          <Row
            icon="exit-outline"
            title={i18n._('Checked out')}
            detail={formatTimeOn(date, checkOutAt, timezone)}
          />
          <Thumbnails ids={photoIds.slice(checkInPhotoCount)} label={i18n._('Check-out photo')} />
        </Card>
      )}
      <Written
        title={visit.status === 'skipped' ? i18n._('Reason') : i18n._('Outcome')}
        text={visit.outcome}
      />
    </>
  );
}
