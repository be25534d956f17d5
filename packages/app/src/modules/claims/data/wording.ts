import {
  soldLineOf,
  type Claim,
  type ClaimLine,
  type ClaimStatus,
  type Order,
} from '@erp/domain';
import type {Tone} from '@erp/ui';

export const CLAIM_TONES: Record<ClaimStatus, Tone> = {
  expected: 'progress',
  received: 'success',
  outdated: 'error',
  closed: 'neutral',
  withdrawn: 'neutral',
};

export function typeOf({
  bringsGoods,
  lines,
}: Claim): 'refund' | 'exchange' | 'other' {
  if (!bringsGoods) return 'other';
  return lines.some(line => line.exchangedQty > 0) ? 'exchange' : 'refund';
}

export function goodsOf(
  line: ClaimLine,
  order: Order | null | undefined,
): string {
  return `${line.qty} × ${(order && soldLineOf(order, line)?.description) ?? line.description}`;
}
