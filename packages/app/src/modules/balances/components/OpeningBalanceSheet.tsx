import {openingBalances} from '@erp/client';
import {
  balanceEffectOf,
  field,
  ORDER_KINDS,
  ORDER_KINDS_OF,
  signedFor,
  sizeOfAmount,
  type AccountEntry,
  type Contact,
  type OrderKind,
} from '@erp/domain';
import {Button, SegmentedControl, showToast, Text} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useCommand, useLocalQuery} from '../../../data';
import {
  Form,
  FormChoiceField,
  FormDateField,
  FormDecimalField,
  FormError,
  FormSheet,
  useForm,
  useFormat,
  useT,
} from '../../../shared';
import {standingOf} from '../data/entries';

interface Props {
  contact: Contact;
  /** The side to start on. */
  side?: OrderKind;
  onClose: () => void;
}

const STANDINGS = ['owed', 'owing'] as const;

/** The form asks who owes, since a phone's decimal keypad has no minus. */
const schema = field.shape({
  standing: field.choice(STANDINGS).required(),
  amount: field.amountOrZero().required(),
  date: field.date().required(),
});

function OpeningForm({
  contact,
  side: first,
  openings,
  onClose,
}: Props & {openings: AccountEntry[]}): ReactElement {
  const t = useT('balances');
  const format = useFormat();
  const save = useCommand('setOpeningBalance');
  const today = format.today();
  const openingOf = (side: OrderKind): AccountEntry | undefined =>
    openings.find(
      entry => entry.kind === side && standingOf(entry.amount) !== 'settled',
    );
  const kinds = ORDER_KINDS.filter(
    side => ORDER_KINDS_OF[contact.type].includes(side) || openingOf(side),
  );
  const [kind, setKind] = useState(
    first ?? kinds.find(openingOf) ?? kinds[0] ?? 'sales',
  );

  function valuesOf(
    side: OrderKind,
  ): Record<'standing' | 'amount' | 'date', string> {
    const entry = openingOf(side);
    return {
      standing: standingOf(entry ? balanceEffectOf(entry) : signedFor(side, 1)),
      amount: entry ? sizeOfAmount(entry.amount) : '',
      date: entry?.date ?? today,
    };
  }

  const form = useForm({
    schema,
    initialValues: valuesOf(kind),
    async onSubmit({standing, amount, date}) {
      const balance = standing === 'owed' ? amount : `-${amount}`;
      await save({
        id: contact.id,
        kind,
        amount: signedFor(kind, balance),
        date,
      });
      onClose();
      showToast({message: t('common:saved')});
    },
  });
  return (
    <Form form={form}>
      <FormSheet
        title={t('opening.title')}
        subtitle={contact.name}
        onClose={onClose}
        footer={
          <Button grow label={t('common:save')} onPress={form.submitForm} />
        }
      >
        {kinds.length > 1 && (
          <SegmentedControl
            label={t('side')}
            options={kinds.map(value => ({value, label: t(`${value}.side`)}))}
            value={kind}
            onChange={side => {
              setKind(side);
              if (!form.dirty) form.resetForm({values: valuesOf(side)});
            }}
          />
        )}
        <FormChoiceField
          name="standing"
          label={t('opening.who')}
          options={STANDINGS.map(value => ({
            value,
            label: t(`balance.${value}`),
          }))}
        />
        <FormDecimalField
          name="amount"
          label={t('payment.amount')}
          suffix={format.currency}
        />
        <FormDateField name="date" label={t('payment.date')} max={today} />
        <Text variant="caption">{t('opening.note')}</Text>
        <FormError />
      </FormSheet>
    </Form>
  );
}

export function OpeningBalanceSheet(props: Props): ReactElement | null {
  const openings = useLocalQuery(openingBalances, props.contact.id).data;
  const versions = openings?.map(entry => entry.version).join();
  return openings ? (
    <OpeningForm key={versions} {...props} openings={openings} />
  ) : null;
}
