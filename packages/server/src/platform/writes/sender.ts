import {activeMembers, demand, type RecordReader} from '@erp/domain';
import {notMember, unauthenticated} from '../callers';
import type {WriteOrigin} from './unit';

/**
 * The origin with its sender's present role. A request is let in on its headers,
 * and its sender may be removed while its body arrives or it waits for the lock.
 */
export async function withPresentRole(
  origin: WriteOrigin,
  records: RecordReader,
  apiKeyIds: string[],
): Promise<WriteOrigin> {
  const {actor, sender} = origin;
  if (!sender) {
    return origin;
  }
  if (sender.isApiKey) {
    if (!apiKeyIds.some(id => id === actor.userId)) {
      throw unauthenticated();
    }
    return origin;
  }
  const team = await activeMembers(records);
  const role = team.find(member => member.userId === actor.userId)?.role;
  if (!role) {
    throw notMember();
  }
  if (sender.permissions) {
    demand(role, ...sender.permissions);
  }
  return role === actor.role ? origin : {...origin, actor: {...actor, role}};
}
