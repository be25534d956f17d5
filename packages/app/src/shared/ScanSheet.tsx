import {Notice, radius, SearchField, Sheet, type SheetProps} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {BarcodeCamera, type CameraProblem} from '../device';
import {useT} from './i18n/language';

interface ScanSheetProps extends Pick<
  SheetProps,
  'visible' | 'onClose' | 'children' | 'footer'
> {
  title?: string;
  /** Called for each code, seen or typed. The sheet stays open for the next one until the caller closes it. */
  onScan: (code: string) => void;
}

function Scanner({onScan}: Pick<ScanSheetProps, 'onScan'>): ReactElement {
  const t = useT();
  const [problem, setProblem] = useState<CameraProblem>();
  const [typed, setTyped] = useState('');
  return (
    <>
      {problem ? (
        <Notice
          tone="caution"
          icon="camera-off-outline"
          message={t(`camera.${problem}`)}
        />
      ) : (
        <BarcodeCamera
          label={t('camera.label')}
          onScan={onScan}
          onProblem={setProblem}
          style={styles.camera}
        />
      )}
      <SearchField
        key={problem}
        autoFocus={problem !== undefined}
        role={undefined}
        icon="barcode"
        enterKeyHint="done"
        label={t('camera.code')}
        value={typed}
        onChangeText={setTyped}
        onSubmit={code => {
          setTyped('');
          if (code.trim()) onScan(code.trim());
        }}
      />
    </>
  );
}

/** The camera, with a field for typing where it is refused or missing. `children` show under it. */
export function ScanSheet({
  title,
  onScan,
  children,
  ...sheet
}: ScanSheetProps): ReactElement {
  const t = useT();
  return (
    <Sheet {...sheet} title={title ?? t('scan')}>
      <Scanner onScan={onScan} />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({camera: {borderRadius: radius.panel}});
