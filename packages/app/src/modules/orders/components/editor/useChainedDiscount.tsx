import {isChained, readDiscount} from '@erp/domain';
import {Chip, Row, Text, useIsWide, type TextFieldProps} from '@erp/ui';
import {useRef, useState, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {useFormat, useT} from '../../../../shared';

interface ChainedDiscount {
  field: Pick<TextFieldProps, 'ref' | 'selectTextOnFocus'> & {
    onFocus: () => void;
  };
  /** Goes under the field: what the chain comes to, and the plus that a number pad lacks. */
  aid: ReactElement | null;
}

/** Lets a percent field take a chain such as 10+5. */
export function useChainedDiscount(
  text: string,
  onChange: (text: string) => void,
): ChainedDiscount {
  const t = useT('orders');
  const format = useFormat();
  const wide = useIsWide();
  const ref = useRef<TextInput>(null);
  const [wasFocused, setWasFocused] = useState(false);
  const isOpenEnded = text.endsWith('+');
  const field = {
    ref,
    selectTextOnFocus: !isOpenEnded,
    onFocus: () => setWasFocused(true),
  };
  const offersPlus = wasFocused && !wide && text !== '';
  const read = (offersPlus || isChained(text)) && readDiscount(text);
  if (!read || read.fault) return {field, aid: null};

  function chain(): void {
    if (!isOpenEnded) onChange(`${text}+`);
    // Once the field no longer selects its text on focus.
    setTimeout(() => ref.current?.focus());
  }
  const outcome = read.exactly.eq(read.percent) ? 'exact' : 'rounded';
  return {
    field,
    aid: (
      <Row wrap justify="flex-end">
        {isChained(text) && (
          <Text variant="label">
            {t(`chain.${outcome}`, {percent: format.percent(read.percent)})}
          </Text>
        )}
        {offersPlus && (
          <Chip
            icon="plus"
            label={t('chain.add')}
            tabIndex={-1}
            onPress={chain}
          />
        )}
      </Row>
    ),
  };
}
