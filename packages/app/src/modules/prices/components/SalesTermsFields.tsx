import {priceLists} from '@erp/client';
import {CollapsibleSection} from '@erp/ui';
import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useLocalQuery, useWorkspace} from '../../../data';
import {
  FormChoiceField,
  FormDecimalField,
  useFormat,
  useT,
} from '../../../shared';

const NAMES = ['priceListId', 'discountPct', 'creditLimit'] as const;

/** Part of the contact's form. It stays folded for a customer without terms. */
export function SalesTermsFields(): ReactElement | null {
  const t = useT('prices');
  const {currency} = useFormat();
  const mayGrant = useWorkspace().may('grantCredit');
  const {values, initialValues} = useFormikContext<Record<string, string>>();
  const {data: all = []} = useLocalQuery(priceLists, null);
  const lists = all.filter(
    ({id, archived}) => !archived || id === initialValues.priceListId,
  );
  const hasTerms = NAMES.some(name => values[name] || initialValues[name]);
  if (values.type === 'supplier' && !hasTerms) return null;
  return (
    <CollapsibleSection title={t('terms.title')} initiallyOpen={hasTerms}>
      {lists.length > 0 && (
        <FormChoiceField
          name="priceListId"
          label={t('titles.list')}
          options={[
            {value: '', label: t('terms.noList')},
            ...lists.map(({id, name}) => ({value: id, label: name})),
          ]}
        />
      )}
      <FormDecimalField
        name="discountPct"
        label={t('terms.discount')}
        hint={t('terms.discountHint')}
        suffix="%"
      />
      <FormDecimalField
        name="creditLimit"
        label={t('credit.limit')}
        hint={t(mayGrant ? 'terms.limitHint' : 'terms.ownersOnly')}
        readOnly={!mayGrant}
        suffix={currency}
      />
    </CollapsibleSection>
  );
}
