import { catalogueCommands } from './catalogue.ts';
import { moderatorCommands } from './moderator.ts';
import { placesCommands } from './places.ts';
import { reindexCommands } from './reindex.ts';
import type { SiteCommand } from './site-command.ts';

export const siteCommands: SiteCommand[] = [
  ...catalogueCommands,
  ...placesCommands,
  ...moderatorCommands,
  ...reindexCommands,
];
