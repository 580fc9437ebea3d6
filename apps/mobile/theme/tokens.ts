import type { TextStyle, ViewStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, md: 12, card: 16, bubble: 20, sheet: 28, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 52,
  buttonSmall: 36,
  row: 56,
  tile: 36,
  badge: 20,
  avatar: 40,
  avatarWithRing: 56,
  avatarLarge: 64,
  avatarHuge: 96,
  iconSmall: 16,
  icon: 22,
  iconLarge: 36,
  textArea: 112,
  hero: 320,
  border: 1,
  ring: 2,
};

export const opacities = { pressed: 0.6, disabled: 0.4 };

export const typography = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  secondary: { fontSize: 15, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  metric: {
    fontSize: 30,
    lineHeight: 36,
    fontWeight: '700',
    letterSpacing: -0.5,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export const shadows = {
  card: { boxShadow: '0 1px 6px rgba(0, 0, 0, 0.04)' },
  floating: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.14)' },
  success: { boxShadow: '0 4px 14px rgba(48, 209, 88, 0.25)' },
  sheet: { boxShadow: '0 4px 24px rgba(0, 0, 0, 0.18)' },
} satisfies Record<string, ViewStyle>;

const lightPalette = {
  colors: {
    background: '#f2f2f7',
    card: '#ffffff',
    fill: '#ededf1',
    /** Stands out on `background` too. Only `text` and `placeholder` are legible on it. */
    controlFill: '#e5e5ea',
    text: '#000000',
    secondaryText: '#6a6a70',
    placeholder: '#636369',
    separator: '#dcdce1',
    accent: '#0066d6',
    success: '#1a7f3c',
    /** For rings and bars, never for text. */
    progress: '#28a84f',
    danger: '#d0261c',
    onAccent: '#ffffff',
    scrim: 'rgba(0, 0, 0, 0.4)',
    mediaBackground: '#000000',
    onMedia: '#ffffff',
    imageBackdrop: '#ffffff',
    ownBubble: '#0066d6',
    onOwnBubble: '#ffffff',
  },
  tones: {
    green: { background: '#dbf4e1', foreground: '#176b33' },
    blue: { background: '#d9e9fe', foreground: '#0a55b0' },
    teal: { background: '#d7f0f3', foreground: '#0c6470' },
    purple: { background: '#f1e2fb', foreground: '#7a2bb0' },
    amber: { background: '#ffedd1', foreground: '#8a4b00' },
    red: { background: '#fde1df', foreground: '#b81f16' },
    neutral: { background: '#e5e5ea', foreground: '#55555b' },
  },
};

const darkPalette: typeof lightPalette = {
  colors: {
    background: '#000000',
    card: '#1c1c1e',
    fill: '#2c2c2e',
    controlFill: '#323236',
    text: '#ffffff',
    secondaryText: '#a1a1a8',
    placeholder: '#a1a1a8',
    separator: '#3a3a3d',
    accent: '#4da3ff',
    success: '#30d158',
    progress: '#30d158',
    danger: '#ff6961',
    onAccent: '#000000',
    scrim: 'rgba(0, 0, 0, 0.6)',
    mediaBackground: '#000000',
    onMedia: '#ffffff',
    imageBackdrop: '#ffffff',
    ownBubble: '#0066d6',
    onOwnBubble: '#ffffff',
  },
  tones: {
    green: { background: '#1d3825', foreground: '#5fe082' },
    blue: { background: '#192f4a', foreground: '#7dbbff' },
    teal: { background: '#16363c', foreground: '#6fd6e4' },
    purple: { background: '#382444', foreground: '#d7a3f8' },
    amber: { background: '#40300f', foreground: '#ffc266' },
    red: { background: '#46211f', foreground: '#ff948e' },
    neutral: { background: '#323236', foreground: '#c7c7cc' },
  },
};

export const palettes = { light: lightPalette, dark: darkPalette };

export type ColorName = keyof typeof lightPalette.colors;
export type Tone = keyof typeof lightPalette.tones;
