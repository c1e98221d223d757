import { Appearance, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';

const light = {
  sign: '#10249A',
  signRaised: '#2A3FB8',
  onSign: '#FFFFFF',
  onSignMuted: '#C9D3FF',
  ticket: '#FFD21F',
  ticketEdge: '#C79A00',
  onTicket: '#0A1247',
  background: '#EEF1FA',
  surface: '#FFFFFF',
  sunken: '#DFE4F5',
  line: '#D0D7EE',
  outline: '#737EAE',
  text: '#0A1247',
  muted: '#4B5582',
  accent: '#1732C8',
  accentSoft: '#DDE4FF',
  onAccent: '#FFFFFF',
  danger: '#B4162B',
  dangerSoft: '#FDE5E7',
  success: '#0B6B3C',
  successSoft: '#D9F4E4',
  warning: '#6B4E00',
  warningSoft: '#FFF1B8',
  shelf: '#10249A',
  shelfTop: '#8E9FE8',
  night: '#040824',
  scrim: 'rgba(4, 8, 36, 0.66)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  sign: '#0F1C6B',
  signRaised: '#24349A',
  background: '#070C2B',
  surface: '#121A48',
  sunken: '#1C265E',
  line: '#29336F',
  outline: '#7480BD',
  text: '#F3F5FF',
  muted: '#AAB4E2',
  accent: '#A5B8FF',
  accentSoft: '#212F7E',
  onAccent: '#0A1247',
  danger: '#FF9AA2',
  dangerSoft: '#4A1526',
  success: '#6FE0A3',
  successSoft: '#0C3B2C',
  warning: '#FFE27A',
  warningSoft: '#3D3210',
  shelf: '#2A3FB8',
  shelfTop: '#18226A',
};

export const palettes = { light, dark };
type Scheme = keyof typeof palettes;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 4, lg: 10, round: 999 };
export const MIN_TARGET = 44;
export const SIGN_FONT = 'BarlowCondensed-BoldItalic';
/** A browser would show a serif while the font loads. */
export const signFamily = Platform.OS === 'web' ? `${SIGN_FONT}, sans-serif` : SIGN_FONT;
export const columnWidth = { narrow: 720, wide: 1240 };

const WIDE_FROM = 1000;
const CRAMPED_BELOW = 260;

const schemeOf = (name: unknown) => (name === 'dark' ? 'dark' : 'light');

/**
 * Asks the device once and then only listens. Chromium drops the change event if the new value
 * has been read before it, which would leave half a screen in the old colours.
 */
export const useScheme = create<Scheme>((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set(schemeOf(colorScheme)));
  return schemeOf(Appearance.getColorScheme());
});
export const useColors = () => palettes[useScheme()];
export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

/** True where large text or a zoomed page leaves no room for things side by side. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < CRAMPED_BELOW;
}

/** Declares styles that depend on the colours, and returns the hook that picks light or dark. */
export function makeStyles<const Styles extends Parameters<typeof StyleSheet.create>[0]>(
  describe: (colors: Colors) => Styles,
) {
  const sheets: Partial<Record<Scheme, Readonly<Styles>>> = {};
  const sheetFor = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create(describe(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'ticket';

export const tones: Record<Tone, { ground: ColorName; ink: ColorName }> = {
  neutral: { ground: 'sunken', ink: 'text' },
  accent: { ground: 'accentSoft', ink: 'accent' },
  success: { ground: 'successSoft', ink: 'success' },
  warning: { ground: 'warningSoft', ink: 'warning' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
  ticket: { ground: 'ticket', ink: 'onTicket' },
};
