import type { SiteCommand } from './site-command.ts';

export const reindexCommands: SiteCommand[] = [];
