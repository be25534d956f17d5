import {PRODUCT_COLUMNS} from '@erp/domain';
import {ScrollScreen, SwitchRow} from '@erp/ui';
import type {ReactElement} from 'react';
import {useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {ImportFlow, useImport} from '../../imports';
import {FileOffers} from '../components/FileOffers';

export function ImportScreen(): ReactElement {
  const t = useT('catalog');
  const {may} = useWorkspace();
  const work = useImport('/imports/products');
  const {updated = 0, unchanged = 0} = work.preview ?? {};
  const setStock = work.choices.query?.setStock === true;

  if (!work.fileName) {
    return (
      <ScrollScreen>
        <FileOffers onPick={work.pickFile} />
      </ScrollScreen>
    );
  }
  return (
    <ImportFlow
      work={work}
      vocabulary={PRODUCT_COLUMNS}
      labels={{created: t('import.created'), updated: t('import.updated')}}
    >
      {may('adjustStock') && (setStock || updated + unchanged > 0) && (
        <SwitchRow
          label={t('import.setStock')}
          hint={t('import.setStockHint')}
          value={setStock}
          onChange={next => work.choose({query: {setStock: next}})}
        />
      )}
    </ImportFlow>
  );
}
