import {formatMoney} from '@erp/domain';
import {FieldFrame, ListRow, Section, SegmentedControl} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useWorkspace} from '../../../data';
import {
  currencyDisplayPreference,
  LANGUAGE_NAMES,
  languagePreference,
  useLanguage,
  usePreference,
  useT,
} from '../../../shared';
import {ConnectPhoneSheet} from './ConnectPhoneSheet';

const SAMPLE_AMOUNT = '1250.00';

export function DeviceSettings(): ReactElement {
  const t = useT('accounts');
  const language = useLanguage();
  const {currency} = useWorkspace().workspace;
  const [connecting, setConnecting] = useState(false);
  return (
    <Section title={t('settings.device')}>
      <FieldFrame label={t('settings.language')}>
        <SegmentedControl
          label={t('settings.language')}
          value={usePreference(languagePreference)}
          onChange={languagePreference.set}
          options={[
            {value: 'device', label: t('settings.deviceLanguage')},
            {value: 'tr', label: LANGUAGE_NAMES.tr},
            {value: 'en', label: LANGUAGE_NAMES.en},
          ]}
        />
      </FieldFrame>
      <FieldFrame label={t('settings.currencyDisplay')}>
        <SegmentedControl
          label={t('settings.currencyDisplay')}
          value={usePreference(currencyDisplayPreference)}
          onChange={currencyDisplayPreference.set}
          options={(['symbol', 'code'] as const).map(value => ({
            value,
            label: formatMoney(SAMPLE_AMOUNT, currency, language, value),
          }))}
        />
      </FieldFrame>
      <ListRow
        icon="qrcode"
        title={t('settings.connectPhone')}
        onPress={() => setConnecting(true)}
      />
      {connecting && <ConnectPhoneSheet onClose={() => setConnecting(false)} />}
    </Section>
  );
}
