import { billRoutes } from '../../features/bills/routes';
import { dashboardRoutes } from '../../features/dashboard/routes';
import { legalRoutes } from '../../features/legal/routes';
import { settingsRoutes } from '../../features/settings/routes';

/**
 * Every screen, as `{ name, type, path?, getComponent }`. `type` is `section` (under the tab bar),
 * `detail` (pushed) or `form` (modal). `getComponent` defers loading until the screen opens.
 */
export const ROUTES = [...dashboardRoutes, ...billRoutes, ...settingsRoutes, ...legalRoutes];
