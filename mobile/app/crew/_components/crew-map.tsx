import { i18n } from '@lingui/core';
import { MAX_ACCURACY_M, nearestSite } from '@workforce/core/geofence';
import type { ReactElement } from 'react';
import { type MapMarker, MarkerMap } from '@/components/map/marker-map';
import { EmptyState } from '@/components/ui/states';
import { Caption } from '@/components/ui/text';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { useNavigator } from '@/hooks/use-routes';
import { formatNumber, formatTimeOn } from '@/utils/format';
import type { Member } from '../use-crew';

/** More labels than this only hide each other. */
const MAX_MARKERS = 40;

/** Where those who are clocked in were last seen. */
export function CrewMap({ members }: { members: readonly Member[] }): ReactElement {
  const { org, sites } = useConfig();
  const today = useToday();
  const navigator = useNavigator();
  const active = members.filter(({ status }) => status === 'in');
  const markers = active
    .flatMap(({ id, name, location, lastLocationAt }): MapMarker[] => {
      if (!location || !lastLocationAt) return [];
      const time = formatTimeOn(today, lastLocationAt, org.timezone);
      // The fix's accuracy is not kept, so it gets the benefit of the worst that is accepted.
      const isOutside = nearestSite({ ...location, accuracyM: MAX_ACCURACY_M }, sites)?.inside === false;
      const statusLabel = isOutside
        ? i18n._('Off site {time}', { time })
        : i18n._('Located {time}', { time });
      return [{ id, label: name, statusLabel, tone: isOutside ? 'warning' : 'good', ...location }];
    })
    .slice(0, MAX_MARKERS);
  if (active.length === 0) {
    return (
      <EmptyState
        icon="map-outline"
        title={i18n._('Nobody is clocked in')}
        detail={i18n._('People show on the map only while they are clocked in.')}
      />
    );
  }
  function open(id: string): void {
    const member = active.find((each) => each.id === id);
    if (member) navigator.navigate('personAttendance', { person: { id, name: member.name } });
  }
  return (
    <>
      <MarkerMap markers={markers} onPress={open} />
      <Caption centred>
        {i18n._('On the map: {shown} of {total} clocked in', {
          shown: formatNumber(markers.length),
          total: formatNumber(active.length),
        })}
      </Caption>
    </>
  );
}
