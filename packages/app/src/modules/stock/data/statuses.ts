import type {CountStatus, StockCount} from '@erp/domain';
import type {Tone} from '@erp/ui';
import type {Translate} from '../../../shared';

export const COUNT_TONES: Record<CountStatus, Tone> = {
  open: 'progress',
  posted: 'success',
  cancelled: 'error',
};

export function scopeText(t: Translate<'stock'>, count: StockCount): string {
  return count.followUpOf
    ? t('counts.followUp')
    : [count.category, count.brand].filter(Boolean).join(' · ') ||
        t('counts.everything');
}
