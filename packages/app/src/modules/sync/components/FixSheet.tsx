import type {Payload, PendingChange} from '@erp/client';
import {commandNamed, FIELDS, type Content} from '@erp/domain';
import {Button, Notice, Sheet} from '@erp/ui';
import {getIn} from 'formik';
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

const PATH = /^(?:(\w+)\[(\d+)\]\.)?(\w+)$/;

function parsePath(path: string): {list?: string; at: number; field: string} {
  const [, list, at, field = ''] = PATH.exec(path) ?? [];
  return {list, at: Number(at), field};
}

/** A variant may share its product's SKU. The user then corrects both as one. */
function withSharedSku(before: Payload, after: Payload): Payload {
  const variants = (after.variants as Content[] | undefined)?.map(variant =>
    variant.sku === before.sku ? {...variant, sku: after.sku} : variant,
  );
  return variants ? {...after, variants} : after;
}

/** Whether this sheet has a way to correct the field. */
export function canFix({payload}: PendingChange, path: string): boolean {
  const {list, field} = parsePath(path);
  const value: unknown = getIn(payload, path);
  const followsProduct = list && field === 'sku' && value === payload.sku;
  return (
    value !== undefined &&
    !followsProduct &&
    (!!FIELDS[field]?.holds ||
      field === 'contactId' ||
      (!!list && field === 'variantId'))
  );
}

function Remedy({
  change: {payload, base},
  path,
  onCorrect,
}: {
  change: PendingChange;
  path: string;
  onCorrect(corrections: Payload): Promise<void>;
}): ReactElement {
  const t = useT('sync');
  const words = useSyncWords();
  const [isPicking, setPicking] = useState(false);
  const {list, at, field} = parsePath(path);
  const parts = (list ? payload[list] : []) as Content[];
  const name = usePartName(parts[at]);

  if (list && field === 'variantId')
    return (
      <Button
        variant="outlined"
        label={t('refused.removeLine', {name})}
        onPress={() => onCorrect({[list]: parts.filter((_, i) => i !== at)})}
      />
    );
  if (field === 'contactId') {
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
            onPick={contact => onCorrect({contactId: contact.id})}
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
  paths,
  onClose,
}: {
  change: PendingChange;
  paths: string[];
  onClose(): void;
}): ReactElement {
  const t = useT('sync');
  const words = useSyncWords();
  const {outbox} = useStore();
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
        {paths.map(path => (
          <Remedy
            key={path}
            change={change}
            path={path}
            onCorrect={corrections => withRetryToast(() => send(corrections))}
          />
        ))}
        <FormError />
      </Sheet>
    </Form>
  );
}
