import {mapKeys, mapValues, pickBy} from 'es-toolkit';
import {createContext, useContext} from 'react';

export type Params = Record<string, string | undefined>;

// The record beside a list lives in the list's URL: `?selected=<id>&selected.variantId=<id>`.
const SELECTED = 'selected';
const PREFIX = `${SELECTED}.`;

const isSelectionKey = (key: string): boolean =>
  key === SELECTED || key.startsWith(PREFIX);
const selectionPart = (params: Params): Params =>
  pickBy(params, (_, key) => isSelectionKey(key));

export const withoutSelection = (params: Params): Params =>
  pickBy(params, (_, key) => !isSelectionKey(key));

/** The detail screen's parameters, if a record is selected. */
export function selectionOf(params: Params): Params | undefined {
  if (!params[SELECTED]) return undefined;
  return mapKeys(selectionPart(params), (_, key) =>
    key === SELECTED ? 'id' : key.slice(PREFIX.length),
  );
}

/** What to merge into the list's parameters to select another record, or none. */
export function selecting(
  detail: Params | undefined,
  listParams: Params = {},
): Params {
  return {
    ...mapValues(selectionPart(listParams), () => undefined),
    ...mapKeys(detail ?? {}, (_, key) =>
      key === 'id' ? SELECTED : PREFIX + key,
    ),
  };
}

export const SelectedIdContext = createContext<string | undefined>(undefined);

/** In a list screen: the id of the record that is open beside it. */
export const useSelectedId = (): string | undefined =>
  useContext(SelectedIdContext);

/** True inside the detail that stands beside a list. */
export const InPaneContext = createContext(false);
