import { listAlerts } from '@swapshelf/contracts/wishlist';
import type { Platform } from '../../platform/platform.ts';
import type { AlertLogService } from './alert-log.service.ts';

export function alertsRoutes({ api }: Platform, alertLog: AlertLogService) {
  api.route(listAlerts, ({ viewer, query }) => alertLog.list(viewer.id, query.cursor));
}
