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

/** A step button cannot take the focus while it rests. It gets it afterwards, unless the user has moved on. */
function focusOnceEnabled(button: HTMLElement): void {
  const meanwhile = document.activeElement;
  if (meanwhile?.matches('input, textarea')) return;
  const observer = new MutationObserver(() => {
    observer.disconnect();
    if (document.activeElement === meanwhile)
      button.focus({preventScroll: true});
  });
  observer.observe(button, {attributeFilter: ['disabled']});
}

function returnFocus(opener: HTMLElement): void {
  if (document.activeElement === document.body)
    opener.focus({preventScroll: true});
  // After a sheet underneath has placed the focus.
  setTimeout(() => opener.matches(':disabled') && focusOnceEnabled(opener));
}

/** Gives the focus back to what opened the sheet. react-native-web loses track of that when a field has `autoFocus`. */
export function useFocusReturn(): void {
  const [opener] = useState(() =>
    Platform.OS === 'web'
      ? (document.activeElement as HTMLElement | null)
      : null,
  );
  useEffect(() => (opener ? () => returnFocus(opener) : undefined), [opener]);
}
