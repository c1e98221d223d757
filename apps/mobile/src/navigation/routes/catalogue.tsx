import type { Routes } from '../screens';

export const catalogueRoutes: Routes = {};

/** Mounted once, for as long as the app runs. */
export function CatalogueListeners() {
  return null;
}
