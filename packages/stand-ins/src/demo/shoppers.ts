import {exact, itemName, salePriceOf, type Item} from '@erp/domain';
import type {
  HepsiburadaStandIn,
  Listed,
  Sale,
  TrendyolStandIn,
} from '../marketplaces';
import {HOUR_MS} from '../marketplaces/sale';
import type {Clerk} from './clerk';
import {BUYERS} from './sample-company';

/** Listed, but in no catalogue. */
const STRANGERS: Listed[] = ['S', 'M', 'L'].map((size, index) => ({
  sku: `KMN-${size}`,
  family: 'KMN',
  name: 'Müslin Kimono Sabahlık',
  size,
  price: 749.9,
  vatRate: 10,
  stock: 6 + 3 * index,
}));

function listingOf(item: Item): Listed {
  const {vatRate} = item.product;
  const shelfPrice = exact(salePriceOf(item))
    .times(100 + vatRate)
    .div(100)
    .round(0);
  return {
    sku: item.variant.sku,
    name: itemName(item),
    price: shelfPrice.plus('0.9').toNumber(),
    vatRate,
  };
}

/** The marketplaces' side of the demo: people who order, and carriers who collect. */
export class Shoppers {
  private waiting: Array<(at: number) => void> = [];

  constructor(
    private readonly clerk: Clerk,
    private readonly trendyol: TrendyolStandIn,
    private readonly hepsiburada: HepsiburadaStandIn,
  ) {}

  /** Puts the shop's goods on show. */
  list(items: Item[]): void {
    for (const listing of [
      ...items.map(item => ({...listingOf(item), stock: 25})),
      ...STRANGERS,
    ]) {
      this.trendyol.list(listing);
      this.hepsiburada.list(listing);
    }
  }

  buy(
    items: Item[],
    where = this.clerk.pick(['trendyol', 'trendyol', 'hepsiburada']),
  ): void {
    const line = {
      ...listingOf(this.clerk.pick(items)),
      qty: this.clerk.between(1, 3),
    };
    this.order([line], where);
  }

  /** A listing whose code is in no catalogue, so that its order needs mapping. */
  buyUnknown(): void {
    this.order(
      [
        {
          sku: 'TY-HAVLU-7014',
          name: '%100 Pamuk Banyo Havlusu Beyaz 70x140',
          qty: 2,
          price: 219.9,
          vatRate: 10,
        },
      ],
      'trendyol',
    );
  }

  /** Two of the month's first buyers want their money back. */
  sendBack(): void {
    this.trendyol.packages
      .slice(0, 1)
      .forEach(parcel => this.trendyol.claim(parcel));
    this.hepsiburada.lines
      .slice(0, 1)
      .forEach(line => this.hepsiburada.claim(line));
  }

  dispatchAll(): void {
    const at = this.clerk.clock().getTime();
    this.waiting.splice(0).forEach(dispatch => dispatch(at));
  }

  private order(lines: Sale['lines'], where: string): void {
    const now = this.clerk.clock().getTime();
    const sale = {
      lines,
      buyer: this.clerk.pick(BUYERS),
      placedAt: now,
      shipBy: (Math.ceil(now / HOUR_MS) + this.clerk.between(4, 48)) * HOUR_MS,
    };
    if (where === 'trendyol') {
      const parcel = this.trendyol.sell(sale);
      this.waiting.push(at => this.trendyol.setStatus(parcel, 'Shipped', at));
    } else {
      const sold = this.hepsiburada.sell(sale);
      this.waiting.push(at =>
        this.hepsiburada.setStatus(sold, 'InTransit', at),
      );
    }
  }
}
