import {Column, Notice, Sheet, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {Path, Rect, Svg} from 'react-native-svg';
import {toQR} from 'toqr';
import {useSession} from '../../../data';
import {useT} from '../../../shared';
import {CopyField} from './CopyField';

const QUIET_ZONE = 4;
const ON_THIS_COMPUTER = /^https?:\/\/(localhost|127\.|\[::1\])/;

/** Black on white in dark mode too, which is what scanners expect. */
function QrCode({text}: {text: string}): ReactElement {
  const cells = toQR(text);
  const side = Math.sqrt(cells.length);
  const squares = Array.from(cells, (isDark, at) =>
    isDark
      ? `M${(at % side) + QUIET_ZONE} ${Math.floor(at / side) + QUIET_ZONE}h1v1h-1z`
      : '',
  );
  const whole = side + 2 * QUIET_ZONE;
  return (
    <Svg width={220} height={220} viewBox={`0 0 ${whole} ${whole}`}>
      <Rect width={whole} height={whole} fill="white" />
      <Path d={squares.join('')} fill="black" />
    </Svg>
  );
}

export function ConnectPhoneSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const t = useT('accounts');
  const {server} = useSession();
  return (
    <Sheet title={t('settings.connectPhone')} onClose={onClose}>
      {ON_THIS_COMPUTER.test(server) ? (
        <Notice tone="caution" message={t('settings.connectPhoneLocal')} />
      ) : (
        <Text>{t('settings.connectPhoneHelp')}</Text>
      )}
      <Column align="center" role="img" aria-label={t('settings.qrCode')}>
        <QrCode text={server} />
      </Column>
      <CopyField label={t('fields.server')} value={server} />
    </Sheet>
  );
}
