import {delay} from 'es-toolkit';
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import {View} from 'react-native';
import {type BarcodeCameraProps, cameraFrame, useNewSightings} from './scanner';

const BETWEEN_FRAMES_MS = 100;

async function scan(
  video: HTMLVideoElement,
  onCode: (code: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: {ideal: 1280}},
  });
  try {
    signal.throwIfAborted();
    video.srcObject = stream;
    const [{detector}] = await Promise.all([
      import('./barcodeDetector.web'),
      video.play(),
    ]);
    for (;;) {
      const codes = await detector.detect(video);
      signal.throwIfAborted();
      codes.forEach(code => onCode(code.rawValue));
      await delay(BETWEEN_FRAMES_MS, {signal});
    }
  } finally {
    stream.getTracks().forEach(track => track.stop());
  }
}

export function BarcodeCamera({
  onScan,
  onProblem,
  label,
  style,
}: BarcodeCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const sight = useEffectEvent(useNewSightings(onScan));
  const report = useEffectEvent(onProblem);

  useEffect(() => {
    const mounted = new AbortController();
    scan(video.current!, code => sight(code), mounted.signal).catch(
      (error: Error) => {
        if (mounted.signal.aborted) return;
        report(error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
      },
    );
    return () => mounted.abort();
  }, []);

  return (
    <View role="img" aria-label={label} style={[cameraFrame, style]}>
      <video ref={video} muted playsInline style={picture} />
    </View>
  );
}

const picture: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
