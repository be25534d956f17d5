import {
  contactHeader,
  contactRow,
  contactTemplate,
  field,
  fromCents,
  openingBalancesOf,
  openingSum,
  sortKey,
  sumOf,
  toAmount,
  type Decimal,
  type ExportCell,
} from '@erp/domain';
import {textSum} from '@erp/store';
import {groupBy} from 'es-toolkit';
import {
  download,
  inBatches,
  liveInOrder,
  memberRoute,
  TABLE_FILE,
  TABLE_FORMATS,
  type Db,
  type MemberCall,
  type Platform,
  type Route,
} from '../../platform';

async function currentBalances(
  reader: Db,
  workspaceId: string,
  ids: string[],
): Promise<(id: string) => Decimal> {
  const sums = await Promise.all(
    (['invoices', 'account_entries'] as const).map(table =>
      reader
        .selectFrom(table)
        .select(['contact_id', textSum('posted_cents').as('cents')])
        .where('workspace_id', '=', workspaceId)
        .where('contact_id', 'in', ids)
        .groupBy('contact_id')
        .execute(),
    ),
  );
  const byContact = groupBy(sums.flat(), sum => sum.contact_id ?? '');
  return id =>
    toAmount(sumOf((byContact[id] ?? []).map(sum => fromCents(sum.cents))));
}

async function* contactRows(
  reader: Db,
  call: MemberCall<unknown>,
): AsyncGenerator<ExportCell[][]> {
  const {workspaceId, records, language} = call;
  const live = await liveInOrder(reader, call, 'contacts', contact =>
    contact.walkIn ? null : sortKey(contact.name),
  );
  for await (const contacts of inBatches(records, 'contacts', live)) {
    const ids = contacts.map(({id}) => id);
    const openings = groupBy(
      await openingBalancesOf(records, ids),
      entry => entry.contactId,
    );
    const balanceOf = await currentBalances(reader, workspaceId, ids);
    yield contacts.map(contact =>
      contactRow(
        contact,
        [openingSum(openings[contact.id] ?? []), balanceOf(contact.id)],
        language,
      ),
    );
  }
}

export function exportRoute(platform: Platform): Route {
  return memberRoute({
    method: 'GET',
    path: '/exports/contacts',
    summary:
      'The live contacts with their opening and current balances, as a file that imports back unchanged, or with `template` an example to fill in',
    schema: field.shape({
      format: field.choice(TABLE_FORMATS).default('csv'),
      template: field.queryFlag(),
    }),
    produces: 'application/octet-stream',
    handle(call) {
      const {
        input: {format, template},
        language,
      } = call;
      const example = contactTemplate(language);
      const {name, ...table} = template
        ? {
            name: {en: 'contacts-template', tr: 'cari-sablonu'},
            header: example.header,
            batches: [example.rows],
          }
        : {
            name: {en: 'contacts', tr: 'cariler'},
            header: contactHeader(language),
            batches: contactRows(platform.database.reader, call),
          };
      const content = TABLE_FILE[format]({...table, language});
      return download(platform, call, {name: name[language], format, content});
    },
  });
}
