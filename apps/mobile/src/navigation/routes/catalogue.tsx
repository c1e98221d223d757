import type { Routes } from '../screens';

declare module '../screens' {
  interface Screens {
    GamePicker: { q?: string; platform?: string; ask?: 'any' | 'game' } | undefined;
  }
}

export const catalogueRoutes: Routes = {
  GamePicker: {
    path: 'choose-game',
    load: async () =>
      (await import('../../features/game-picker/GamePickerScreen')).GamePickerScreen,
  },
};

/** Mounted once, for as long as the app runs. */
export function CatalogueListeners() {
  return null;
}
