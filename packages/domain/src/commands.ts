import {findKey} from 'es-toolkit';
import {
  changeRole,
  inviteMember,
  removeMember,
  updateWorkspace,
} from './accounts';
import {
  applyCredit,
  recordAccountPayment,
  setOpeningBalance,
  updateContactAndOpening,
  voidAccountPayment,
} from './balances';
import {
  addPhoto,
  adjustStock,
  createProduct,
  deletePhoto,
  deleteProduct,
  giveBarcodes,
  updatePhoto,
  updateProduct,
} from './catalog';
import {createContact, deleteContact} from './contacts';
import type {Collection, Command} from './core';
import {
  clearOrderFlag,
  closeClaim,
  dispatchOrder,
  mapOrderLine,
  receiveClaim,
  recordPayout,
  reportUnsupplied,
  requestWriteBack,
  saveEInvoiceProfile,
  sendEInvoice,
  voidPayout,
} from './integrations';
import {
  cancelInvoice,
  createInvoice,
  issueInvoice,
  recordPayment,
  voidPayment,
} from './invoices';
import {
  cancelOrder,
  confirmOrder,
  createOrder,
  deleteOrder,
  receiveOrder,
  shipOrder,
  updateOrder,
} from './orders';
import {
  changePrices,
  createPriceList,
  deletePriceList,
  setListPrices,
  updatePriceList,
} from './prices';
import {billOrder, openWalkIn, sellOrder, shipAndInvoice} from './counter';
import {
  cancelReturn,
  createReturn,
  returnGoods,
  takeBackOrder,
  updateReturn,
} from './returns';
import {
  cancelStockCount,
  enterCount,
  postStockCount,
  reviewStockCount,
  startStockCount,
} from './stock';

/** Devices store these names in their queues, so a name never changes. */
export const COMMANDS = {
  updateWorkspace,
  inviteMember,
  changeRole,
  removeMember,
  createContact,
  updateContact: updateContactAndOpening,
  deleteContact,
  createProduct,
  updateProduct,
  deleteProduct,
  addPhoto,
  updatePhoto,
  deletePhoto,
  giveBarcodes,
  createPriceList,
  updatePriceList,
  deletePriceList,
  setListPrices,
  changePrices,
  adjustStock,
  startStockCount,
  enterCount,
  reviewStockCount,
  postStockCount,
  cancelStockCount,
  createOrder,
  updateOrder,
  deleteOrder,
  confirmOrder,
  shipOrder,
  receiveOrder,
  cancelOrder,
  takeBackOrder,
  returnGoods,
  createReturn,
  updateReturn,
  cancelReturn,
  openWalkIn,
  sellOrder,
  billOrder,
  shipAndInvoice,
  mapOrderLine,
  clearOrderFlag,
  closeClaim,
  dispatchOrder,
  receiveClaim,
  recordPayout,
  reportUnsupplied,
  requestWriteBack,
  createInvoice,
  issueInvoice,
  cancelInvoice,
  recordPayment,
  voidPayment,
  recordAccountPayment,
  voidAccountPayment,
  applyCredit,
  setOpeningBalance,
  saveEInvoiceProfile,
  sendEInvoice,
  voidPayout,
};

export type CommandName = keyof typeof COMMANDS;
export type InputOf<Name extends CommandName> = Parameters<
  (typeof COMMANDS)[Name]['run']
>[1];
export type ResultOf<Name extends CommandName> = Awaited<
  ReturnType<(typeof COMMANDS)[Name]['run']>
>;

export function commandNamed<Name extends CommandName>(
  name: Name,
): Command<InputOf<Name>, ResultOf<Name>> {
  return COMMANDS[name] as Command<InputOf<Name>, ResultOf<Name>>;
}

export function nameOfCommand(
  command: object | undefined,
): CommandName | undefined {
  return findKey(COMMANDS, each => each === command);
}

/** The commands that make and edit a kind of record, if it has both. */
export function editorsOf(
  collection: Collection,
): {create: CommandName; edit: CommandName} | null {
  const edit = findKey(
    COMMANDS,
    each => each.collection === collection && !!each.queue?.createdBy,
  );
  const create = edit && nameOfCommand(COMMANDS[edit].queue?.createdBy);
  return create ? {create, edit} : null;
}
