import {XMLParser, XMLValidator} from 'fast-xml-parser';

/** What becomes of a document at the tax authority and the buyer. */
export type Verdict =
  | 'waiting'
  | 'unreported'
  | 'accepted'
  | 'awaitingBuyer'
  | 'buyerRejected'
  | 'refused'
  | 'undelivered';

export interface HeldDocument {
  channel: 'einvoice' | 'earchive';
  uuid: string;
  number: string;
  profile: string;
  issueDate: string;
  buyerTaxNumber: string;
  xml: string;
  verdict: Verdict;
  cancelled: boolean;
}

type Header = Omit<HeldDocument, 'channel' | 'verdict' | 'cancelled'>;

const parser = new XMLParser({removeNSPrefix: true, parseTagValue: false});

/** Null for what is not a UBL invoice with a legal number. */
export function readHeader(xml: string): Header | null {
  const invoice =
    XMLValidator.validate(xml) === true && parser.parse(xml).Invoice;
  return invoice && /^[A-Z0-9]{3}20\d{11}$/.test(invoice.ID)
    ? {
        uuid: invoice.UUID,
        number: invoice.ID,
        profile: invoice.ProfileID,
        issueDate: invoice.IssueDate,
        buyerTaxNumber:
          invoice.AccountingCustomerParty?.Party?.PartyIdentification?.ID,
        xml,
      }
    : null;
}

const STATES: Record<Verdict, [code: string, gibCode: number, words: string]> =
  {
    waiting: ['waiting', 1000, 'ZARF KUYRUĞA EKLENDİ'],
    unreported: ['unknown', 1000, ''],
    accepted: ['succeed', 1300, 'BAŞARIYLA TAMAMLANDI'],
    awaitingBuyer: ['succeed', 1300, 'BAŞARIYLA TAMAMLANDI'],
    buyerRejected: ['succeed', 1300, 'BAŞARIYLA TAMAMLANDI'],
    refused: ['error', 1150, 'SCHEMATRON KONTROL SONUCU HATALI'],
    undelivered: ['error', 1215, 'DOKÜMAN GÖNDERİMİ BAŞARISIZ'],
  };

function answerOf({verdict, profile}: HeldDocument): object | null {
  const answer = (
    AnswerCode: string,
    AnswerNote: string | null = null,
  ): object => ({
    AnswerCode,
    AnswerNote,
    Description: null,
  });
  if (verdict === 'buyerRejected') {
    return answer('rejected', 'Fiyat hatalı');
  }
  if (verdict === 'awaitingBuyer') {
    return answer('waitingForApproval');
  }
  return profile === 'TICARIFATURA'
    ? answer(verdict === 'accepted' ? 'approved' : 'unknown')
    : null;
}

export function statusBody(document: HeldDocument): object {
  const [code, gibCode, words] = STATES[document.verdict];
  if (document.channel === 'earchive') {
    return {
      StatusCode: code,
      StatusDetail: words,
      ReportStatus: 'NotReported',
      CancelStatus: document.cancelled,
    };
  }
  return {
    InvoiceProfile: document.profile,
    IssueDate: `${document.issueDate}T00:00:00`,
    InvoiceStatus: {Code: code, Description: words, DetailDescription: null},
    Answer: answerOf(document),
    EnvelopeInfo: {
      UUID: document.uuid,
      GIBCode: gibCode,
      GIBDescription: words,
      CreatedDate: `${document.issueDate}T00:00:00`,
    },
  };
}
