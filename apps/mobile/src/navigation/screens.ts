import { createContext, type FunctionComponent } from 'react';

/** Every screen's parameters. Each file in `routes/` adds its own by augmenting this. */
export interface Screens {
  NotFound: undefined;
}

export type ScreenName = keyof Screens;

export interface ScreenProps<Name extends ScreenName> {
  params: Screens[Name];
}

export interface RouteDefinition<Props = never> {
  load: () => Promise<FunctionComponent<Props>>;
  /** The web address and deep link, such as `ads/:id`. Other parameters go in its query. */
  path: string;
  /** Anyone else is shown the sign-in screen in its place, and then the screen itself. */
  access?: 'member' | 'moderator';
  /** For a screen in the tab bar: how many things wait there. */
  useBadge?: () => number | undefined;
}

export type Routes = { [Name in ScreenName]?: RouteDefinition<ScreenProps<Name>> };

/** Lets a screen link to others without importing the list that imports it. */
export const KnownRoutes = createContext<Record<string, RouteDefinition>>({});

/** The screens that keep the tab bar. All others are pushed over it. */
export const tabNames = ['Browse', 'Wishlist', 'Offers', 'Account'];
