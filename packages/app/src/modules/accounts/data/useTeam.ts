import {defineQuery} from '@erp/client';
import type {Membership} from '@erp/domain';
import {sortBy} from 'es-toolkit';
import {useLocalQuery, type Loaded} from '../../../data';

const team = defineQuery<null, Membership[]>({
  name: 'team',
  reads: ['memberships'],
  run: async ({records}) =>
    sortBy(await records.find('memberships', 'status', ['active', 'invited']), [
      'status',
      'createdAt',
    ]),
});

/** The members, and then those who are invited. */
export function useTeam(): Loaded<Membership[]> {
  return useLocalQuery(team, null);
}
