// CommonJS, because the Tailwind and Expo configs load this file without a transform.

const SHARED_COLORS = {
  accent: '#FFB647',
  'on-accent': '#191E38',
  'on-hero': '#F7F4EE',
  'on-hero-muted': '#C5C9DC',
  'hero-control': '#FFFFFF24',
  'map-area': '#FFB64747',
  viewer: '#0B0D19',
  // A QR code must be dark on light in both themes.
  'qr-background': '#FFFFFF',
  'qr-foreground': '#000000',
};

const COLORS = {
  light: {
    ...SHARED_COLORS,
    background: '#F7F4EE',
    surface: '#FFFFFF',
    'surface-muted': '#ECE8DF',
    'surface-floating': '#FFFFFF',
    text: '#191E38',
    'text-muted': '#5B5F72',
    'input-outline': '#85889A',
    'accent-container': '#FFEBC8',
    'on-accent-container': '#855200',
    inverse: '#191E38',
    'on-inverse': '#F7F4EE',
    hero: '#191E38',
    success: '#1B6538',
    'success-container': '#E2F2E6',
    danger: '#AE2418',
    'danger-container': '#FDE6E2',
    scrim: '#191E3880',
  },
  dark: {
    ...SHARED_COLORS,
    background: '#0F1222',
    surface: '#1B2038',
    'surface-muted': '#282E4B',
    'surface-floating': '#282E4B',
    text: '#F4F1EA',
    'text-muted': '#ABB0C6',
    'input-outline': '#747B9C',
    'accent-container': '#3A2E1C',
    'on-accent-container': '#FFC873',
    inverse: '#F4F1EA',
    'on-inverse': '#191E38',
    hero: '#2B3260',
    success: '#8FDCA8',
    'success-container': '#16332A',
    danger: '#FFA598',
    'danger-container': '#42202A',
    scrim: '#000000B3',
  },
};

const COVER_COLORS = {
  meeting: { tint: '#DDE1FA', icon: '#2F3A8F' },
  service: { tint: '#D5EEE0', icon: '#17603F' },
  social: { tint: '#FBDDE4', icon: '#962A4E' },
  fundraiser: { tint: '#FFE6B8', icon: '#7A4A00' },
  other: { tint: '#D6ECF3', icon: '#155A70' },
};

// Android does not select a custom font by fontWeight.
const FONT_FAMILIES = {
  light: 'Manrope_300Light',
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
};

const TEXT_STYLES = {
  display: { fontSize: 30, lineHeight: 35, fontFamily: FONT_FAMILIES.bold, letterSpacing: -1 },
  title: { fontSize: 21, lineHeight: 26, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.5 },
  headline: {
    fontSize: 16,
    lineHeight: 21,
    fontFamily: FONT_FAMILIES.semibold,
    letterSpacing: -0.3,
  },
  body: { fontSize: 15, lineHeight: 21, fontFamily: FONT_FAMILIES.medium },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.medium },
  label: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.bold },
  tab: { fontSize: 11, lineHeight: 15, fontFamily: FONT_FAMILIES.semibold, letterSpacing: -0.2 },
  initials: { fontSize: 15, lineHeight: 20, fontFamily: FONT_FAMILIES.bold },
  day: { fontSize: 15, lineHeight: 19, fontFamily: FONT_FAMILIES.semibold },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: FONT_FAMILIES.bold,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
};

// Large styles grow less with the system's text size, as in the platforms' own type scales, and so
// do styles that must fit a fixed shape.
const MAX_FONT_SCALES = { display: 1.5, title: 1.8, tab: 1.2, initials: 1, day: 1.4 };

const RADII = { field: 14, thumbnail: 16, card: 22, hero: 26 };

const FLOATING_SHADOW = { boxShadow: '0 4px 24px #0B0D1929' };

module.exports = {
  COLORS,
  COVER_COLORS,
  FLOATING_SHADOW,
  FONT_FAMILIES,
  MAX_FONT_SCALES,
  RADII,
  TEXT_STYLES,
};
