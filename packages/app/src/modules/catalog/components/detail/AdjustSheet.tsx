import {
  ADJUSTMENT_KINDS,
  adjustmentForm,
  adjustmentOutcome,
  fieldErrorsOf,
  fractionFault,
  holdsLeftShort,
  itemName,
  stockFiguresOf,
  type AdjustmentKind,
  type AdjustmentOutcome,
  type Decimal,
  type Item,
  type Wording,
} from '@erp/domain';
import {
  Button,
  ChipRow,
  Column,
  KeyValue,
  Notice,
  SegmentedControl,
  showToast,
  useIsWide,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {useRun} from '../../../../data';
import {
  DecimalStepper,
  Form,
  FormError,
  FormSheet,
  FormTextField,
  useForm,
  useFormat,
  useT,
} from '../../../../shared';
import {useStockHolds} from './useStockHolds';

const REASONS = {
  add: ['received', 'returned', 'produced'],
  remove: ['damaged', 'lost', 'sample'],
  count: ['count'],
} as const;
const KIND_ICONS = {add: 'plus', remove: 'minus', count: 'counter'} as const;

/** The figures before and after, and who would be left short. */
function Outcome({
  item: {variant},
  outcome,
}: {
  item: Item;
  outcome: AdjustmentOutcome | undefined;
}): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const holds = useStockHolds([variant]).data ?? [];
  const before = stockFiguresOf([variant]);
  const after = outcome?.exceedsStock ? undefined : outcome?.after;
  const short =
    after && outcome?.leavesOrdersShort
      ? holdsLeftShort(holds, after.onHand)
      : [];
  const change = (key: 'onHand' | 'available'): string =>
    [before[key], ...(after && outcome?.qty !== '0' ? [after[key]] : [])]
      .map(format.quantity)
      .join('  →  ');
  return (
    <>
      <Column role="status" gap="xs" testID="adjust-outcome">
        <KeyValue strong label={t('stock.onHand')} value={change('onHand')} />
        <KeyValue
          tone={short.length > 0 ? 'error' : undefined}
          label={t('stock.available')}
          value={change('available')}
        />
      </Column>
      {outcome?.qty === '0' && (
        <Notice tone="success" message={t('adjust.matches')} />
      )}
      {short.length > 0 && (
        <Notice
          tone="caution"
          title={t('adjust.leavesShort')}
          message={short
            .map(
              ({number, contactName, qty}) =>
                `${number ?? t('stock.unnumbered')} · ${contactName} (${format.quantity(qty)})`,
            )
            .join('\n')}
        />
      )}
    </>
  );
}

export function AdjustSheet({
  item,
  onClose,
}: {
  item: Item;
  onClose: () => void;
}): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const run = useRun();
  const wide = useIsWide();
  const {variant} = item;
  const unitFault = (figure: Decimal): Wording | undefined =>
    fractionFault(item.product.unit, figure, variant.stockQty);
  const form = useForm({
    schema: adjustmentForm,
    initialValues: {kind: 'add' as AdjustmentKind, figure: '', note: ''},
    async onSubmit({kind, figure, note}) {
      if (unitFault(figure)) return;
      const {qty, after} = adjustmentOutcome(variant, kind, figure);
      // A count is sent even if it matches: this device may be behind.
      const report = kind === 'count' ? {countedQty: figure} : {qty};
      await run('adjustStock', {variantId: variant.id, note, ...report});
      showToast({
        tone: 'success',
        message: t(kind === 'count' ? 'adjust.countSaved' : 'adjust.saved', {
          qty: format.quantity(after.onHand),
        }),
      });
      onClose();
    },
  });

  const {kind, figure, note} = form.values;
  const fault =
    fieldErrorsOf(adjustmentForm, form.values).figure ?? unitFault(figure);
  const outcome = fault ? undefined : adjustmentOutcome(variant, kind, figure);
  const reasonsOf = (of: AdjustmentKind): string[] =>
    REASONS[of].map(reason => t(`adjust.reasons.${reason}`));
  const error = outcome?.exceedsStock
    ? t('adjust.exceeds', {qty: format.quantity(variant.stockQty)})
    : fault && (figure !== '' || form.submitCount > 0)
      ? format.wording(fault)
      : undefined;

  function changeKind(next: AdjustmentKind): void {
    const isOwnWords = note !== '' && !reasonsOf(kind).includes(note);
    const usual = next === 'count' ? t('adjust.reasons.count') : '';
    void form.setValues({kind: next, figure, note: isOwnWords ? note : usual});
  }

  return (
    <Form form={form}>
      <FormSheet
        title={t('adjust.title')}
        subtitle={itemName(item)}
        onClose={onClose}
        footer={
          <Button
            grow
            label={t('common:save')}
            disabled={outcome?.exceedsStock}
            onPress={form.submitForm}
          />
        }
      >
        <SegmentedControl
          label={t('adjust.kind')}
          options={ADJUSTMENT_KINDS.map(value => ({
            value,
            label: t(`adjust.${value}`),
            icon: KIND_ICONS[value],
          }))}
          value={kind}
          onChange={changeKind}
        />
        <DecimalStepper
          label={t(kind === 'count' ? 'adjust.counted' : 'adjust.quantity')}
          autoFocus={wide}
          placeholder="0"
          value={figure}
          error={error}
          hint={kind === 'count' ? t('adjust.countHint') : undefined}
          onChange={value => void form.setFieldValue('figure', value)}
        />
        <Column gap="xs">
          <FormTextField name="note" label={t('adjust.reason')} />
          {kind !== 'count' && (
            <ChipRow
              wrap
              label={t('adjust.usualReasons')}
              options={reasonsOf(kind).map(label => ({label, value: label}))}
              value={note}
              onChange={value => void form.setFieldValue('note', value)}
            />
          )}
        </Column>
        <Outcome item={item} outcome={outcome} />
        <FormError />
      </FormSheet>
    </Form>
  );
}
