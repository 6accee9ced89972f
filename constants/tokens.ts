export type Tone = 'primary' | 'honey' | 'correct' | 'miss' | 'streak' | 'rank';

/** In each tone, `text` is readable on `soft` and on white, and white is readable on `text`. */
export const colors = {
  primary: { solid: '#2F5BFF', text: '#1E3FD1', edge: '#1E3FD1', soft: '#E8EEFF' },
  honey: { solid: '#FFC93C', text: '#7A5300', edge: '#D99A00', soft: '#FFF4D1' },
  correct: { solid: '#0FA968', text: '#087A4A', edge: '#055A36', soft: '#E3F7EE' },
  miss: { solid: '#D92D20', text: '#B42318', edge: '#912018', soft: '#FDECEC' },
  streak: { solid: '#FF7A1A', text: '#B34700', edge: '#C85400', soft: '#FFF1E6' },
  rank: { solid: '#6A3CF0', text: '#5A2FD6', edge: '#4521AD', soft: '#F0EBFF' },
  primaryTint: '#C5D3FF',
  honeyDeep: '#F5B70A',
  correctOnDark: '#3DDC97',

  page: '#F4F6FA',
  card: '#FFFFFF',
  track: '#E7EBF3',
  border: '#D5DBE7',
  controlOff: '#8590A6',
  darkCard: '#0B1220',
  darkTrack: '#26304A',
  highlight: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(11, 18, 32, 0.6)',
  transparent: 'transparent',

  text: '#0B1220',
  textMuted: '#4A5468',
  placeholder: '#626C81',
  textOnDark: '#FFFFFF',
  textOnDarkMuted: '#C3CBDD',
} as const;

export const radii = { chip: 10, control: 14, field: 18, card: 24, hero: 28, sheet: 30, full: 999 };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 };

export const layout = { touchTarget: 44, buttonHeight: 56, buttonEdge: 5, maxContentWidth: 640 };

export const durations = {
  fadeMs: 360,
  shakeMs: 290,
  countUpMs: 700,
  confettiMs: 2400,
  doubleTapMs: 350,
};

export const fonts = {
  heading: 'BricolageGrotesque_800ExtraBold',
  body: 'Manrope_700Bold',
  bodyStrong: 'Manrope_800ExtraBold',
  spelling: 'Andika_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 32, lineHeight: 37, letterSpacing: -0.6 },
  title: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 33, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.heading, fontSize: 24, lineHeight: 29, letterSpacing: -0.4 },
  subheading: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  button: { fontFamily: fonts.bodyStrong, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.bodyStrong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.bodyStrong, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.body, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fonts.bodyStrong, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bodyStrong,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  // Letter spacing also disables ligatures, which would join the letters that a child must count.
  spelling: { fontFamily: fonts.spelling, fontSize: 22, lineHeight: 32, letterSpacing: 0.5 },
} as const;
