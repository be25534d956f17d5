import type {Area} from './area';
import {catalogArea} from './catalog';
import {contactsArea} from './contacts';
import {invoicesArea} from './invoices';
import {ordersArea} from './orders';

export * from './catalog';
export * from './contacts';
export * from './integrations';
export * from './invoices';
export * from './orders';
export * from './reports';

export const AREAS: Area[] = [
  contactsArea,
  catalogArea,
  ordersArea,
  invoicesArea,
];
