import type {CreditFigures} from '@erp/domain';
import {Button, Column, Divider, KeyValue, Notice, Sheet} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';

interface CreditSheetProps {
  credit: CreditFigures;
  /** An owner's way on. */
  override: {label: string; onPress(): unknown} | undefined;
  onClose(): void;
}

/** The figures behind a refusal for the credit limit. */
export function CreditSheet({
  credit,
  override,
  onClose,
}: CreditSheetProps): ReactElement {
  const t = useT('prices');
  const {money} = useFormat();
  const figure = (
    name: keyof CreditFigures,
  ): {label: string; value: string} => ({
    label: t(`credit.${name}`),
    value: money(credit[name]),
  });
  return (
    <Sheet
      title={t('credit.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            variant="outlined"
            tone="neutral"
            label={t('common:back')}
            onPress={onClose}
          />
          {override && <Button grow tone="caution" {...override} />}
        </>
      }
    >
      {!override && <Notice tone="error" message={t('credit.refused')} />}
      <Column gap="sm">
        <KeyValue {...figure('balance')} />
        <KeyValue {...figure('openOrders')} />
        <KeyValue {...figure('order')} />
        <Divider />
        <KeyValue {...figure('limit')} />
        <KeyValue {...figure('excess')} strong tone="error" />
      </Column>
    </Sheet>
  );
}
