import { assetRoutes } from '../../features/assets/routes';
import { backupRoutes } from '../../features/backup/routes';
import { billRoutes } from '../../features/bills/routes';
import { companyRoutes } from '../../features/company/routes';
import { coverageRoutes } from '../../features/coverage/routes';
import { dashboardRoutes } from '../../features/dashboard/routes';
import { goalRoutes } from '../../features/goals/routes';
import { gymRoutes } from '../../features/gym/routes';
import { habitRoutes } from '../../features/habits/routes';
import { learnRoutes } from '../../features/learn/routes';
import { legalRoutes } from '../../features/legal/routes';
import { marketRoutes } from '../../features/markets/routes';
import { portfolioRoutes } from '../../features/portfolio/routes';
import { projectionRoutes } from '../../features/projection/routes';
import { quoteRoutes } from '../../features/quotes/routes';
import { reminderRoutes } from '../../features/reminders/routes';
import { researchRoutes } from '../../features/research/routes';
import { searchRoutes } from '../../features/search/routes';
import { settingsRoutes } from '../../features/settings/routes';
import { taskRoutes } from '../../features/tasks/routes';
import { timetableRoutes } from '../../features/timetable/routes';

/**
 * Every screen, as `{ name, type, path?, getComponent }`. `type` is `section` (under the tab bar),
 * `detail` (pushed) or `form` (modal). `getComponent` defers loading until the screen opens.
 */
export const ROUTES = [
  ...dashboardRoutes,
  ...billRoutes,
  ...assetRoutes,
  ...goalRoutes,
  ...projectionRoutes,
  ...quoteRoutes,
  ...portfolioRoutes,
  ...researchRoutes,
  ...coverageRoutes,
  ...marketRoutes,
  ...learnRoutes,
  ...companyRoutes,
  ...taskRoutes,
  ...habitRoutes,
  ...reminderRoutes,
  ...gymRoutes,
  ...timetableRoutes,
  ...searchRoutes,
  ...backupRoutes,
  ...settingsRoutes,
  ...legalRoutes,
];
