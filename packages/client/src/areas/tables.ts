import type {Area} from './area';
import {catalogArea} from './catalog/tables';
import {contactsArea} from './contacts/tables';
import {invoicesArea} from './invoices/tables';
import {ordersArea} from './orders/tables';

export const AREAS: Area[] = [
  contactsArea,
  catalogArea,
  ordersArea,
  invoicesArea,
];
