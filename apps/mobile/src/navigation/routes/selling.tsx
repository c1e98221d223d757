import type { Routes } from '../screens';

export const sellingRoutes: Routes = {};

/** Mounted once, for as long as the app runs. */
export function SellingListeners() {
  return null;
}
