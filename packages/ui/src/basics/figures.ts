// A cut-off figure reads as another figure, so its box or its type must give way.
import {Dimensions} from 'react-native';

/** In ems, for DejaVu Sans Bold, which Linux falls back to and which is wider than other systems' faces. */
const DIGIT = 0.7;
const MARK = 0.38;
/** Longer text is no figure that the app takes, and must not stretch a layout. */
const LONGEST = 32;
const SMALLEST_FONT = 9;

/** About how wide a figure is drawn, at the user's text size. */
export function figureWidth(figure: string, fontSize = 16): number {
  const ems = [...figure.slice(0, LONGEST)].reduce(
    (sum, each) => sum + ('.,/ '.includes(each) ? MARK : DIGIT),
    0,
  );
  return Math.ceil(ems * fontSize * Dimensions.get('window').fontScale);
}

/** The text style at which a figure fits a width that cannot grow. */
export function figureFit(
  figure: string,
  room: number,
  fontSize = 16,
): {fontSize: number} {
  const fitting = (fontSize * room) / figureWidth(figure, fontSize);
  return {
    fontSize: Math.max(SMALLEST_FONT, Math.min(Math.floor(fitting), fontSize)),
  };
}
