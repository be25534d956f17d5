import {compact, sortBy, uniq} from 'es-toolkit';
import {seriesOf, type CalendarDate, type RecordReader} from '../core';
import {
  isSeries,
  seriesState,
  type LostNumber,
  type SeriesState,
} from '../numbering';
import {ORDER_KIND_RULES} from '../orders';

const MOST_LISTED = 500;

export interface SeriesList {
  items: SeriesState[];
  /** Documents that devices remember and the server lacks; the first 500 by number. */
  lost: LostNumber[];
  /** The earlier documents whose numbers others got before the server knew of them; likewise. */
  givenTwice: LostNumber[];
}

/** This year's series, used or not, and then every other one that has a counter. */
export async function listSeries(
  records: RecordReader,
  workspaceId: string,
  counts: Record<string, number>,
  today: CalendarDate,
): Promise<SeriesList> {
  const [profile] = await records.get('eInvoiceProfiles', [workspaceId]);
  const kinds = Object.values(ORDER_KIND_RULES);
  const legal = compact([
    profile?.eInvoiceSeries,
    profile?.eArchiveSeries,
    profile?.internetSeries,
  ]);
  const yearOf = (series: string): number => Number(series.slice(-4));
  const all = uniq([
    ...kinds.map(kind => seriesOf(kind.invoicePrefix, today)),
    ...legal.map(letters => letters + today.slice(0, 4)),
    ...kinds.map(kind => seriesOf(kind.prefix, today)),
    ...Object.keys(counts).filter(isSeries),
  ]).sort((a, b) => yearOf(b) - yearOf(a));
  const numbersThatAre = async (
    fate: LostNumber['fate'],
  ): Promise<LostNumber[]> =>
    sortBy(await records.find('lostNumbers', 'fate', [fate]), ['id']).slice(
      0,
      MOST_LISTED,
    );
  const items: SeriesState[] = [];
  for (const series of all) {
    items.push(await seriesState(records, series, counts[series] ?? 0));
  }
  return {
    items,
    lost: await numbersThatAre('lost'),
    givenTwice: await numbersThatAre('givenTwice'),
  };
}
