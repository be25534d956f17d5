import {StyleSheet, type TextStyle} from 'react-native';

type Choice = string | number | boolean | undefined;

/** For a style that depends on a few choices. Each is built once, where one written in place is processed in every render. */
export function sharedStyle<Choices extends Choice[]>(
  build: (...choices: Choices) => TextStyle,
): (...choices: Choices) => TextStyle {
  const built = new Map<string, TextStyle>();
  return (...choices) => {
    const key = choices.join();
    let style = built.get(key);
    if (!style) {
      style = StyleSheet.create({style: build(...choices)}).style;
      built.set(key, style);
    }
    return style;
  };
}

export const ground = sharedStyle((backgroundColor: string) => ({
  backgroundColor,
}));
export const edge = sharedStyle((borderColor: string) => ({borderColor}));
