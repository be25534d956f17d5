import type {PagedQuery} from '@erp/client';
import type {IconName} from '@erp/ui';
import type {ReactElement} from 'react';
import {usePagedQuery, type PagedList} from '../../../data';
import type {TextKey} from '../../../shared';
import {useRegistry} from '../../../shell';

/** A list on a contact's screen. The module that owns the records declares it, so that contacts import none of them. */
export interface ContactHistory<Row = unknown> {
  label: TextKey;
  empty: {icon: IconName; message: TextKey};
  query: PagedQuery<{contactId: string}, Row>;
  keyOf(row: Row): string;
  renderRow(row: Row): ReactElement;
}

declare module '../../../shell/module' {
  interface AppModule {
    contactHistory?: ContactHistory;
  }
}

export function useContactHistories(): ContactHistory[] {
  return useRegistry().modules.flatMap(module => module.contactHistory ?? []);
}

/** Each row names its history, since the last one's rows stay on screen while the next loads. */
export function useHistoryRows(
  history: ContactHistory,
  contactId: string,
): PagedList<{history: ContactHistory; row: unknown}> {
  const {name, reads, run} = history.query;
  return usePagedQuery<
    {contactId: string},
    {history: ContactHistory; row: unknown}
  >(
    {
      name: `${name} of a contact`,
      reads,
      run: async (reader, page) =>
        (await run(reader, page)).map(row => ({history, row})),
    },
    {contactId},
  );
}
