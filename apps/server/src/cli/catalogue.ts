import type { SiteCommand } from './site-command.ts';

export const catalogueCommands: SiteCommand[] = [];
