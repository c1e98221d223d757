import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { serverUrl } from '../platform/server-url';
import { routes } from './all-routes';
import { navigationRef } from './go';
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

/** Opens an address within the site, such as the one in a notification. */
export function openPath(path: string) {
  const state = getStateFromPath(path, config);
  const action = state && getActionFromState(state, config);
  if (action) navigationRef.dispatch(action);
}
