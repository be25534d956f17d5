import type {Fix, Payload, PendingChange} from '@erp/client';
import {commandNamed, FIELDS, type Content} from '@erp/domain';
import {Button, Notice, Sheet} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useStore, withRetryToast} from '../../../data';
import {
  Form,
  FormDateField,
  FormDecimalField,
  FormError,
  FormTextField,
  useForm,
  useT,
} from '../../../shared';
import {ContactPicker} from '../../contacts';
import {usePartName} from '../data/records';
import {useSyncWords} from '../data/wording';

/** A variant may share its product's SKU. The user then corrects both as one. */
function withSharedSku(before: Payload, after: Payload): Payload {
  const variants = (after.variants as Content[] | undefined)?.map(variant =>
    variant.sku === before.sku ? {...variant, sku: after.sku} : variant,
  );
  return variants ? {...after, variants} : after;
}

function FixField({
  change: {payload, base},
  fix: {path, field, part, without},
  onCorrect,
}: {
  change: PendingChange;
  fix: Fix;
  onCorrect(corrections: Payload): Promise<void>;
}): ReactElement {
  const t = useT('sync');
  const words = useSyncWords();
  const [isPicking, setPicking] = useState(false);
  const name = usePartName(part);

  if (without)
    return (
      <Button
        variant="outlined"
        label={t('refused.sendWithout', {name: name || words.field(field)})}
        onPress={() => onCorrect(without)}
      />
    );
  if (FIELDS[field]?.refersTo === 'contacts') {
    const {kind} = {...base, ...payload} as Content;
    return (
      <>
        <Button
          variant="outlined"
          label={t('refused.chooseContact')}
          onPress={() => setPicking(true)}
        />
        {isPicking && (
          <ContactPicker
            type={kind === 'sales' ? 'customer' : 'supplier'}
            onPick={contact => onCorrect({[field]: contact.id})}
            onClose={() => setPicking(false)}
          />
        )}
      </>
    );
  }
  const label = [name, words.field(field)].filter(Boolean).join(' · ');
  const holds = FIELDS[field]?.holds;
  if (holds === 'text') return <FormTextField name={path} label={label} />;
  if (holds === 'date') return <FormDateField name={path} label={label} />;
  return <FormDecimalField name={path} label={label} />;
}

/** Corrects the fields that a refusal blames, and sends the change again. */
export function FixSheet({
  change,
  fixes,
  onClose,
}: {
  change: PendingChange;
  fixes: Fix[];
  onClose(): void;
}): ReactElement {
  const t = useT('sync');
  const words = useSyncWords();
  const {outbox} = useStore();
  const sharedSku =
    fixes.some(({path}) => path === 'sku') && change.payload.sku;
  const shown = fixes.filter(
    ({field, part}) => field !== 'sku' || part?.sku !== sharedSku,
  );
  const send = (corrections: Payload): Promise<void> =>
    outbox.retry(change.id, corrections).then(onClose);
  const form = useForm<Payload, unknown>({
    schema: commandNamed(change.command).schema as never,
    initialValues: change.payload,
    onSubmit: input => send(withSharedSku(change.payload, input as Payload)),
  });
  return (
    <Form form={form}>
      <Sheet
        title={t('refused.fixTitle')}
        subtitle={change.label}
        onClose={onClose}
        footer={
          <Button grow label={t('refused.send')} onPress={form.submitForm} />
        }
      >
        <Notice tone="caution" message={words.reason(change)} />
        {shown.map(fix => (
          <FixField
            key={fix.path}
            change={change}
            fix={fix}
            onCorrect={corrections => withRetryToast(() => send(corrections))}
          />
        ))}
        <FormError />
      </Sheet>
    </Form>
  );
}
