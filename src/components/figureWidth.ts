import { Dimensions } from 'react-native';
import { textScale, type TextVariant } from '../theme';

/** The width of a figure in Inter's boldest tabular digits, so that it can be fitted before it is drawn. */
export function figureWidth(text: string, variant: TextVariant): number {
  const marks = text.replace(/[^.,]/g, '').length;
  return Math.ceil(((text.length - marks) * 0.66 + marks * 0.3 + 0.2) * textScale[variant].fontSize);
}

/** What margins, a card and an icon or two leave out of the window's width. */
const AROUND_WORDS = 132;

/** How far large text may grow before a figure in it would break across lines. */
export function mostScaleFor(
  figures: readonly string[],
  variant: TextVariant,
  around = AROUND_WORDS,
): number {
  const widest = Math.max(...figures.map((figure) => figureWidth(figure, variant)));
  return Math.max(1, (Dimensions.get('window').width - around) / widest);
}
