import {Button, SearchField, useIsWide} from '@erp/ui';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import type {TextInput} from 'react-native';
import {ScanSheet, useT} from '../../../shared';
import {ScanResult, type ScanOutcome} from './ScanResult';
import {useKeys} from './useKeys';

export interface ScanFieldHandle {
  closeCamera(): void;
}

interface ScanFieldProps {
  ref?: Ref<ScanFieldHandle>;
  label: string;
  cameraTitle?: string;
  outcome: ScanOutcome | undefined;
  /** Without it the field only searches. */
  onScan?: (code: string) => unknown;
  /** Makes it a search field too, whose owner tells typed codes from words. */
  search?: {
    value: string;
    onChangeText(text: string): void;
    onSubmit(text: string): void;
  };
  /** Shown under the camera. */
  children?: ReactNode;
}

/** Takes one code after another, from a scanner or the camera, and says what came of the last. */
export function ScanField({
  ref,
  label,
  cameraTitle = label,
  outcome,
  onScan,
  search,
  children,
}: ScanFieldProps): ReactElement {
  const t = useT();
  const [code, setCode] = useState('');
  const [scanning, setScanning] = useState(false);
  const closeCamera = (): void => setScanning(false);
  useImperativeHandle(ref, () => ({closeCamera}));
  const field = useRef<TextInput>(null);
  useKeys({}, () => {
    // A scan replaces the words that were last searched for.
    if (search) field.current?.clear();
    field.current?.focus();
  });
  const result = outcome && <ScanResult outcome={outcome} />;
  return (
    <>
      <SearchField
        ref={field}
        autoFocus={useIsWide()}
        icon={search ? 'magnify' : 'barcode'}
        label={label}
        value={code}
        onChangeText={setCode}
        onScan={onScan && (() => setScanning(true))}
        onSubmit={text => {
          setCode('');
          if (text.trim()) onScan?.(text.trim());
        }}
        {...search}
      />
      {onScan && (
        <>
          {!scanning && result}
          <ScanSheet
            visible={scanning}
            title={cameraTitle}
            onScan={onScan}
            onClose={closeCamera}
            footer={<Button grow label={t('done')} onPress={closeCamera} />}
          >
            {result}
            {children}
          </ScanSheet>
        </>
      )}
    </>
  );
}
