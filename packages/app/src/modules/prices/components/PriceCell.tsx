import {field, fieldErrorsOf, toPrice, type Decimal} from '@erp/domain';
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

interface PriceCellProps {
  name: string;
  price: Decimal | null;
  /** What applies while it is empty. */
  fallback: Decimal | undefined;
  onSave(price: Decimal | null): Promise<unknown>;
  onNext(): void;
  ref: Ref<TextInput>;
}

/** Saves itself when it is left, also by scrolling away or leaving the screen. */
export function PriceCell({
  name,
  price,
  fallback,
  onSave,
  onNext,
  ref,
}: PriceCellProps): ReactElement {
  const t = useT('prices');
  const format = useFormat();
  const [typed, setTyped] = useState<string>();
  const isUnsaved = useRef(false);
  const fault = typed ? fieldErrorsOf(schema, {price: typed}).price : undefined;

  function save(): void {
    if (!isUnsaved.current || fault) return;
    isUnsaved.current = false;
    const next = typed ? toPrice(typed) : null;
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
    if (!isUnsaved.current) setTyped(undefined);
  }, [price]);

  return (
    <DecimalField
      ref={ref}
      hideLabel
      label={t('table.priceOf', {name})}
      value={typed ?? price ?? ''}
      placeholder={fallback && format.number(fallback)}
      suffix={format.currency}
      error={fault && format.wording(fault)}
      inputStyle={styles.input}
      enterKeyHint="next"
      blurOnSubmit={false}
      onChange={text => {
        isUnsaved.current = true;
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
