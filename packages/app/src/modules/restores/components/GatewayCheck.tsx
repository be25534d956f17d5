import type {EInvoiceProfile} from '@erp/domain';
import {Button, Checkbox, Notice} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useServerWrite} from '../data/server';

/** Asks the e-invoice provider for its last numbers. If it cannot be asked, the owner may vouch for them. */
export function GatewayCheck({
  profile,
  isAsked,
  isVouched,
  onVouch,
}: {
  profile: EInvoiceProfile;
  isAsked: boolean;
  isVouched: boolean;
  onVouch: (isVouched: boolean) => void;
}): ReactElement {
  const t = useT('restores');
  const {navigate} = useAppNavigation();
  const write = useServerWrite();
  const [failure, setFailure] = useState<Error>();
  if (isAsked) return <Notice tone="success" message={t('gateway.asked')} />;
  return (
    <>
      {profile.hasApiKey ? (
        <Button
          variant="outlined"
          icon="cloud-search-outline"
          label={t('gateway.ask')}
          onPress={() =>
            write('POST', '/number-series/ask-gateway').catch(setFailure)
          }
        />
      ) : (
        <Notice
          tone="caution"
          message={t('gateway.noKey')}
          action={{
            label: t('gateway.enterKey'),
            onPress: () => navigate('EInvoiceProfile'),
          }}
        />
      )}
      {failure && <Notice tone="error" message={failure.message} />}
      {(failure || !profile.hasApiKey) && (
        <Checkbox
          label={t('gateway.vouch')}
          value={isVouched}
          onChange={onVouch}
        />
      )}
    </>
  );
}
