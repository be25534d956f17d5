import {fromByteArray} from 'base64-js';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';

export interface PdfViewProps {
  bytes: Uint8Array;
  label: string;
  onError(error: unknown): void;
}

/** A PDF's pages, scrolling, in all the space that its parent gives. */
export function PdfView({bytes, label, onError}: PdfViewProps): ReactElement {
  const source = useMemo(
    () => ({uri: `data:application/pdf;base64,${fromByteArray(bytes)}`}),
    [bytes],
  );
  return (
    <View aria-label={label} style={styles.fill}>
      <Pdf
        source={source}
        trustAllCerts={false}
        onError={onError}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
