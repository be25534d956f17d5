import {PRICE_LIST_COLUMNS} from '@erp/domain';
import type {ReactElement} from 'react';
import {useRecord, useWorkspace} from '../../../data';
import {NoRecord, useT} from '../../../shared';
import {useHeader, type ScreenProps} from '../../../shell';
import {FileOffers, ImportFlow, useImport} from '../../imports';

export function PriceListFileScreen({
  params: {id},
}: ScreenProps<'PriceListFile'>): ReactElement {
  const t = useT('prices');
  const mayImport = useWorkspace().may('editProducts');
  const record = useRecord('priceLists', id);
  const work = useImport(`/imports/price-lists/${id}`);
  useHeader({subtitle: record.data?.name});

  if (!record.data)
    return <NoRecord record={record} missing={t('list.missing')} />;
  return work.fileName ? (
    <ImportFlow
      work={work}
      vocabulary={PRICE_LIST_COLUMNS}
      labels={{created: t('file.created'), updated: t('file.updated')}}
    />
  ) : (
    <FileOffers
      exportPath={`/exports/price-lists/${id}`}
      templateQuery={{all: true}}
      texts={name => t(`file.${name}`)}
      onPick={mayImport && work.pickFile}
    />
  );
}
