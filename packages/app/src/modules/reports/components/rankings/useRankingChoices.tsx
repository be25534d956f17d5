import {MOST_RANKED, RANKED_BY, type RankedBy} from '@erp/domain';
import {ChipRow, Row} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRecord} from '../../../../data';
import {useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {GroupFilterFields} from '../../../catalog';
import {ActiveFilter} from '../../../lists';

export type RankingParams = Partial<
  Record<'by' | 'category' | 'brand' | 'productId', string>
>;

export interface RankingChoices {
  query: RankingParams & {by: RankedBy; limit: number};
  /** Absent once no more rows can be asked for. */
  showMore?: () => void;
  /** Only the limit has grown, so the rows on screen can stay while more come. */
  isExtending: boolean;
  /** The controls that change the query. */
  fields: ReactElement;
}

const ROW_LIMITS = [20, 100, 300, MOST_RANKED];

/** How a ranking is grouped and narrowed, which its URL keeps. */
export function useRankingChoices(params: RankingParams): RankingChoices {
  const t = useT('reports');
  const {setParams} = useAppNavigation();
  const chosen = JSON.stringify(params);
  const [extended, setExtended] = useState({chosen, step: 0});
  const step = extended.chosen === chosen ? extended.step : 0;
  const {category, brand, productId} = params;
  const by = RANKED_BY.find(each => each === params.by) ?? 'product';
  const productName =
    useRecord('products', productId).data?.name ?? t('ranking.by.product');
  const change = (next: RankingParams): void => setParams<'DeadStock'>(next);
  return {
    query: {
      by,
      category,
      brand,
      productId,
      limit: ROW_LIMITS[step] ?? MOST_RANKED,
    },
    showMore:
      step < ROW_LIMITS.length - 1
        ? () => setExtended({chosen, step: step + 1})
        : undefined,
    isExtending: step > 0,
    fields: (
      <>
        <ChipRow
          label={t('ranking.groupBy')}
          options={RANKED_BY.map(value => ({
            value,
            label: t(`ranking.by.${value}`),
          }))}
          value={by}
          onChange={next => change({by: next})}
        />
        {productId ? (
          <Row>
            <ActiveFilter
              label={productName}
              onRemove={() => change({productId: undefined, by: undefined})}
            />
          </Row>
        ) : (
          <GroupFilterFields value={{category, brand}} onChange={change} />
        )}
      </>
    ),
  };
}
