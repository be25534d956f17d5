import {
  exact,
  isInvoice,
  openOn,
  postedSum,
  postingsOf,
  sidePrefix,
  signedFor,
  sumOf,
  toAmount,
  withRest,
  type AccountEntry,
  type Decimal,
  type OpenItem,
} from '@erp/domain';

function nameOf({type, amount, date}: AccountEntry): string {
  return `The ${type === 'opening' ? 'opening balance' : type} of ${amount} on ${date}`;
}

function* entryFaults(entry: AccountEntry): Generator<string> {
  const used = sumOf(
    [...entry.shares, ...entry.settledBy].map(each => each.amount),
  );
  const {unappliedAmount, openAmount} = withRest(entry);
  if (used.gt(entry.voidedAt ? 0 : exact(entry.amount).abs())) {
    yield `${nameOf(entry)} ${entry.voidedAt ? 'is voided, but ' : ''}has shares of ${toAmount(used)}`;
  } else if (
    unappliedAmount !== entry.unappliedAmount ||
    openAmount !== entry.openAmount
  ) {
    yield `${nameOf(entry)} shows ${entry.unappliedAmount} unapplied and ${entry.openAmount} open, but has shares of ${toAmount(used)}`;
  }
}

/** Takes each of a workspace's invoices and account entries once, in any order. */
export async function* accountFaults(
  records: AsyncIterable<OpenItem> | Iterable<OpenItem>,
): AsyncGenerator<string> {
  const accounts = new Map<string, {posted: Decimal; open: Decimal}>();
  /** What a source says it gave an item, less what the item says it got. */
  const unmatched = new Map<string, {name: string; amount: Decimal}>();

  for await (const record of records) {
    const name = isInvoice(record) ? `${record.number}` : nameOf(record);
    const note = (sourceId: string, itemId: string, amount: Decimal): void => {
      const key = sidePrefix(record) + sourceId + itemId;
      const rest = exact(unmatched.get(key)?.amount ?? 0).plus(amount);
      if (rest.eq(0)) {
        unmatched.delete(key);
      } else {
        unmatched.set(key, {name, amount: toAmount(rest)});
      }
    };
    const received = isInvoice(record)
      ? record.payments.filter(payment => !payment.voidedAt)
      : record.settledBy;
    received.forEach(
      ({sourceId, amount}) =>
        sourceId && note(sourceId, record.id, `-${amount}`),
    );
    let owed = exact(openOn(record));
    if (!isInvoice(record)) {
      record.shares.forEach(share =>
        note(record.id, share.itemId, share.amount),
      );
      owed = owed.minus(record.unappliedAmount);
      yield* entryFaults(record);
    }
    const {posted = 0, open = 0} = accounts.get(record.contactId) ?? {};
    accounts.set(record.contactId, {
      posted: toAmount(exact(posted).plus(postedSum(postingsOf(record)))),
      open: toAmount(exact(open).plus(signedFor(record.kind, owed))),
    });
  }

  for (const {name, amount} of unmatched.values()) {
    yield `${name} has a share that differs by ${toAmount(exact(amount).abs())} between its source and what it settles`;
  }
  for (const [contactId, {posted, open}] of accounts) {
    if (posted !== open) {
      yield `The statement of contact ${contactId} closes at ${posted}, but open items less credit are ${open}`;
    }
  }
}
