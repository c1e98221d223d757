import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { serverUrl } from '../platform/server-url';
import { routes } from './all-routes';
import { tabNames } from './screens';

const pathsOf = (isTab: boolean) =>
  Object.fromEntries(
    Object.entries(routes)
      .filter(([name]) => tabNames.includes(name) === isTab)
      .map(([name, { path }]) => [name, path]),
  );

const config = {
  // A screen opened by a link still has Browse behind it.
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: pathsOf(true) }, ...pathsOf(false) },
} as LinkingOptions<ParamListBase>['config'];

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['swapshelf://', serverUrl],
  config,
};
