import { i18n } from '@lingui/core';
import { nearestSite, type Point, type SiteMatch } from '@workforce/core/geofence';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { CardRow } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import { colours, radii, tones } from '@/constants/theme';
import { useConfig } from '@/hooks/auth/use-account';
import { useLargeText } from '@/hooks/use-large-text';
import { formatDistance, isolate, joinFacts } from '@/utils/format';
import type { FixState } from '../use-live-fix';

const DIAL = 96;
const DOT = 14;

/** The site's area as a circle with north up, and the phone as a dot: inside it, or on its rim. */
function Dial({ from, match }: { from: Point; match: SiteMatch }): ReactElement {
  const { site, distanceM, inside } = match;
  const bearing = Math.atan2(
    (from.lng - site.lng) * Math.cos((site.lat * Math.PI) / 180),
    from.lat - site.lat,
  );
  const reach = (DIAL / 2) * (inside ? 0.45 + 0.35 * Math.min(1, distanceM / site.radiusM) : 1);
  const position = [{ translateX: reach * Math.sin(bearing) }, { translateY: -reach * Math.cos(bearing) }];
  return (
    <View aria-hidden style={styles.dial}>
      <Icon name="business" size={22} />
      <View
        style={[
          styles.dot,
          { transform: position, backgroundColor: inside ? colours.action : tones.bad.text },
        ]}
      />
    </View>
  );
}

export function SiteCard({ fix, roughAccuracyM }: FixState): ReactElement {
  const { org, sites } = useConfig();
  const hasRoom = !useLargeText();
  if (!fix) {
    const progress = roughAccuracyM
      ? i18n._('Accurate to {distance} so far. A punch needs 100 m.', {
          distance: formatDistance(roughAccuracyM),
        })
      : i18n._('This works with no signal, and takes up to 45 seconds.');
    const spinner = (
      <ActivityIndicator aria-hidden size="large" color={colours.hero} style={hasRoom && styles.dial} />
    );
    return <CardRow leading={spinner} title={i18n._('Looking for GPS')} detail={progress} />;
  }

  const accuracy = i18n._('accurate to {distance}', { distance: formatDistance(fix.accuracyM) });
  const match = nearestSite(fix, sites);
  if (!match)
    return (
      <CardRow
        icon="location-outline"
        title={i18n._('Your organisation has no sites yet')}
        detail={accuracy}
      />
    );
  return (
    <CardRow
      leading={hasRoom && <Dial from={fix} match={match} />}
      overline={i18n._('Nearest site')}
      title={isolate(match.site.name)}
      detail={joinFacts(i18n._('{distance} away', { distance: formatDistance(match.distanceM) }), accuracy)}
      tags={[
        match.inside
          ? { label: i18n._('Inside site area'), tone: 'good', icon: 'checkmark-circle' }
          : {
              label: i18n._('Outside site area'),
              tone: org.geofenceEnforced ? 'bad' : 'warning',
              icon: 'alert-circle',
            },
      ]}
    >
      {!match.inside && (
        <Caption>
          {org.geofenceEnforced
            ? i18n._('Move closer to punch.')
            : i18n._('A punch here is saved and flagged.')}
        </Caption>
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: DIAL,
    height: DIAL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: tones.pending.border,
    backgroundColor: colours.tint,
  },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colours.card,
  },
});
