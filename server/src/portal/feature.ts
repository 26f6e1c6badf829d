import { fileURLToPath } from 'node:url';
import type { Feature } from '../feature';
import { servePortal } from './pages';
import { setupProgressRoute } from './setup-progress';
import { timesheetRoutes } from './timesheets';

/** Beside the built command. */
const PORTAL_FOLDER = fileURLToPath(new URL('portal', import.meta.url));

export const portalFeature: Feature = {
  routes(api) {
    servePortal(api.app, PORTAL_FOLDER);
    setupProgressRoute(api);
    timesheetRoutes(api);
  },
};
