import type {OrderEvent, OrderEventType} from '@erp/domain';
import {
  CollapsibleSection,
  Column,
  IconTile,
  Row,
  Text,
  type IconName,
  type Tone,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../../shared';
import {ORDER_STATUS_TONES as TONES} from '../../data/statuses';

const LOOKS: Record<OrderEventType, {icon: IconName; tone: Tone}> = {
  created: {icon: 'plus', tone: TONES.draft},
  edited: {icon: 'pencil-outline', tone: TONES.draft},
  confirmed: {icon: 'check', tone: TONES.confirmed},
  shipped: {icon: 'truck-outline', tone: TONES.shipped},
  received: {icon: 'tray-arrow-down', tone: TONES.received},
  invoiced: {icon: 'receipt-text-outline', tone: TONES.invoiced},
  invoiceCancelled: {icon: 'undo', tone: TONES.cancelled},
  takenBack: {icon: 'keyboard-return', tone: 'caution'},
  returned: {icon: 'keyboard-return', tone: 'caution'},
  returnCancelled: {icon: 'undo', tone: TONES.cancelled},
  mapped: {icon: 'link-variant', tone: 'accent'},
  unsupplied: {icon: 'package-variant-remove', tone: 'error'},
  flagged: {icon: 'flag-outline', tone: 'caution'},
  flagCleared: {icon: 'flag-checkered', tone: 'accent'},
  cancelled: {icon: 'close', tone: TONES.cancelled},
};

function EventRow({event}: {event: OrderEvent}): ReactElement {
  const t = useT('orders');
  const word = useT('prices');
  const format = useFormat();
  return (
    <Row gap="md">
      <IconTile {...LOOKS[event.type]} size={32} />
      <Column grow gap="none">
        <Text>{t(`events.${event.type}`)}</Text>
        {event.override && (
          <Text variant="label" tone="caution">
            {t('detail.override')}
          </Text>
        )}
        {event.overrideCredit && (
          <Text variant="label" tone="caution">
            {word('credit.overridden')}
          </Text>
        )}
        <Text variant="caption">
          {`${event.userName} · ${format.dateTime(event.at)}`}
        </Text>
      </Column>
    </Row>
  );
}

/** Who did what, the latest first. */
export function Timeline({events}: {events: OrderEvent[]}): ReactElement {
  const t = useT('orders');
  return (
    <CollapsibleSection
      testID="timeline"
      icon="history"
      title={t('detail.timeline')}
      summary={String(events.length)}
    >
      {events
        .map((event, index) => <EventRow key={index} event={event} />)
        .reverse()}
    </CollapsibleSection>
  );
}
