import type { Routes } from '../screens';

export const dealsRoutes: Routes = {};

/** Mounted once, for as long as the app runs. */
export function DealsListeners() {
  return null;
}
