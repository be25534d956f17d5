import {
  connectionSchema,
  CREDENTIAL_FIELDS,
  MARKETPLACE_NAMES,
  type Integration,
  type Marketplace,
} from '@erp/domain';
import {Button, Sheet, Text} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {Form, FormError, FormTextField, useForm, useT} from '../../../shared';
import {useIntegrationCalls} from './useIntegrationCalls';

const verbatim = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;
const SECRETS = ['apiSecret', 'serviceKey'];

/** Connects a marketplace, or gives a connected one new credentials. */
export function ConnectSheet({
  marketplace,
  onSaved,
  onClose,
  ...props
}: {
  marketplace: Marketplace;
  existing: Integration | undefined;
  onSaved: (integration: Integration) => void;
  onClose: () => void;
}): ReactElement {
  const t = useT('marketplaces');
  const {save} = useIntegrationCalls();
  // The new record arrives while the sheet is still open, and must not turn it into the other form.
  const [existing] = useState(props.existing);
  const fields = CREDENTIAL_FIELDS[marketplace];
  const form = useForm({
    schema: connectionSchema,
    initialValues: {
      marketplace,
      sellerId: existing?.sellerId ?? '',
      credentials: Object.fromEntries(fields.map(field => [field, ''])),
    },
    onSubmit: async input => onSaved(await save(input, existing)),
  });
  return (
    <Form form={form}>
      <Sheet
        title={
          existing
            ? t('renew')
            : t('connectTo', {name: MARKETPLACE_NAMES[marketplace]})
        }
        onClose={onClose}
        footer={
          <Button
            grow
            label={t(existing ? 'common:save' : 'connect')}
            busy={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      >
        <Text variant="caption">{`${t(`whereToFind.${marketplace}`)} ${t('keptSafe')}`}</Text>
        {!existing && (
          <FormTextField
            {...verbatim}
            name="sellerId"
            label={t(`sellerId.${marketplace}`)}
            inputMode={marketplace === 'marketplaceA' ? 'numeric' : 'text'}
          />
        )}
        {fields.map(field => (
          <FormTextField
            {...verbatim}
            key={field}
            name={`credentials.${field}`}
            label={t(`fields.${field}`)}
            secureTextEntry={SECRETS.includes(field)}
          />
        ))}
        <FormError />
      </Sheet>
    </Form>
  );
}
