import {
  CHANNELS,
  isCalendarDate,
  MARKETPLACE_NAMES,
  type Channel,
  type OrderKind,
} from '@erp/domain';
import {ChoiceField, PickerField, Row, Sheet} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRecord} from '../../../../data';
import {useFormat, useT} from '../../../../shared';
import {ContactPicker} from '../../../contacts';
import {ActiveFilter, FilterButton} from '../../../lists';
import {DateFilterSheet} from './DateFilterSheet';

export interface DocumentFilters {
  from?: string;
  to?: string;
  contactId?: string;
  channel?: Channel;
}

export const NO_FILTERS: DocumentFilters = {
  from: undefined,
  to: undefined,
  contactId: undefined,
  channel: undefined,
};

/** Narrows a list of orders or invoices by dates, contact and, where offered, channel. `params` may come from a URL. */
export function useDocumentFilters(
  params: DocumentFilters,
  onChange: (change: DocumentFilters) => void,
  {kind, hasChannels}: {kind: OrderKind; hasChannels?: boolean},
): {
  filters: DocumentFilters;
  isNarrowed: boolean;
  button: ReactElement;
  chips: ReactElement;
} {
  const t = useT('lists');
  const format = useFormat();
  const [open, setOpen] = useState<'filters' | 'dates' | 'contact'>();
  const {from = '', to = '', contactId} = params;
  const dates =
    isCalendarDate(from) && isCalendarDate(to) ? {from, to} : undefined;
  const channel = CHANNELS.find(each => hasChannels && each === params.channel);
  const contactWord = useT('orders')(`${kind}.contact`);
  const contactName = useRecord('contacts', contactId).data?.name;
  const range = dates && [...new Set([from, to])].map(format.date).join(' – ');
  const nameOf = (each: Channel): string =>
    each === 'direct' ? t('filters.direct') : MARKETPLACE_NAMES[each];
  const isNarrowed = Boolean(dates || contactId || channel);
  const onClose = (): void => setOpen(undefined);
  function apply(change: DocumentFilters): void {
    onClose();
    onChange(change);
  }
  const chip = (
    filter: string | undefined,
    without: DocumentFilters,
  ): ReactElement | null =>
    filter ? (
      <ActiveFilter label={filter} onRemove={() => onChange(without)} />
    ) : null;

  return {
    filters: {...dates, contactId, channel},
    isNarrowed,
    chips: (
      <Row wrap gap="xs">
        {chip(range, {from: undefined, to: undefined})}
        {chip(contactId && (contactName ?? contactWord), {
          contactId: undefined,
        })}
        {chip(channel && nameOf(channel), {channel: undefined})}
      </Row>
    ),
    button: (
      <>
        <FilterButton
          isNarrowed={isNarrowed}
          onPress={() => setOpen('filters')}
        />
        <Sheet
          visible={open === 'filters'}
          title={t('filters.title')}
          onClose={onClose}
        >
          <PickerField
            label={t('filters.dates')}
            text={range}
            placeholder={t('common:all')}
            onPress={() => setOpen('dates')}
          />
          <PickerField
            label={contactWord}
            text={contactName}
            placeholder={t('common:all')}
            onPress={() => setOpen('contact')}
          />
          {hasChannels && (
            <ChoiceField
              label={t('columns.channel')}
              options={[
                {value: undefined, label: t('common:all')},
                ...CHANNELS.map(value => ({value, label: nameOf(value)})),
              ]}
              value={channel}
              onChange={chosen => apply({channel: chosen})}
            />
          )}
        </Sheet>
        {open === 'dates' && (
          <DateFilterSheet dates={dates} onApply={apply} onClose={onClose} />
        )}
        <ContactPicker
          visible={open === 'contact'}
          existingOnly
          type={kind === 'sales' ? 'customer' : 'supplier'}
          onPick={({id}) => apply({contactId: id})}
          onClose={onClose}
        />
      </>
    ),
  };
}
