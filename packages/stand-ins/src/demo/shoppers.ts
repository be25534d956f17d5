import {exact, itemName, salePriceOf, type Item} from '@erp/domain';
import type {HepsiburadaStandIn, Sale, TrendyolStandIn} from '../marketplaces';
import type {Clerk} from './clerk';
import {BUYERS} from './sample-company';

/** The marketplaces' side of the demo: people who order, and carriers who collect. */
export class Shoppers {
  private waiting: Array<(at: number) => void> = [];

  constructor(
    private readonly clerk: Clerk,
    private readonly trendyol: TrendyolStandIn,
    private readonly hepsiburada: HepsiburadaStandIn,
  ) {}

  buy(
    items: Item[],
    where = this.clerk.pick(['trendyol', 'trendyol', 'hepsiburada']),
  ): void {
    const item = this.clerk.pick(items);
    const {vatRate} = item.product;
    const shelfPrice = exact(salePriceOf(item))
      .times(100 + vatRate)
      .div(100)
      .round(0);
    const line = {
      sku: item.variant.sku,
      name: itemName(item),
      qty: this.clerk.between(1, 3),
      price: shelfPrice.plus('0.9').toNumber(),
      vatRate,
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

  dispatchAll(): void {
    const at = this.clerk.clock().getTime();
    this.waiting.splice(0).forEach(dispatch => dispatch(at));
  }

  private order(lines: Sale['lines'], where: string): void {
    const sale = {
      lines,
      buyer: this.clerk.pick(BUYERS),
      placedAt: this.clerk.clock().getTime(),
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
