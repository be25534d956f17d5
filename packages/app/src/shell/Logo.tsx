import type {ReactElement} from 'react';
import {Path, Rect, Svg} from 'react-native-svg';

/** The app's icon, as in `web/public/icon.svg`. */
export function Logo({size}: {size: number}): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="16 16 76 76">
      <Rect x={16} y={16} width={76} height={76} rx={17} fill="#6C67FA" />
      <Path d="M54,28L77,40.5L54,53L31,40.5Z" fill="#FFFFFF" />
      <Path d="M30,42.5L53,55L53,81L30,68Z" fill="#DAD9FE" />
      <Path d="M78,42.5L55,55L55,81L78,68Z" fill="#3ECF8E" />
      <Path d="M39.5,35.9L45.5,32.6L68.5,45.1L62.5,48.4Z" fill="#A7A4FC" />
      <Path
        d="M60.5,64L65,67.5L72.5,54.5"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
