import type { Routes } from '../screens';

declare module '../screens' {
  interface Screens {
    Browse: undefined;
    Ad: { id: string };
  }
}

export const browseRoutes: Routes = {
  Browse: {
    path: '',
    load: async () => (await import('../../features/browse/BrowseScreen')).BrowseScreen,
  },
  NotFound: {
    path: '*',
    load: async () => (await import('../../features/not-found/NotFoundScreen')).NotFoundScreen,
  },
};
