import {Button, SearchField, useIsWide} from '@erp/ui';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import type {TextInput} from 'react-native';
import {ScanSheet, useT} from '../../../shared';
import {ScanResult, type ScanOutcome} from './ScanResult';
import {useKeys} from './useKeys';

/** Takes one code after another, from a scanner or the camera, and says what came of the last. */
export function ScanField({
  label,
  outcome,
  onScan,
  children,
}: {
  label: string;
  outcome: ScanOutcome | undefined;
  onScan: (code: string) => unknown;
  /** Shown under the camera. */
  children?: ReactNode;
}): ReactElement {
  const t = useT();
  const [code, setCode] = useState('');
  const [scanning, setScanning] = useState(false);
  const close = (): void => setScanning(false);
  const search = useRef<TextInput>(null);
  useKeys({}, () => search.current?.focus());
  return (
    <>
      <SearchField
        ref={search}
        autoFocus={useIsWide()}
        icon="barcode"
        label={label}
        value={code}
        onChangeText={setCode}
        onScan={() => setScanning(true)}
        onSubmit={text => {
          setCode('');
          if (text.trim()) onScan(text.trim());
        }}
      />
      {outcome && !scanning && <ScanResult outcome={outcome} />}
      <ScanSheet
        visible={scanning}
        title={label}
        onScan={onScan}
        onClose={close}
        footer={<Button grow label={t('done')} onPress={close} />}
      >
        {outcome && <ScanResult outcome={outcome} />}
        {children}
      </ScanSheet>
    </>
  );
}
