// UBL-TR 1.2. The schema fixes the order of elements, so the order of keys here matters.
import {
  amountBeforeDiscount,
  exact,
  EXEMPTION_REASONS,
  isCompany,
  netPriceOf,
  NO_EXEMPTION,
  toAmount,
  totalBeforeDiscount,
  type Decimal,
  type ExemptionCode,
  type InvoiceLine,
  type InvoiceWithEDocument,
  type Party,
  type Unit,
  type VatShare,
} from '@erp/domain';
import {notes, references} from './ubl-references';
import {toXml, type XmlNode} from './xml';

const UBL = 'urn:oasis:names:specification:ubl:schema:xsd';
const UNIT_CODES: Record<Unit, string> = {
  piece: 'C62',
  kg: 'KGM',
  m: 'MTR',
  box: 'BX',
};

const lira = (amount: Decimal): XmlNode => ({
  '@currencyID': 'TRY',
  '#': amount,
});

function identification(party: Party): XmlNode {
  const scheme = isCompany(party) ? 'VKN' : 'TCKN';
  return {'cbc:ID': {'@schemeID': scheme, '#': party.taxNumber}};
}

function postalAddress(party: Party): XmlNode {
  return {
    'cbc:StreetName': party.address,
    'cbc:CitySubdivisionName': party.district,
    'cbc:CityName': party.city,
    'cac:Country': {'cbc:Name': 'Türkiye'},
  };
}

/** The last word is the family name. The rules demand one, so a lone word gets a dash. */
function person(name: string): XmlNode {
  const words = name.trim().split(/\s+/);
  const familyName = (words.length > 1 && words.pop()) || '-';
  return {'cbc:FirstName': words.join(' '), 'cbc:FamilyName': familyName};
}

function partyNode(party: Party): XmlNode {
  const {name, taxOffice, phone, email} = party;
  return {
    'cac:Party': {
      'cac:PartyIdentification': identification(party),
      'cac:PartyName': isCompany(party) ? {'cbc:Name': name} : null,
      'cac:PostalAddress': postalAddress(party),
      'cac:PartyTaxScheme': taxOffice && {
        'cac:TaxScheme': {'cbc:Name': taxOffice},
      },
      'cac:Contact': (phone || email) && {
        'cbc:Telephone': phone,
        'cbc:ElectronicMail': email,
      },
      'cac:Person': isCompany(party) ? null : person(name),
    },
  };
}

function taxTotal(
  total: Decimal,
  shares: VatShare[],
  exemptionCode: string | null,
): XmlNode {
  return {
    'cbc:TaxAmount': lira(total),
    'cac:TaxSubtotal': shares.map(({rate, net, vat}) => {
      // The rules want a reason for any VAT of 0.00, even one that only rounds to it.
      const code = ((rate === 0 && exemptionCode) ||
        NO_EXEMPTION) as ExemptionCode;
      return {
        'cbc:TaxableAmount': lira(net),
        'cbc:TaxAmount': lira(vat),
        'cbc:Percent': String(rate),
        'cac:TaxCategory': {
          ...(exact(vat).eq(0) && {
            'cbc:TaxExemptionReasonCode': code,
            'cbc:TaxExemptionReason': EXEMPTION_REASONS[code],
          }),
          'cac:TaxScheme': {'cbc:Name': 'KDV', 'cbc:TaxTypeCode': '0015'},
        },
      };
    }),
  };
}

