import {itemsById, salesOfItem} from '@erp/client';
import {itemName} from '@erp/domain';
import {
  Chip,
  HeaderPanel,
  RecordCard,
  Row,
  Screen,
  useRecordHeight,
  VirtualList,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLocalQuery, usePagedQuery, useRecord} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {useItemSearch} from '../../catalog';
import {ContactPicker} from '../../contacts';
import {useOrderBadges} from '../../orders';
import {useLineText} from '../data/useLineText';

/** From the goods in hand to the order that they were on. */
export function FindSaleScreen({
  params,
}: ScreenProps<'FindSale'>): ReactElement {
  const t = useT('returns');
  const orders = useT('orders');
  const lists = useT('lists');
  const format = useFormat();
  const badges = useOrderBadges();
  const {navigate, setParams} = useAppNavigation();
  const change = setParams<'FindSale'>;
  const {variantId = '', contactId} = params;
  const kind = params.kind === 'purchase' ? 'purchase' : 'sales';
  const lineText = useLineText(kind);
  const height = useRecordHeight(2);
  const [choosing, setChoosing] = useState(false);
  const search = useItemSearch(
    {label: t('find.search'), noProducts: t('find.noProducts')},
    ({variant}) => change({variantId: variant.id}),
  );
  const item = useLocalQuery(itemsById, [variantId]).data?.[variantId];
  const name = useRecord('contacts', contactId).data?.name;
  const sales = usePagedQuery(
    salesOfItem,
    {variantId, kind, contactId},
    {enabled: variantId !== ''},
  );
  const anyContact = (): void => change({contactId: undefined});
  const filterChip = (filter: string, onPress: () => void): ReactElement => (
    <Chip
      selected
      role="button"
      trailingIcon="close"
      label={filter}
      aria-label={lists('filters.remove', {filter})}
      onPress={onPress}
    />
  );

  return (
    <Screen>
      <HeaderPanel>
        {search.field}
        <Row wrap gap="xs">
          {item &&
            filterChip(itemName(item), () => change({variantId: undefined}))}
          {name ? (
            filterChip(name, anyContact)
          ) : (
            <Chip
              icon="account-search-outline"
              label={orders(`${kind}.contact`)}
              onPress={() => setChoosing(true)}
            />
          )}
        </Row>
      </HeaderPanel>
      {!variantId || search.isSearching ? (
        search.results
      ) : (
        <VirtualList
          {...sales}
          testID="sales"
          keyOf={({order}) => order.id}
          itemHeight={height}
          empty={{
            icon: 'magnify',
            message: t(name ? `${kind}.noneWith` : `${kind}.none`, {name}),
            action: name
              ? {label: t('find.everyone'), onPress: anyContact}
              : {
                  label: t('find.another'),
                  onPress: () => change({variantId: undefined}),
                },
          }}
          renderItem={({order, contactName, lines}) => (
            <RecordCard
              height={height}
              tone={badges.status(order.status).tone}
              title={contactName}
              amount={format.date(order.date)}
              lines={[
                {
                  icon: 'clipboard-text-outline',
                  text: order.number ?? orders('unnumbered'),
                },
                {icon: 'tag-outline', text: lines.map(lineText).join('; ')},
              ]}
              badges={[
                badges.channel(order.channel) ?? badges.status(order.status),
              ]}
              onPress={() =>
                navigate('ReturnEditor', {orderId: order.id, variantId})
              }
            />
          )}
        />
      )}
      <ContactPicker
        existingOnly
        visible={choosing}
        type={kind === 'sales' ? 'customer' : 'supplier'}
        onClose={() => setChoosing(false)}
        onPick={({id}) => {
          setChoosing(false);
          change({contactId: id});
        }}
      />
    </Screen>
  );
}
