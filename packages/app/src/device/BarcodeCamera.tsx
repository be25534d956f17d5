import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Camera,
  type CodeType,
  useCameraDevice,
  useCameraPermission,
  useCodeScanner,
} from 'react-native-vision-camera';
import {type BarcodeCameraProps, cameraFrame, useNewSightings} from './scanner';

const codeTypes: CodeType[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'itf',
  'qr',
  'data-matrix',
];

/** A live camera view that reads barcodes and QR codes for as long as it is mounted. */
export function BarcodeCamera({
  onScan,
  onProblem,
  label,
  style,
}: BarcodeCameraProps): ReactElement {
  const device = useCameraDevice('back');
  const {hasPermission, requestPermission} = useCameraPermission();
  const sight = useNewSightings(onScan);
  const codeScanner = useCodeScanner({
    codeTypes,
    onCodeScanned: codes => codes.forEach(({value}) => value && sight(value)),
  });

  const report = useEffectEvent(onProblem);
  useEffect(() => {
    if (!hasPermission) {
      requestPermission().then(
        granted => granted || report('denied'),
        () => report('unavailable'),
      );
    } else if (!device) {
      report('unavailable');
    }
  }, [device, hasPermission, requestPermission]);

  return (
    <View accessible role="img" aria-label={label} style={[cameraFrame, style]}>
      {hasPermission && device && (
        <Camera
          isActive
          device={device}
          codeScanner={codeScanner}
          onError={() => onProblem('unavailable')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
