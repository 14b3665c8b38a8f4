export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger' | 'accent';

/** Each status has its ground, its edge, and text that keeps a contrast of 4.5 on that ground and on a card. */
export const lightPalette = {
  primary: '#0B5FFF',
  onPrimary: '#FFFFFF',
  headline: '#052B52',
  onHeadline: '#FFFFFF',
  onHeadlineMuted: '#C3D4EA',
  headlineWash: '#23456A',
  headlineAccent: '#6EE7B7',
  ground: '#F8FAFC',
  card: '#FFFFFF',
  sunken: '#F2F4F7',
  ink: '#101828',
  muted: '#5B6578',
  hairline: '#E4E7EC',
  outline: '#8792A5',
  pressed: 'rgba(16, 24, 40, 0.10)',
  scrim: 'rgba(5, 16, 34, 0.55)',
  softShadow: '0 1px 3px rgba(16, 24, 40, 0.06)',
  liftedShadow: '0 8px 24px rgba(16, 24, 40, 0.18)',
  neutral: { tint: '#F2F4F7', border: '#D0D5DD', text: '#344054' },
  info: { tint: '#EBF4FF', border: '#B9D7FE', text: '#0A4FD1' },
  success: { tint: '#ECFDF5', border: '#A7F3D0', text: '#066B4C' },
  warning: { tint: '#FFFBEB', border: '#FDE68A', text: '#92400E' },
  danger: { tint: '#FEF2F2', border: '#FECACA', text: '#B42318' },
  accent: { tint: '#F5F3FF', border: '#DDD6FE', text: '#6429CD' },
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  primary: '#7FB0FF',
  onPrimary: '#06162E',
  headline: '#0C3A6B',
  onHeadline: '#FFFFFF',
  onHeadlineMuted: '#C3D4EA',
  headlineWash: '#27507C',
  headlineAccent: '#6EE7B7',
  ground: '#0B1220',
  card: '#151E2E',
  sunken: '#1C2739',
  ink: '#F2F4F7',
  muted: '#A3AEC2',
  hairline: '#2A364B',
  outline: '#66748C',
  pressed: 'rgba(242, 244, 247, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  softShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  liftedShadow: '0 8px 24px rgba(0, 0, 0, 0.55)',
  neutral: { tint: '#1F2A3D', border: '#3A4860', text: '#D0D5DD' },
  info: { tint: '#12274A', border: '#244A85', text: '#9CC2FF' },
  success: { tint: '#0E2C25', border: '#1B5645', text: '#6EE7B7' },
  warning: { tint: '#2E2410', border: '#614A17', text: '#FCD77F' },
  danger: { tint: '#35171B', border: '#6E2B30', text: '#FDA8A3' },
  accent: { tint: '#241C46', border: '#463884', text: '#C9BBFD' },
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Gap = keyof typeof space;

export const corner = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 } as const;

/** The least height and width of anything that can be pressed. */
export const TOUCH_SIZE = 44;
/** From this window width the tabs become a side rail and long lists become tables. */
export const WIDE_FROM = 900;
/** Under this width a dialog is a sheet, and figures share a line more tightly. */
export const PHONE_BELOW = 600;
/** From this font scale text counts as large. What is pinned to the window grows no further, to leave room to scroll. */
export const LARGE_TEXT_FROM = 1.4;
export const pageWidth = { form: 680, page: 1120 } as const;

export const typeface = { regular: 'Inter-Regular', medium: 'Inter-SemiBold', heavy: 'Inter-Bold' } as const;

export const textScale = {
  display: { fontFamily: typeface.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: typeface.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: typeface.heavy, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: typeface.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: typeface.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: typeface.medium, fontSize: 14, lineHeight: 20 },
  cell: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: typeface.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: typeface.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: typeface.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;
export type TextVariant = keyof typeof textScale;
