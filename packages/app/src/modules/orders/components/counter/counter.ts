import type {AccountPaymentMethod, Decimal} from '@erp/domain';
import {createContext} from 'react';

/** The money of a counter sale. Without an amount, all of it goes on the account. */
export interface Tender {
  amount?: Decimal;
  method?: AccountPaymentMethod;
  change: Decimal;
}

/** Set where the order editor serves the counter. It is told of each sale. */
export const CounterContext = createContext<
  ((orderId: string, tender: Tender) => void) | null
>(null);
