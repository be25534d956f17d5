import type {Return} from '@erp/domain';
import type {Tone} from '@erp/ui';
import {useT} from '../../../shared';

const TONES = {
  issued: 'caution',
  exchanged: 'info',
  cancelled: 'error',
} satisfies Record<string, Tone>;

export function useReturnBadge(): (record: Return) => {
  label: string;
  tone: Tone;
} {
  const t = useT('returns');
  return ({status, exchangeOrderId}) => {
    const state = status === 'issued' && exchangeOrderId ? 'exchanged' : status;
    return {label: t(`status.${state}`), tone: TONES[state]};
  };
}
