import {kindOf} from '../core';
import type {ListPrice} from './list-prices';
import type {PriceList} from './price-list';

export const priceLists = kindOf<PriceList>()({
  route: '/price-lists',
  onDevices: true,
});

export const listPrices = kindOf<ListPrice>()({
  onDevices: true,
  keys: {
    priceListId: price => price.priceListId,
    productId: price => price.productId,
  },
});
