import {leavesVatOpen, PRODUCT_COLUMNS} from '@erp/domain';
import {SwitchRow} from '@erp/ui';
import type {ReactElement} from 'react';
import {useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {FileOffers, ImportFlow, useImport} from '../../imports';

export function ImportScreen(): ReactElement {
  const t = useT('catalog');
  const {may, workspace} = useWorkspace();
  const work = useImport('/imports/products', {
    pricesIncludeVat: workspace.pricesIncludeVat,
  });
  const {
    created = 0,
    columns = [],
    updated = 0,
    unchanged = 0,
  } = work.preview ?? {};
  const {query} = work.choices;
  const setStock = query?.setStock === true;

  if (!work.fileName) {
    return (
      <FileOffers
        exportPath="/exports/products"
        templateQuery={{template: true}}
        texts={name => t(`import.${name}`)}
        onPick={may('editProducts') && work.pickFile}
      />
    );
  }
  return (
    <ImportFlow
      work={work}
      vocabulary={PRODUCT_COLUMNS}
      labels={{created: t('import.created'), updated: t('import.updated')}}
    >
      {created > 0 && leavesVatOpen(columns) && (
        <SwitchRow
          label={t('import.withVat')}
          hint={t('import.withVatHint')}
          value={query?.pricesIncludeVat === true}
          onChange={next =>
            work.choose({query: {...query, pricesIncludeVat: next}})
          }
        />
      )}
      {may('adjustStock') && (setStock || updated + unchanged > 0) && (
        <SwitchRow
          label={t('import.setStock')}
          hint={t('import.setStockHint')}
          value={setStock}
          onChange={next => work.choose({query: {...query, setStock: next}})}
        />
      )}
    </ImportFlow>
  );
}
