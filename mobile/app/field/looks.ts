import { i18n } from '@lingui/core';
import type { Visit, VisitStatus } from '@workforce/core/visits';
import type { MapMarker } from '@/components/map/marker-map';
import type { PillProps } from '@/components/ui/pill';

const LOOKS: Record<VisitStatus, () => Required<PillProps>> = {
  pending: () => ({ label: i18n._('Pending'), tone: 'neutral', icon: 'location-outline' }),
  in_progress: () => ({ label: i18n._('In progress'), tone: 'pending', icon: 'construct-outline' }),
  done: () => ({ label: i18n._('Done'), tone: 'good', icon: 'checkmark' }),
  skipped: () => ({ label: i18n._('Skipped'), tone: 'warning', icon: 'remove-circle-outline' }),
};

export const statusLook = (status: VisitStatus): Required<PillProps> => LOOKS[status]();

export function markerOf({ id, lat, lng, customer, status }: Visit): MapMarker {
  const { label, tone } = statusLook(status);
  return { id, lat, lng, label: customer, statusLabel: label, tone };
}
