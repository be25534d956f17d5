import {
  earlierNumberSchema,
  numberIn,
  ORDER_KIND_RULES,
  type Invoice,
} from '@erp/domain';
import {Notice, showToast, type MenuAction} from '@erp/ui';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useCommand} from '../../../data';
import {
  Form,
  FormDateField,
  FormError,
  FormSheet,
  FormTextField,
  SubmitButton,
  useForm,
  useFormat,
  useT,
} from '../../../shared';
import {useSeries} from '../data/server';

const RANGES_SHOWN = 4;

interface Gap {
  first: string;
  last: string;
}

function EarlierNumberSheet({
  invoice,
  gaps,
  onClose,
}: {
  invoice: Invoice;
  gaps: Gap[];
  onClose: () => void;
}): ReactElement {
  const t = useT('restores');
  const today = useFormat().today();
  const issue = useCommand('issueInvoice');
  const form = useForm({
    schema: earlierNumberSchema,
    initialValues: {
      id: invoice.id,
      number: gaps.at(-1)?.first ?? '',
      issueDate: invoice.issueDate ?? today,
    },
    async onSubmit(input) {
      const {number} = await issue(input);
      onClose();
      showToast({message: t('earlier.done', {number})});
    },
  });
  const ranges = gaps
    .slice(-RANGES_SHOWN)
    .map(({first, last}) => (first === last ? first : `${first} – ${last}`))
    .join(', ');
  return (
    <Form form={form}>
      <FormSheet
        title={t('earlier.action')}
        onClose={onClose}
        footer={<SubmitButton grow label={t('earlier.issue')} />}
      >
        <FormTextField
          name="number"
          label={t('earlier.number')}
          hint={t('earlier.missing', {ranges})}
          autoCapitalize="characters"
          // Enter must not issue: there is no way back from that.
          onSubmitEditing={undefined}
        />
        <FormDateField name="issueDate" label={t('earlier.date')} max={today} />
        {invoice.kind === 'sales' && <Notice message={t('earlier.eInvoice')} />}
        <FormError />
      </FormSheet>
    </Form>
  );
}

/** A draft's menu entry for taking a number that its series lacks. Most workspaces lack none, and get no entry. */
export function useEarlierNumber(invoice: Invoice): {
  actions: MenuAction[];
  sheet: ReactNode;
} {
  const t = useT('restores');
  const [isOpen, setOpen] = useState(false);
  const isDraft = invoice.status === 'draft';
  const prefix = `${ORDER_KIND_RULES[invoice.kind].invoicePrefix}-`;
  const gaps = (useSeries(isDraft).data?.items ?? [])
    .filter(({series}) => isDraft && series.startsWith(prefix))
    .reverse()
    .flatMap(({series, gaps: own}) =>
      own.map(({from, to}) => ({
        first: numberIn(series, from),
        last: numberIn(series, to),
      })),
    );
  const action: MenuAction = {
    icon: 'numeric',
    label: t('earlier.action'),
    onPress: () => setOpen(true),
  };
  return {
    actions: gaps.length > 0 ? [action] : [],
    sheet: isOpen && (
      <EarlierNumberSheet {...{invoice, gaps}} onClose={() => setOpen(false)} />
    ),
  };
}
