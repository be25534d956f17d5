import {isEdit, queueingOf, type PendingChange} from '@erp/client';
import {
  contentOf,
  differences,
  FIELDS,
  type Collection,
  type Workspace,
} from '@erp/domain';
import {uniq} from 'es-toolkit';
import {
  useFormat,
  useLanguage,
  useT,
  useText,
  type TextKey,
} from '../../../shared';
import {useRecordDisplay} from './records';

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

export function useSyncWords(workspace?: Workspace): SyncWords {
  const t = useT('sync');
  const text = useText();
  const format = useFormat(workspace);
  const language = useLanguage();

  const displayOf = useRecordDisplay();

  const field = (name: string): string => FIELDS[name]?.[language] ?? name;

  function value(entity: Collection, name: string, given: unknown): string {
    if (given === null || given === undefined) return t('conflict.empty');
    if (typeof given === 'boolean')
      return t(given ? 'conflict.yes' : 'conflict.no');
    if (typeof given === 'object')
      return Object.values(given).join(' / ') || t('conflict.empty');
    const plain = String(given);
    const holds = FIELDS[name]?.holds;
    if (holds === 'percent') return format.percent(Number(plain));
    if (holds && holds !== 'text') return format[holds](plain);
    const choices = displayOf(entity).choices?.[name];
    return choices ? text(`${choices}.${plain}` as TextKey) : plain;
  }

  function particulars(change: PendingChange): string {
    const {command, payload, entity, base} = change;
    const {shows} = queueingOf(command);
    if (shows)
      return shows
        .filter(name => payload[name] !== undefined)
        .map(name => `${field(name)}: ${value(entity, name, payload[name])}`)
        .join(', ');
    const seen = base && isEdit(command) ? contentOf(entity, base) : {};
    const names = differences(seen, payload, seen).map(
      each => each.part?.list ?? each.field ?? '',
    );
    return uniq(names).map(field).join(', ');
  }

  return {
    field,
    value,
    reason: ({refusal}) =>
      refusal?.wording?.[language] ?? refusal?.message ?? '',
    title: ({command}) => queueingOf(command).title[language],
    detail: change =>
      [change.label, particulars(change)].filter(Boolean).join(' · '),
  };
}
