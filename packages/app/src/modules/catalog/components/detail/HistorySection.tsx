import {
  isReturnNumber,
  momentOf,
  variantLabel,
  type ProductWithVariants,
  type StockMovement,
  type Variant,
} from '@erp/domain';
import {
  BelowFold,
  Button,
  Chip,
  CollapsibleSection,
  Column,
  Divider,
  ListRow,
  LoadingState,
  Notice,
  Row,
  Text,
  type IconName,
} from '@erp/ui';
import {compact, keyBy} from 'es-toolkit';
import {Fragment, useMemo, useState, type ReactElement} from 'react';
import {useServerQuery} from '../../../../data';
import {describeFailure, useFormat, useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {VariantPicker} from '../VariantPicker';

const PAGE_SIZE = 15;

type MovementKind = StockMovement['reason'] | 'opening' | 'count' | 'offset';

function kindOf(movement: StockMovement): MovementKind {
  if (movement.countedQty) return 'count';
  if (movement.offsetOf) return 'offset';
  return movement.opening ? 'opening' : movement.reason;
}

const ICONS: Record<MovementKind, IconName> = {
  count: 'counter',
  offset: 'scale-balance',
  opening: 'flag-outline',
  adjustment: 'plus-minus-variant',
  sale: 'truck-outline',
  purchase: 'package-down',
  return: 'undo-variant',
  marketplace: 'storefront-outline',
};

function Movement({
  movement,
  label,
}: {
  movement: StockMovement;
  label: string | undefined;
}): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const {qty, refId, refNumber, note, countedQty = '0'} = movement;
  const kind = kindOf(movement);
  const name = t(`history.${kind}`, {qty: format.quantity(countedQty)});
  const isOut = qty.startsWith('-');
  return (
    <ListRow
      testID="movement"
      icon={ICONS[kind]}
      tone={refId ? 'primary' : 'neutral'}
      title={(kind !== 'count' && note) || compact([name, refNumber]).join(' ')}
      subtitle={compact([
        compact([label, movement.userName, kind === 'count' && note]).join(
          ' · ',
        ),
        format.dateTime(momentOf(movement)),
        movement.superseded && t('history.superseded'),
      ]).join('\n')}
      onPress={
        refId
          ? () =>
              navigate(
                isReturnNumber(refNumber) ? 'ReturnDetail' : 'OrderDetail',
                {id: refId},
              )
          : undefined
      }
      trailing={
        <Column gap="none" align="flex-end">
          <Text bold tone={qty === '0' ? 'muted' : isOut ? 'error' : 'success'}>
            {qty !== '0' && (isOut ? '−' : '+')}
            {format.quantity(qty.replace('-', ''))}
          </Text>
          <Text variant="small" tone="muted">
            {t('history.balance', {qty: format.quantity(movement.balance)})}
          </Text>
        </Column>
      }
    />
  );
}

interface PagesProps {
  filter: {productId: string} | {variantId: string};
  labelOf: (variantId: string) => string | undefined;
  /** Where the page before ended. */
  before?: string;
}

/** One page of movements, newest first, and under it the next once that is asked for. */
function Pages({before, ...props}: PagesProps): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const [goesOn, setGoesOn] = useState(false);
  const {data, error, retry, staleSince} = useServerQuery<{
    items: StockMovement[];
    cursor: string;
    hasMore: boolean;
  }>(
    '/stock-movements',
    {...props.filter, newestFirst: true, limit: PAGE_SIZE, before},
    {reads: ['variants'], keepPrevious: true},
  );
  if (!data) {
    return error ? (
      <Notice
        tone="caution"
        message={describeFailure(error).message}
        action={{label: t('common:retry'), onPress: retry}}
      />
    ) : (
      <LoadingState />
    );
  }
  return (
    <Column gap="xs">
      {staleSince && !before && (
        <Notice
          tone="caution"
          icon="cloud-off-outline"
          message={t('history.stale', {time: format.dateTime(staleSince)})}
        />
      )}
      {data.items.length === 0 && (
        <Text variant="caption">{t('history.empty')}</Text>
      )}
      {data.items.map((movement, at) => (
        <Fragment key={movement.id}>
          {(at > 0 || before !== undefined) && <Divider />}
          <Movement
            movement={movement}
            label={props.labelOf(movement.variantId)}
          />
        </Fragment>
      ))}
      {data.hasMore &&
        (goesOn ? (
          <Pages {...props} before={data.cursor} />
        ) : (
          <Button
            variant="text"
            label={t('showMore')}
            onPress={() => setGoesOn(true)}
          />
        ))}
    </Column>
  );
}

interface HistoryProps {
  product: ProductWithVariants;
  variant: Variant | undefined;
  onSelect: (variant: Variant | undefined) => void;
}

function History({product, variant, onSelect}: HistoryProps): ReactElement {
  const t = useT('catalog');
  const [picking, setPicking] = useState(false);
  const byId = useMemo(() => keyBy(product.variants, ({id}) => id), [product]);
  const labelOf = (of: Variant | undefined): string | undefined =>
    of && variantLabel({product, variant: of});

  return (
    <>
      {product.variants.length > 1 && (
        <Row wrap>
          <Chip
            role="button"
            selected={variant !== undefined}
            icon="filter-variant"
            trailingIcon={variant ? 'close' : 'chevron-down'}
            label={labelOf(variant) || t('history.allVariants')}
            onPress={() => (variant ? onSelect(undefined) : setPicking(true))}
          />
        </Row>
      )}
      <BelowFold>
        <Pages
          key={variant?.id}
          filter={variant ? {variantId: variant.id} : {productId: product.id}}
          labelOf={id => labelOf(byId[id])}
        />
      </BelowFold>
      {picking && (
        <VariantPicker
          product={product}
          onClose={() => setPicking(false)}
          onPick={picked => {
            setPicking(false);
            onSelect(picked);
          }}
        />
      )}
    </>
  );
}

export function HistorySection(props: HistoryProps): ReactElement {
  const t = useT('catalog');
  return (
    <CollapsibleSection initiallyOpen title={t('history.title')} icon="history">
      <History {...props} />
    </CollapsibleSection>
  );
}
