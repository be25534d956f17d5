import {uniqBy} from 'es-toolkit';
import {useRef, useState} from 'react';
import {Platform} from 'react-native';
import {useLocalQuery, useStore, withRetryToast} from '../../../data';
import type {ListDefinition, ListFilter} from './definition';

export const MOST_SELECTED = 500;

export interface Selection<Row> {
  /** As they are now. One that has left the list is no longer selected. */
  rows: Row[];
  isAll: boolean;
  has(row: Row): boolean;
  /** With Shift held, also every row back to the last one toggled. */
  toggle(row: Row): void;
  selectAll(): Promise<void>;
  clear(): void;
}

const isShiftHeld = (): boolean =>
  Platform.OS === 'web' &&
  Boolean((window.event as MouseEvent | undefined)?.shiftKey);

/** Ends when the filter changes, so that an action never reaches rows that are out of the list. */
export function useSelection<Filter extends ListFilter, Row>(
  {query, idOf}: ListDefinition<Filter, Row>,
  filter: Filter,
  loaded: Row[] = [],
): Selection<Row> {
  const store = useStore();
  const scope = JSON.stringify(filter);
  const none = {scope, ids: new Set<string>(), reachesUnloaded: false};
  const [state, setState] = useState(none);
  if (state.scope !== scope) setState(none);
  const {ids, reachesUnloaded} = state;
  const anchor = useRef('');
  const everything = {...filter, limit: MOST_SELECTED, offset: 0};
  const {data = []} = useLocalQuery(query, everything, {
    enabled: reachesUnloaded,
  });
  const listed = reachesUnloaded ? uniqBy([...loaded, ...data], idOf) : loaded;
  const has = (row: Row): boolean => ids.has(idOf(row));
  const rows = listed.filter(has);

  return {
    rows,
    has,
    isAll: rows.length > 0 && rows.length === listed.length,
    toggle(row) {
      const order = listed.map(idOf);
      const to = order.indexOf(idOf(row));
      const from =
        rows.length > 0 && isShiftHeld() ? order.indexOf(anchor.current) : -1;
      const range =
        from < 0
          ? [idOf(row)]
          : order.slice(Math.min(from, to), Math.max(from, to) + 1);
      const next = new Set(rows.map(idOf));
      range.forEach(id => (has(row) ? next.delete(id) : next.add(id)));
      anchor.current = idOf(row);
      setState({...state, ids: next});
    },
    selectAll: () =>
      withRetryToast(async () => {
        const all = await store.read(query, everything);
        setState({scope, ids: new Set(all.map(idOf)), reachesUnloaded: true});
      }),
    clear: () => setState(none),
  };
}
