import type { Routes } from '../screens';

export const swapsRoutes: Routes = {};

/** Mounted once, for as long as the app runs. */
export function SwapsListeners() {
  return null;
}
