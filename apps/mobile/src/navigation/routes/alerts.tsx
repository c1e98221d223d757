import type { Routes } from '../screens';

export const alertsRoutes: Routes = {};

/** Mounted once, for as long as the app runs. */
export function AlertsListeners() {
  return null;
}
