import {searchKey} from '@erp/domain';
import {useQuery} from '@tanstack/react-query';
import {sortBy} from 'es-toolkit';
import {getTimeZone} from 'react-native-localize';
import type {Loaded} from '../../../data';

export interface TimeZone {
  name: string;
  /** The other names of the same zone. */
  group: string[];
  mainCities: string[];
  searchText: string;
}

const UTC: TimeZone = {
  name: 'UTC',
  group: ['UTC'],
  mainCities: [],
  searchText: 'utc gmt',
};

export const timeZoneLabel = (name: string): string =>
  name.replaceAll('_', ' ');

/** Phones' `Intl` lists no zones, and the table is too large for the app's first load. */
async function loadTimeZones(): Promise<TimeZone[]> {
  const {rawTimeZones} = await import('@vvo/tzdb');
  const zones = rawTimeZones.map(
    ({name, group, mainCities, countryName, alternativeName}) => ({
      name,
      group,
      mainCities,
      searchText: searchKey(
        [...group, ...mainCities, countryName, alternativeName].join(' '),
      ),
    }),
  );
  return [...zones, UTC];
}

/** The zones with every typed word in a name, city or country. The chosen one and the device's come first. */
export function useTimeZones(
  search: string,
  chosen: string,
): Loaded<TimeZone[]> {
  const {data, isLoading, error, refetch} = useQuery({
    queryKey: ['timeZones'],
    queryFn: loadTimeZones,
  });
  const words = searchKey(search).split(/\s+/);
  const device = getTimeZone();
  const found = data?.filter(zone =>
    words.every(word => zone.searchText.includes(word)),
  );
  return {
    data:
      found &&
      sortBy(found, [
        zone => !zone.group.includes(chosen),
        zone => !zone.group.includes(device),
        'name',
      ]),
    loading: isLoading,
    error,
    retry: refetch,
  };
}
