import {conflictOf, isEdit, itemsById, type PendingChange} from '@erp/client';
import {
  itemName,
  type Collection,
  type Content,
  type OptionValues,
  type PartList,
} from '@erp/domain';
import {uniq} from 'es-toolkit';
import {useLocalQuery} from '../../../data';
import {
  useFormat,
  useLanguage,
  useT,
  useText,
  type TextKey,
} from '../../../shared';
import {en} from '../translations';

const MONEY = [
  'amount',
  'paidAmount',
  'purchasePrice',
  'salePrice',
  'unitPrice',
];
const PERCENTS = ['discountPct', 'vatRate'];
const QUANTITIES = ['qty', 'reorderLevel', 'paymentTermsDays'];

export const isFigure = (field: string): boolean =>
  [...MONEY, ...PERCENTS, ...QUANTITIES].includes(field);

/** Says changes, fields and values in the user's words. */
export interface SyncWords {
  title(change: Pick<PendingChange, 'command'>): string;
  /** The record, and what was done to it if the title does not tell. */
  detail(change: PendingChange): string;
  /** Why it was refused. */
  reason(change: PendingChange): string;
  field(name: string): string;
  value(entity: Collection, field: string, value: unknown): string;
}

export function useSyncWords(): SyncWords {
  const t = useT('sync');
  const text = useText();
  const format = useFormat();
  const language = useLanguage();

  const field = (name: string): string =>
    name in en.fields ? t(`fields.${name as keyof typeof en.fields}`) : name;

  function value(entity: Collection, name: string, given: unknown): string {
    if (given === null || given === undefined) return t('conflict.empty');
    if (typeof given === 'boolean')
      return t(given ? 'conflict.yes' : 'conflict.no');
    if (typeof given === 'object')
      return Object.values(given).join(' / ') || t('conflict.empty');
    const plain = String(given);
    if (MONEY.includes(name)) return format.money(plain);
    if (PERCENTS.includes(name)) return format.percent(Number(plain));
    if (QUANTITIES.includes(name)) return format.quantity(plain);
    if (name === 'date') return format.date(plain);
    const choices = {
      status: `${entity}:status`,
      type: 'contacts:types',
      unit: 'catalog:units',
    }[name];
    return choices ? text(`${choices}.${plain}` as TextKey) : plain;
  }

  function particulars(change: PendingChange): string {
    const {command, payload, entity, base} = change;
    if (command === 'recordPayment')
      return value(entity, 'amount', payload.amount);
    if (command === 'adjustStock')
      return value(entity, 'qty', payload.qty).replace(/^\d/, '+$&');
    const edited = isEdit(command) ? conflictOf(change, base) : null;
    const names = edited?.differences.map(
      each => each.part?.list ?? each.field ?? '',
    );
    return uniq(names ?? [])
      .map(field)
      .join(', ');
  }

  return {
    field,
    value,
    reason: ({refusal}) =>
      refusal?.wording?.[language] ?? refusal?.message ?? '',
    title: ({command}) =>
      command in en.commands
        ? t(`commands.${command as keyof typeof en.commands}`)
        : t('commands.other'),
    detail: change =>
      [change.label, particulars(change)].filter(Boolean).join(' · '),
  };
}

/** The name of an order's line or a product's variant. */
export function usePartName(
  part: {list: PartList; content: Content} | null,
): string | null {
  const t = useT('sync');
  const {
    variantId,
    options = {},
    sku,
  } = (part?.content ?? {}) as {
    variantId?: string;
    options?: OptionValues;
    sku?: string;
  };
  const {data} = useLocalQuery(itemsById, [variantId ?? ''], {
    enabled: !!variantId,
  });
  if (part?.list !== 'lines')
    return part && (Object.values(options).join(' / ') || (sku ?? ''));
  const item = data?.[variantId ?? ''];
  return item ? itemName(item) : data ? t('conflict.unknown') : '';
}
