import {
  CONTACT_COLUMNS,
  CONTACT_TYPES,
  exact,
  type ContactImportReport,
} from '@erp/domain';
import {ChoiceField, Divider, KeyValue, SwitchRow} from '@erp/ui';
import type {ReactElement} from 'react';
import {useWorkspace} from '../../../data';
import {useFormat, useT} from '../../../shared';
import type {ScreenProps} from '../../../shell';
import {FileOffers, ImportFlow, useImport} from '../../imports';

export function ContactImportScreen({
  params,
}: ScreenProps<'ContactImport'>): ReactElement {
  const t = useT('contacts');
  const format = useFormat();
  const {may} = useWorkspace();
  const work = useImport('/imports/contacts', {
    type: params.type === 'supplier' ? 'supplier' : 'customer',
    suppliersByCode: true,
  });
  const {query} = work.choices;
  const preview = work.preview as ContactImportReport | undefined;

  if (!work.fileName) {
    return (
      <FileOffers
        exportPath="/exports/contacts"
        templateQuery={{template: true}}
        texts={name => t(`import.${name}`)}
        onPick={may('editContacts') && work.pickFile}
      />
    );
  }
  return (
    <ImportFlow
      work={work}
      vocabulary={CONTACT_COLUMNS}
      labels={{created: t('import.created'), updated: t('import.updated')}}
    >
      {preview &&
        preview.created > 0 &&
        preview.columns.every(({field}) => field !== 'type') && (
          <ChoiceField
            label={t('import.type')}
            options={CONTACT_TYPES.map(value => ({
              value,
              label: t(`types.${value}`),
            }))}
            value={query?.type}
            onChange={type => work.choose({query: {...query, type}})}
          />
        )}
      {preview &&
        Object.values(preview.balances).some(sum => exact(sum).gt(0)) && (
          <>
            <Divider />
            {(['receivable', 'payable'] as const).map(side => (
              <KeyValue
                key={side}
                testID={`import-${side}`}
                label={t(`import.${side}`)}
                value={format.money(preview.balances[side])}
              />
            ))}
            <SwitchRow
              label={t('import.reverse')}
              hint={t('import.reverseHint')}
              value={query?.reverseBalances === true}
              onChange={reverseBalances =>
                work.choose({query: {...query, reverseBalances}})
              }
            />
          </>
        )}
    </ImportFlow>
  );
}
