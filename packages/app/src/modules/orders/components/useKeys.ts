import {useSteadyHandler} from '@erp/ui';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {Platform} from 'react-native';

const MODIFIERS = ['Control', 'Meta'];

/** The shortcut that was pressed last, on any screen, until another key or a click. */
let lastShortcut: string | undefined;

/**
 * Keyboard shortcuts of the screen in front, in a browser. They pause while a sheet is open. `Ctrl+` also stands for
 * ⌘, and a key without it is left to any field that has the cursor. `onStrayText` hears any other character that is typed
 * outside a field, in time to give one the cursor: a scanner's Enter would otherwise press the last button again.
 * A handler is told when its keys are pressed twice in a row, by which time they may stand for another step.
 */
export function useKeys(
  handlers: Record<
    string,
    ((isSecondPress: boolean) => unknown) | false | undefined
  >,
  onStrayText?: () => void,
): void {
  const navigation = useNavigation();
  const handle = useSteadyHandler((event: KeyboardEvent): void => {
    if (!navigation.isFocused()) return;
    const chord = event.ctrlKey || event.metaKey;
    const shortcut = `${chord ? 'Ctrl+' : ''}${event.key}`;
    const handler = handlers[shortcut];
    const isSecondPress = shortcut === lastShortcut;
    if (!MODIFIERS.includes(event.key)) lastShortcut = shortcut;
    const typing = (event.target as Element).matches('input, textarea');
    if (event.repeat || event.altKey || (typing && !chord)) return;
    if (document.querySelector('[aria-modal=true]')) return;
    if (!handler) {
      if (!chord && /^\S$/u.test(event.key)) onStrayText?.();
      return;
    }
    event.preventDefault();
    event.stopPropagation();
    handler(isSecondPress);
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const forget = (): void => (lastShortcut = undefined);
    // Text fields stop their keys from bubbling.
    window.addEventListener('keydown', handle, true);
    window.addEventListener('pointerdown', forget, true);
    return () => {
      window.removeEventListener('keydown', handle, true);
      window.removeEventListener('pointerdown', forget, true);
    };
  }, [handle]);
}
