import {TYPE_SCALE} from '../services/settings';
import {colors} from './colors';

/** Each weight is a family of its own, named like its file, as Android needs. */
export const fonts = {
  regular: 'Cairo-Regular',
  medium: 'Cairo-Medium',
  semiBold: 'Cairo-SemiBold',
  bold: 'Cairo-Bold',
};

const style = (fontFamily: string, points: number, color: string) => ({
  fontFamily,
  fontSize: points * TYPE_SCALE,
  lineHeight: Math.round(points * 1.5) * TYPE_SCALE,
  color,
});

export const type = {
  display: style(fonts.bold, 28, colors.textStrong),
  counter: style(fonts.bold, 24, colors.textStrong),
  heading: style(fonts.semiBold, 18, colors.textStrong),
  title: style(fonts.bold, 16, colors.textStrong),
  button: style(fonts.semiBold, 16, colors.primary),
  lead: style(fonts.regular, 16, colors.text),
  value: style(fonts.bold, 14, colors.textStrong),
  label: style(fonts.medium, 14, colors.textLabel),
  body: style(fonts.regular, 14, colors.text),
  chip: style(fonts.medium, 13, colors.text),
  meta: style(fonts.regular, 13, colors.textMuted),
  caption: style(fonts.regular, 12, colors.textMuted),
};

export type TypeVariant = keyof typeof type;

/** Five labels must share one row, so like the platforms' own they keep their size. */
export const tabType = {
  label: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
  badge: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 18,
    color: colors.onPrimary,
  },
};
