/** Every text colour has a contrast of 4.5 or more on white and on mint. */
export const colors = {
  primary: '#1A787A',
  /** For the band and other decoration only: too light to carry text. */
  band: '#23A2A4',
  mint: '#E4F1EF',
  surface: '#FFFFFF',
  inset: '#F5F5F5',
  onPrimary: '#FFFFFF',
  textStrong: '#191919',
  text: '#333333',
  textLabel: '#555555',
  textMuted: '#666666',
  tabIdle: '#636E72',
  line: '#E0E0E0',
  fieldBorder: '#949494',
  danger: '#C81414',
  dangerFill: '#FFF5F5',
  noticeFill: '#FFF4E0',
  scrim: '#00000080',
  pressed: '#0000001F',
  transparent: 'transparent',
};

/** The colours of a status, in chips, counters and notices. */
export const tones = {
  good: {fill: '#E6F8EB', edge: '#54B196', text: '#007A56'},
  underWay: {fill: '#FEF2E6', edge: '#FAA754', text: '#A85300'},
  done: {fill: '#E9F5F6', edge: '#6CBEBF', text: colors.primary},
  bad: {fill: '#FDE8E8', edge: '#EF6666', text: colors.danger},
  neutral: {
    fill: colors.inset,
    edge: colors.fieldBorder,
    text: colors.textLabel,
  },
};

export type Tone = keyof typeof tones;
