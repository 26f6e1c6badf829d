import { i18n } from '@lingui/core';
import type { Site } from '@workforce/core/organisation';
import type { ReactNode } from 'react';
import { coordinates, number, text, toggle } from '../../form/inputs';
import { coordinatesText, parseCoordinates } from '../../form/parse';
import { ResourcePage } from '../../form/resource-page';
import { formatNumber } from '../../locales/format';
import { activeTag } from '../labels';

export function SitesPage(): ReactNode {
  return (
    <ResourcePage
      kind="sites"
      title={i18n._('Sites')}
      about={i18n._('The places where people clock in. Each is a circle around a point.')}
      addLabel={i18n._('Add site')}
      empty={i18n._('No sites yet.')}
      nameOf={(site: Site) => site.name}
      columns={[
        [i18n._('Name'), (site) => site.name],
        [i18n._('Coordinates'), coordinatesText],
        [i18n._('Radius, in metres'), (site) => formatNumber(site.radiusM)],
        [i18n._('Status'), (site) => activeTag(site.active)],
      ]}
      valuesOf={(site) => ({
        name: '',
        radiusM: 100,
        active: true,
        ...site,
        place: site ? coordinatesText(site) : '',
      })}
      fields={() => [
        { name: 'name', label: i18n._('Name'), input: text() },
        {
          name: 'place',
          label: i18n._('Coordinates'),
          hint: i18n._('Paste the pair from any map.'),
          input: coordinates,
        },
        { name: 'radiusM', label: i18n._('Radius, in metres'), input: number(1, 100_000) },
        {
          name: 'active',
          label: i18n._('Active'),
          hint: i18n._('When this is off, old punches keep the name and no new ones are taken.'),
          input: toggle,
        },
      ]}
      bodyOf={({ place, ...site }) => ({ ...site, ...parseCoordinates(place) })}
    />
  );
}
