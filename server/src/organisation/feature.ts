import type { AppConfig } from '@workforce/core/organisation';
import type { Feature } from '../feature';
import { settingsRoutes } from './settings';
import { shiftRoutes } from './shifts';
import { siteRoutes } from './sites';
import { migrations } from './tables';

export const organisationFeature: Feature = {
  migrations,
  routes(api) {
    api.read(
      '/config',
      { summary: 'Read what the app needs in order to work offline' },
      async ({ actor, setup: { org, sites, shifts } }): Promise<AppConfig> => ({
        org,
        user: actor,
        sites,
        shifts,
      }),
    );
    settingsRoutes(api);
    siteRoutes(api);
    shiftRoutes(api);
  },
};
