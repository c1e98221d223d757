import type { Routes } from '../screens';

export const accountsRoutes: Routes = {};

/** Mounted once, for as long as the app runs. */
export function AccountsListeners() {
  return null;
}
