import {itemsById, stockHolds, type StockHold} from '@erp/client';
import {itemName, missingQty, type Item, type Shortage} from '@erp/domain';
import {
  Button,
  Column,
  Divider,
  Notice,
  Row,
  Sheet,
  Text,
  type TextTone,
} from '@erp/ui';
import {Fragment, type ReactElement} from 'react';
import {useLocalQuery} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {HolderRows} from './HolderRows';

export type ShortStep =
  'confirm' | 'save' | 'ship' | 'sell' | 'return' | 'cancel';

export interface ShortageSheetProps {
  step: ShortStep;
  orderId: string;
  shortages: Shortage[];
  canOverride: boolean;
  onOverride: () => Promise<void>;
  onCut?: () => Promise<void>;
  onClose: () => void;
}

function Figure(props: {
  label: string;
  qty: string;
  tone?: TextTone;
}): ReactElement {
  return (
    <Column grow gap="none">
      <Text variant="small" tone="muted">
        {props.label}
      </Text>
      <Text variant="title" tone={props.tone}>
        {useFormat().quantity(props.qty)}
      </Text>
    </Column>
  );
}

function ShortVariant({
  shortage,
  item,
  holders,
  onHand,
  onLeave,
}: {
  shortage: Shortage;
  item: Item | undefined;
  holders: StockHold[];
  onHand: boolean;
  onLeave: () => void;
}): ReactElement {
  const t = useT('orders');
  const {wanted, available} = shortage;
  return (
    <Column gap="xs" testID="shortage">
      <Text variant="strong">{item && itemName(item)}</Text>
      <Row>
        <Figure label={t('shortage.wanted')} qty={wanted} />
        <Figure
          label={t(onHand ? 'shortage.onHand' : 'shortage.available')}
          qty={available}
        />
        <Figure
          label={t('shortage.missing')}
          qty={missingQty(shortage)}
          tone="error"
        />
        {item && item.variant.incomingQty !== '0' && (
          <Figure
            label={t('shortage.incoming')}
            qty={item.variant.incomingQty}
            tone="info"
          />
        )}
      </Row>
      <HolderRows holders={holders} onLeave={onLeave} />
    </Column>
  );
}

/** What is short, who holds the rest, and the ways on that the role has. */
export function ShortageSheet({
  step,
  orderId,
  shortages,
  canOverride,
  onOverride,
  onCut,
  onClose,
}: ShortageSheetProps): ReactElement {
  const t = useT('orders');
  const onHand = ['ship', 'return', 'cancel'].includes(step);
  const variantIds = shortages.map(shortage => shortage.variantId);
  const items = useLocalQuery(itemsById, variantIds).data;
  const holds = useLocalQuery(stockHolds, variantIds, {enabled: !onHand}).data;
  const holdersOf = (variantId: string): StockHold[] =>
    (holds ?? []).filter(
      hold => hold.variantId === variantId && hold.orderId !== orderId,
    );
  return (
    <Sheet
      title={t('shortage.title')}
      onClose={onClose}
      footer={
        canOverride ? (
          <>
            {onCut && (
              <Button
                grow
                variant="outlined"
                label={t('shortage.cut')}
                onPress={onCut}
              />
            )}
            <Button
              grow
              tone="caution"
              label={t(`shortage.${step}`)}
              onPress={onOverride}
            />
          </>
        ) : (
          <Button
            grow
            variant="outlined"
            tone="neutral"
            label={t('common:back')}
            onPress={onClose}
          />
        )
      }
    >
      {!canOverride && <Notice tone="error" message={t('shortage.refused')} />}
      {shortages.map((shortage, index) => (
        <Fragment key={shortage.variantId}>
          {index > 0 && <Divider />}
          <ShortVariant
            shortage={shortage}
            item={items?.[shortage.variantId]}
            holders={holdersOf(shortage.variantId)}
            onHand={onHand}
            onLeave={onClose}
          />
        </Fragment>
      ))}
    </Sheet>
  );
}
