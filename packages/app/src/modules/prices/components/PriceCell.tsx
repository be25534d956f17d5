import {
  field,
  fieldErrorsOf,
  toPrice,
  type Decimal,
  type Wording,
} from '@erp/domain';
import {showToast} from '@erp/ui';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {StyleSheet, type TextInput} from 'react-native';
import {withRetryToast} from '../../../data';
import {DecimalField, useFormat, useT} from '../../../shared';

const schema = field.shape({price: field.price().nullable()});
const faultOf = (price?: string): Wording | undefined =>
  fieldErrorsOf(schema, {price}).price;

interface PriceCellProps {
  name: string;
  price: Decimal | null;
  /** While it is empty, its product's price in the list applies. */
  followsProduct: boolean;
  onSave(price: Decimal | null): Promise<unknown>;
  onNext(): void;
  ref: Ref<TextInput>;
}

/** Saves itself when it is left, also by scrolling away or leaving the screen. */
export function PriceCell({
  name,
  price,
  followsProduct,
  onSave,
  onNext,
  ref,
}: PriceCellProps): ReactElement {
  const t = useT('prices');
  const format = useFormat();
  const [typed, setTyped] = useState<string>();
  // No state, since leaving the field may take a scanned code out of it just before it is saved.
  const unsaved = useRef<string>(undefined);
  const fault = faultOf(typed);

  function save(): void {
    const text = unsaved.current;
    if (text === undefined || faultOf(text)) return;
    unsaved.current = undefined;
    const next = text ? toPrice(text) : null;
    void withRetryToast(async () => {
      if (next !== price) await onSave(next);
    });
  }

  const leave = useEffectEvent(() =>
    fault
      ? showToast({
          tone: 'error',
          message: t('table.notSaved', {name, reason: format.wording(fault)}),
        })
      : save(),
  );
  useEffect(() => () => leave(), []);
  // The typed text stays until the stored price has followed, so the old one never flashes.
  useEffect(() => {
    if (unsaved.current === undefined) setTyped(undefined);
  }, [price]);

  return (
    <DecimalField
      ref={ref}
      hideLabel
      label={t('table.priceOf', {name})}
      value={typed ?? price ?? ''}
      placeholder={followsProduct ? t('table.asProduct') : undefined}
      suffix={(typed ?? price) ? format.currency : undefined}
      error={fault && format.wording(fault)}
      inputStyle={styles.input}
      enterKeyHint="next"
      blurOnSubmit={false}
      onChange={text => {
        unsaved.current = text;
        setTyped(text);
      }}
      onBlur={save}
      onSubmitEditing={() => {
        save();
        if (!fault) onNext();
      }}
    />
  );
}

const styles = StyleSheet.create({input: {textAlign: 'right'}});
