import {bytesOfDataUri} from '@erp/client';
import {Button, FieldFrame, IconButton, Row} from '@erp/ui';
import type {ReactElement} from 'react';
import {useStore, useWorkspace, withRetryToast} from '../../../data';
import {useImagePicker, useT} from '../../../shared';
import {Photo} from '../../catalog';

/** No part of the form around it: a logo is saved as soon as it is chosen. */
export function LogoField(): ReactElement {
  const t = useT('accounts');
  const store = useStore();
  const {logoId} = useWorkspace().workspace;
  const picker = useImagePicker(({full}) =>
    store.online(remote => remote.upload('/logo', bytesOfDataUri(full))),
  );
  const remove = (): Promise<void> =>
    withRetryToast(() =>
      store.online(remote => remote.call('DELETE', '/logo')),
    );
  return (
    <FieldFrame label={t('company.logo')}>
      <Row>
        {logoId ? <Photo id={logoId} side={88} /> : null}
        <Button
          variant="outlined"
          grow
          icon={logoId ? undefined : 'image-outline'}
          label={t(logoId ? 'company.changeLogo' : 'company.addLogo')}
          busy={picker.isBusy}
          onPress={picker.open}
        />
        {logoId ? (
          <IconButton
            icon="delete-outline"
            label={t('company.removeLogo')}
            onPress={remove}
          />
        ) : null}
      </Row>
      {picker.menu}
    </FieldFrame>
  );
}
