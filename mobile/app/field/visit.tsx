import { i18n } from '@lingui/core';
import { allowsStep, type Visit, type VisitStep } from '@workforce/core/visits';
import { type ReactElement, useState } from 'react';
import { queuedLook } from '@/components/attendance/looks';
import { Button } from '@/components/ui/button';
import { CardRow } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useParams } from '@/hooks/use-routes';
import { formatDate, formatNumber } from '@/utils/format';
import { PhotoStepSheet } from './_components/photo-step-sheet';
import { TextStepSheet } from './_components/text-step-sheet';
import { VisitRecord } from './_components/visit-record';
import { statusLook } from './looks';
import { useVisits } from './use-visits';

function Steps({ visit }: { visit: Visit }): ReactElement {
  const [open, setOpen] = useState<VisitStep | null>(null);
  const sheet = { visit, onClose: () => setOpen(null) };
  const buttons = [
    { step: 'check-in', icon: 'enter-outline', label: i18n._('Check in') },
    { step: 'check-out', icon: 'exit-outline', label: i18n._('Check out') },
    { step: 'notes', variant: 'secondary', label: visit.notes ? i18n._('Edit notes') : i18n._('Add notes') },
    { step: 'skip', variant: 'secondary', label: i18n._('Skip visit') },
  ] as const;
  return (
    <>
      {buttons.map(
        ({ step, ...button }) =>
          allowsStep(visit, step) && <Button key={step} {...button} onPress={() => setOpen(step)} />,
      )}
      {(open === 'check-in' || open === 'check-out') && <PhotoStepSheet {...sheet} step={open} />}
      {(open === 'notes' || open === 'skip') && <TextStepSheet {...sheet} step={open} />}
    </>
  );
}

export function VisitScreen(): ReactElement {
  const { id } = useParams<'visit'>();
  const { visits, queued, read } = useVisits();
  const visit = visits.get(id);
  if (!visit) {
    return (
      <Screen back title={i18n._('My Day')} read={read}>
        {read.state === 'ready' && (
          <EmptyState icon="map-outline" title={i18n._('This visit is no longer on your list')} />
        )}
      </Screen>
    );
  }
  const { icon, ...pill } = statusLook(visit.status);
  return (
    <Screen key={id} back title={i18n._('Visit {number}', { number: formatNumber(visit.order) })} read={read}>
      <CardRow
        icon={icon}
        tone={pill.tone}
        title={visit.customer}
        detail={formatDate(visit.date, 'full')}
        pill={pill}
        tags={queued.has(id) ? [queuedLook()] : []}
      />
      <VisitRecord visit={visit} />
      <Steps visit={visit} />
    </Screen>
  );
}
