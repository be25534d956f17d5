import {SearchField} from '@erp/ui';
import {useState, type ComponentProps, type ReactElement} from 'react';
import {ScanSheet} from './ScanSheet';

/** A search field whose camera reads one code and closes. */
export function CodeSearchField({
  onScan,
  ...field
}: Omit<ComponentProps<typeof SearchField>, 'onScan'> & {
  onScan: (code: string) => void;
}): ReactElement {
  const [scanning, setScanning] = useState(false);
  return (
    <>
      <SearchField {...field} onScan={() => setScanning(true)} />
      <ScanSheet
        visible={scanning}
        onClose={() => setScanning(false)}
        onScan={code => {
          setScanning(false);
          onScan(code);
        }}
      />
    </>
  );
}