function lineNode(
  invoice: InvoiceWithEDocument,
  line: InvoiceLine,
  position: number,
): XmlNode {
  const {exemptionCode} = invoice.eDocument;
  const base = amountBeforeDiscount(invoice, line);
  const discount = exact(base).minus(line.lineNet);
  const share = {rate: line.vatRate, net: line.lineNet, vat: line.lineVat};
  return {
    'cbc:ID': String(position),
    'cbc:InvoicedQuantity': {'@unitCode': UNIT_CODES[line.unit], '#': line.qty},
    'cbc:LineExtensionAmount': lira(line.lineNet),
    'cac:AllowanceCharge': discount.gt(0)
      ? {
          'cbc:ChargeIndicator': 'false',
          'cbc:MultiplierFactorNumeric': line.discountShare
            ? null
            : exact(line.discountPct).div(100).toFixed(),
          'cbc:Amount': lira(toAmount(discount)),
          'cbc:BaseAmount': lira(base),
        }
      : null,
    'cac:TaxTotal': taxTotal(line.lineVat, [share], exemptionCode),
    'cac:Item': {
      'cbc:Name': line.description,
      'cac:SellersItemIdentification': line.sku && {'cbc:ID': line.sku},
    },
    'cac:Price': {'cbc:PriceAmount': lira(netPriceOf(invoice, line))},
  };
}

/** The invoice's unsigned document, from its frozen fields alone, so it is the same every time. */
export function ublOf(invoice: InvoiceWithEDocument): string {
  const {eDocument, company, lines} = invoice;
  const {exemptionCode} = eDocument;
  const beforeDiscount = totalBeforeDiscount(invoice);
  return toXml({
    Invoice: {
      '@xmlns': `${UBL}:Invoice-2`,
      '@xmlns:cac': `${UBL}:CommonAggregateComponents-2`,
      '@xmlns:cbc': `${UBL}:CommonBasicComponents-2`,
      '@xmlns:ext': `${UBL}:CommonExtensionComponents-2`,
      '@xmlns:xsi': 'http://www.w3.org/2001/XMLSchema-instance',
      '@xsi:schemaLocation': `${UBL}:Invoice-2 UBL-Invoice-2.1.xsd`,
      // The provider puts its signature in place of this element.
      'ext:UBLExtensions': {
        'ext:UBLExtension': {
          'ext:ExtensionContent': {'auto-generated_for_wildcard': {}},
        },
      },
      'cbc:UBLVersionID': '2.1',
      'cbc:CustomizationID': 'TR1.2',
      'cbc:ProfileID': eDocument.scenario,
      'cbc:ID': eDocument.number,
      'cbc:CopyIndicator': 'false',
      'cbc:UUID': invoice.eUuid,
      'cbc:IssueDate': invoice.issueDate,
      'cbc:IssueTime': eDocument.issueTime ?? null,
      'cbc:InvoiceTypeCode': eDocument.typeCode,
      'cbc:Note': notes(invoice),
      'cbc:DocumentCurrencyCode': 'TRY',
      'cbc:LineCountNumeric': String(lines.length),
      'cac:AdditionalDocumentReference': references(invoice),
      'cac:Signature': {
        'cbc:ID': {'@schemeID': 'VKN_TCKN', '#': company.taxNumber},
        'cac:SignatoryParty': {
          'cac:PartyIdentification': identification(company),
          'cac:PostalAddress': postalAddress(company),
        },
        'cac:DigitalSignatureAttachment': {
          'cac:ExternalReference': {
            'cbc:URI': `#Signature_${eDocument.number}`,
          },
        },
      },
      'cac:AccountingSupplierParty': partyNode(company),
      'cac:AccountingCustomerParty': partyNode(invoice.party),
      'cac:PaymentTerms': {'cbc:PaymentDueDate': invoice.dueDate},
      'cac:TaxTotal': taxTotal(
        invoice.vatTotal,
        invoice.vatByRate,
        exemptionCode,
      ),
      'cac:LegalMonetaryTotal': {
        'cbc:LineExtensionAmount': lira(beforeDiscount),
        'cbc:TaxExclusiveAmount': lira(invoice.subtotal),
        'cbc:TaxInclusiveAmount': lira(invoice.grandTotal),
        'cbc:AllowanceTotalAmount': lira(
          toAmount(exact(beforeDiscount).minus(invoice.subtotal)),
        ),
        'cbc:PayableAmount': lira(invoice.grandTotal),
      },
      'cac:InvoiceLine': lines.map((line, index) =>
        lineNode(invoice, line, index + 1),
      ),
    },
  });
}
