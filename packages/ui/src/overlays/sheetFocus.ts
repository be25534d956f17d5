import {createContext, use, useEffect, useState, type RefObject} from 'react';
import {Platform, type TextInput} from 'react-native';

/** True once the surrounding sheet has taken over the focus. */
export const SheetShownContext = createContext(false);

/** Repeats `autoFocus` then: until that moment a sheet underneath takes the focus back. */
export function useFocusWhenShown(
  input: RefObject<TextInput | null>,
  autoFocus: boolean | undefined,
): void {
  const shown = use(SheetShownContext);
  const [wanted] = useState(autoFocus && !shown);
  useEffect(() => {
    if (wanted && shown) input.current?.focus();
  }, [wanted, shown, input]);
}

/** Gives the focus back to what opened the sheet. react-native-web loses track of that when a field has `autoFocus`. */
export function useFocusReturn(): void {
  const [opener] = useState(() =>
    Platform.OS === 'web'
      ? (document.activeElement as HTMLElement | null)
      : null,
  );
  useEffect(
    () => () => {
      if (opener && document.activeElement === document.body)
        opener.focus({preventScroll: true});
    },
    [opener],
  );
}
