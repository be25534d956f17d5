import {
  accountParties,
  load,
  localMoment,
  receiptSource,
  statementSchema,
} from '@erp/domain';
import {readStatement} from '@erp/store';
import {
  idSchema,
  memberRoute,
  nameFile,
  type MemberCall,
  type Platform,
  type Route,
} from '../../platform';
import {receiptPrintout, statementPrintout} from './account-printouts';
import type {Printer} from './printer';
import type {Printout} from './printout';

const MOST_PRINTED_ENTRIES = 12_000;

export function accountPdfRoutes(
  {database, clock}: Platform,
  printer: Printer,
): Route[] {
  async function print(
    call: MemberCall<unknown>,
    printout: Printout,
  ): Promise<Buffer> {
    const pdf = await (await printer.forCaller(call))([printout]);
    nameFile(call.reply, `${printout.fileName}.pdf`);
    return pdf;
  }
  return [
    memberRoute({
      method: 'GET',
      path: '/contacts/:id/statement/pdf',
      summary: 'A contact’s statement as a PDF',
      produces: 'application/pdf',
      schema: statementSchema,
      async handle(call) {
        const {records, workspaceId, input, language} = call;
        const parties = await accountParties(records, input.id);
        const {timeZone} = await load(records, 'workspaces', workspaceId);
        const period = {...input, today: localMoment(clock(), timeZone).date};
        const statement = await readStatement(
          database.reader,
          workspaceId,
          input.id,
          period,
          MOST_PRINTED_ENTRIES,
        );
        return print(
          call,
          statementPrintout(parties, statement, period, language),
        );
      },
    }),
    memberRoute({
      method: 'GET',
      path: '/account-payments/:id/pdf',
      summary: 'The receipt of an account payment or refund, as a PDF',
      produces: 'application/pdf',
      schema: idSchema,
      async handle(call) {
        const source = await receiptSource(call.records, call.input.id);
        return print(call, receiptPrintout(source, call.language));
      },
    }),
  ];
}
