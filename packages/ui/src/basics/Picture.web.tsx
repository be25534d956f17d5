import type {ReactElement} from 'react';
import type {PictureProps} from './Picture';

const FILLING = {width: '100%', height: '100%', pointerEvents: 'none'} as const;

/** react-native-web's `Image` renders three times, and copies the whole URI into a style. */
export function Picture({uri, fit, label = ''}: PictureProps): ReactElement {
  return (
    <img
      src={uri}
      alt={label}
      decoding="async"
      style={{...FILLING, objectFit: fit}}
    />
  );
}
