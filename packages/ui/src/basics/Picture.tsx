import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';

export interface PictureProps {
  uri: string;
  /** `cover` cuts off what stands out. */
  fit: 'cover' | 'contain';
  /** Without one, screen readers skip it. */
  label?: string;
}

/** An image that fills its parent. */
export function Picture({uri, fit, label}: PictureProps): ReactElement {
  return (
    <Image
      source={{uri}}
      alt={label}
      resizeMode={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}
