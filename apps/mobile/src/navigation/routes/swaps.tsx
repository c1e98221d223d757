import type { Routes } from '../screens';

declare module '../screens' {
  interface Screens {
    Swaps: undefined;
    SwapProposal: { id: string };
    Shelf: undefined;
    ShelfImport: undefined;
    Game: { id: string; platform?: string };
    Barcodes: undefined;
  }
}

export const swapsRoutes: Routes = {
  Swaps: {
    path: 'swaps',
    access: 'member',
    load: async () => (await import('../../features/swaps/SwapsScreen')).SwapsScreen,
  },
  SwapProposal: {
    path: 'swaps/:id',
    access: 'member',
    load: async () => (await import('../../features/swaps/SwapProposalScreen')).SwapProposalScreen,
  },
  Shelf: {
    path: 'shelf',
    access: 'member',
    load: async () => (await import('../../features/shelf/ShelfScreen')).ShelfScreen,
  },
  ShelfImport: {
    path: 'shelf/import',
    access: 'member',
    load: async () => (await import('../../features/shelf/ShelfImportScreen')).ShelfImportScreen,
  },
  Game: {
    path: 'games/:id',
    load: async () => (await import('../../features/game/GameScreen')).GameScreen,
  },
  Barcodes: {
    path: 'moderation/barcodes',
    access: 'moderator',
    load: async () => (await import('../../features/barcodes/BarcodesScreen')).BarcodesScreen,
  },
};

/** Mounted once, for as long as the app runs. */
export function SwapsListeners() {
  return null;
}
