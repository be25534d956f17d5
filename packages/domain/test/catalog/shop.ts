import {randomUUID} from 'node:crypto';
import {
  addOption,
  addValues,
  admit,
  checkDraftCodes,
  commandNamed,
  draftInput,
  draftOf,
  labeller,
  NO_RECORDS,
  stockFiguresOf,
  variantLabel,
  withVariants,
  WorkingSet,
} from '../../src';

/** A workspace in memory that runs the real commands, and saves drafts as the form does. */
export function openShop() {
  const records = new WorkingSet(NO_RECORDS);
  const workspace: any = {
    id: randomUUID(),
    name: 'Deneme Ltd',
    currency: 'TRY',
    defaultVat: 20,
    timeZone: 'Europe/Istanbul',
  };
  records.put('workspaces', workspace);
  let count = 0;
  let nowMs = Date.parse('2027-01-06T09:00:00Z');
  const waitAMinute = () => (nowMs += 60_000);

  async function run(name, input): Promise<any> {
    const command = commandNamed(name);
    const attempt = new WorkingSet(records);
    const result = await command.run(
      {
        records: attempt,
        workspace,
        actor: {userId: randomUUID(), name: 'Ayşe', role: 'owner'},
        now: new Date(nowMs).toISOString(),
        newId: randomUUID,
        nextCount: () => ++count,
      },
      admit(command, 'owner', input),
    );
    records.apply(attempt.changes());
    return result;
  }

  async function product(id) {
    return (
      await withVariants(records, await records.get('products', [id]))
    )[0];
  }

  async function save(typed, fields: any = {}) {
    const stored = typed.product;
    const sku = fields.sku ?? stored?.sku ?? 'GM';
    const {draft} = await checkDraftCodes(records, typed, sku);
    const input = {...fields, sku, ...draftInput(draft)};
    return stored
      ? run('updateProduct', {
          id: stored.id,
          baseVersion: stored.version,
          ...input,
        })
      : run('createProduct', {
          name: 'Gömlek',
          unit: 'piece',
          salePrice: 100,
          ...input,
        });
  }

  async function order(lines) {
    const {id} = await run('createContact', {type: 'customer', name: 'Mavi'});
    return run('createOrder', {kind: 'sales', contactId: id, lines});
  }

  return {records, run, product, save, order, waitAMinute};
}

export function withOptions(options, draft = draftOf()) {
  for (const [name, values] of Object.entries<string[]>(options)) {
    draft = addOption(draft, name);
    draft = addValues(draft, draft.options.at(-1).key, values);
  }
  return draft;
}

/** The keys of the option that has this value, and of the value. */
export function keysOf(draft, valueName): [string, string] {
  const option = draft.options.find(({values}) =>
    values.some(value => value.name === valueName),
  );
  return [option.key, option.values.find(v => v.name === valueName).key];
}

export const labelsOf = draft =>
  draft.rows.map(row => labeller(draft.options)(row.picks));

export const rowAt = (draft, label) => labelsOf(draft).indexOf(label);

export const variantOf = (product, label) =>
  product.variants.find(variant => variantLabel({product, variant}) === label);

export const figures = variants =>
  Object.values(stockFiguresOf([variants].flat())).join(' / ');
