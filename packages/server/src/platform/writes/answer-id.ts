import {digest} from '../secrets';

/** 132 bits, too many to meet another by chance or by trying. */
const LENGTH = 22;

/** What the first answer under a sender's idempotency key is stored by. Stored data depends on it. */
export function answerId(
  workspaceId: string,
  senderId: string,
  key: string,
): string {
  return digest(`${workspaceId} ${senderId} ${key}`).slice(0, LENGTH);
}
