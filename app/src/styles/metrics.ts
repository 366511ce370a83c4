export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radius = {
  chip: 4,
  control: 8,
  card: 12,
  bubble: 15,
  panel: 20,
  round: 999,
};

export const size = {
  /** The least that anything tappable measures. */
  target: 44,
  button: 48,
  field: 50,
  header: 60,
  tabBar: 70,
  band: 100,
};

export const iconSize = {row: 16, field: 20, bar: 24, picture: 56};

export const shadows = {
  row: {boxShadow: '0 1px 2px #0000001A'},
  card: {boxShadow: '0 2px 4px #0000001A'},
};
