import {
  connectionSchema,
  CREDENTIAL_FIELDS,
  MARKETPLACE_NAMES,
  type Integration,
  type Marketplace,
} from '@erp/domain';
import {Text, VERBATIM} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {
  Form,
  FormError,
  FormSheet,
  FormTextField,
  SubmitButton,
  useForm,
  useT,
} from '../../../shared';
import {useIntegrationCalls} from '../data/useIntegrationCalls';

const SECRETS = ['apiSecret', 'serviceKey'];
/** Browsers ignore `off` on a masked field, and would fill in the user's own password. */
const SECRET = {secureTextEntry: true, autoComplete: 'new-password'} as const;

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
      <FormSheet
        title={
          existing
            ? t('renew')
            : t('connectTo', {name: MARKETPLACE_NAMES[marketplace]})
        }
        subtitle={existing && MARKETPLACE_NAMES[marketplace]}
        onClose={onClose}
        footer={
          <SubmitButton grow label={t(existing ? 'common:save' : 'connect')} />
        }
      >
        <Text variant="caption">{`${t(`whereToFind.${marketplace}`)} ${t('keptSafe')}`}</Text>
        {!existing && (
          <FormTextField
            {...VERBATIM}
            name="sellerId"
            label={t(`sellerId.${marketplace}`)}
            inputMode={marketplace === 'marketplaceA' ? 'numeric' : 'text'}
          />
        )}
        {fields.map(field => (
          <FormTextField
            {...VERBATIM}
            key={field}
            name={`credentials.${field}`}
            label={t(`fields.${field}`)}
            {...(SECRETS.includes(field) && SECRET)}
          />
        ))}
        <FormError />
      </FormSheet>
    </Form>
  );
}
