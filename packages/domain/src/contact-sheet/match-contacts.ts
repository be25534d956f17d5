// A row is about the contact with its code, or else its tax number, or else its name.
import {compact, isNil, omitBy, uniqBy} from 'es-toolkit';
import type {Contact} from '../contacts';
import {codeKey, nameKey, type RecordReader, type Wording} from '../core';
import type {ImportLog} from '../importing';
import type {ContactLine} from './contact-lines';

export interface MatchedLine {
  line: ContactLine;
  /** Absent for a new contact. */
  existing?: Contact;
}

/** A stored contact, or one that an earlier row creates. */
interface Candidate {
  existing?: Contact;
  takenByRow?: number;
}

type Details = Omit<ContactLine, 'row'>;

/** One digit repeated, as in 11111111111, is what books write for anyone without a number. */
function ownTaxNumber({taxNumber}: Details): string | null {
  return taxNumber && !/^(\d)\1+$/.test(taxNumber) ? taxNumber : null;
}

/** The keys under which rows find a contact. No row finds one whose code or tax number differs from its own. */
function keysOf(contact: Details): string[] {
  const tax = ownTaxNumber(contact);
  const name = nameKey(contact.name ?? '');
  const keys = [tax ? `tax ${tax}` : `untaxed ${name}`, `name ${name}`];
  return contact.code
    ? [...keys, `code ${codeKey(contact.code)}`]
    : [...keys, ...keys.map(key => `uncoded ${key}`)];
}

/** The keys that a row tries, in order. */
function keysFor(line: Details): string[] {
  const tax = ownTaxNumber(line);
  const keys = compact([
    tax && `tax ${tax}`,
    line.name && `${tax ? 'untaxed' : 'name'} ${nameKey(line.name)}`,
  ]);
  return line.code
    ? [`code ${codeKey(line.code)}`, ...keys.map(key => `uncoded ${key}`)]
    : keys;
}

/** A key, then ever narrower ones, which tell apart a company's branches and people of one name. */
function narrowing(key: string, details: Details): string[] {
  if (key.startsWith('code ')) {
    return [key];
  }
  const {name = '', code, taxNumber, phone, email, address, city} = details;
  const named = `${key}\0${nameKey(name)}`;
  return [
    key,
    named,
    [named, code, taxNumber, phone, email, address, city].join('\0'),
  ];
}

class Candidates {
  private readonly byKey = new Map<string, Set<Candidate>>();

  /** Only the keys that some row tries are kept, since a file may have 100,000 rows. */
  constructor(private readonly tried: Set<string>) {}

  private allKeysOf(details: Details): string[] {
    return keysOf(details)
      .filter(key => this.tried.has(key))
      .flatMap(key => narrowing(key, details));
  }

  add(details: Details, candidate: Candidate): void {
    for (const key of this.allKeysOf(details)) {
      this.byKey.set(
        key,
        (this.byKey.get(key) ?? new Set<Candidate>()).add(candidate),
      );
    }
  }

  remove(details: Details, candidate: Candidate): void {
    for (const key of this.allKeysOf(details)) {
      const known = this.byKey.get(key);
      if (known?.delete(candidate) && known.size === 0) {
        this.byKey.delete(key);
      }
    }
  }

  /** None for a new contact, and several where the row does not tell which. */
  find(line: Details): Iterable<Candidate> {
    const key = keysFor(line).find(each => this.byKey.has(each));
    const found = key
      ? compact(narrowing(key, line).map(each => this.byKey.get(each)))
      : [];
    return found.find(some => some.size === 1) ?? found.at(-1) ?? [];
  }
}

const OF_SEVERAL: Wording = {
  en: 'Could be about more than one contact. Give each of them a code, here and on its form',
  tr: 'Birden çok cariye ait olabilir. Her birine hem burada hem formunda bir cari kodu verin',
};
const sameAsRow = (row: number): Wording => ({
  en: `Row ${row} is about the same contact, by its code, tax number or name. If they are two, give each its own code`,
  tr: `Kodu, vergi numarası ya da unvanına göre satır ${row} ile aynı cari. İki ayrı cariyse her birine ayrı bir kod verin`,
});
const codeOfAnother = ({code, name}: Contact): Wording => ({
  en: `The code ${code} belongs to ${name}, who has another tax number. Give this row a code of its own`,
  tr: `${code} kodu, vergi numarası farklı olan ${name} carisine ait. Bu satıra ayrı bir kod verin`,
});

function isSomeoneElse(line: Details, contact: Contact): boolean {
  const taxNumbers = new Set(compact([line, contact].map(ownTaxNumber)));
  return (
    taxNumbers.size > 1 &&
    nameKey(line.name ?? contact.name) !== nameKey(contact.name)
  );
}

function homeOf({name = '', address}: Details): string {
  return nameKey(`${name} ${address ?? ''}`);
}

async function storedCandidates(
  records: RecordReader,
  lines: ContactLine[],
): Promise<Contact[]> {
  const lookups = {
    codeKey: lines.map(({code}) => code && codeKey(code)),
    taxNumber: lines.map(ownTaxNumber),
    nameKey: lines.map(({name}) => name && nameKey(name)),
  };
  const found: Contact[][] = [];
  for (const lookup of ['codeKey', 'taxNumber', 'nameKey'] as const) {
    found.push(
      await records.find('contacts', lookup, compact(lookups[lookup])),
    );
  }
  const homes = new Set(lines.map(homeOf));
  // Among thousands of a marketplace's shoppers, a name alone proves nothing.
  const isNamesake = (contact: Contact): boolean =>
    Boolean(contact.externalId) &&
    !contact.code &&
    !ownTaxNumber(contact) &&
    !homes.has(homeOf(contact));
  return uniqBy(found.flat(), ({id}) => id).filter(
    contact => !contact.walkIn && !isNamesake(contact),
  );
}

/** The lines that are each about one contact of their own. The others go to the log. */
export async function matchContacts(
  records: RecordReader,
  lines: ContactLine[],
  log: ImportLog,
  pause: () => Promise<void>,
): Promise<MatchedLine[]> {
  const candidates = new Candidates(new Set(lines.flatMap(keysFor)));
  for (const existing of await storedCandidates(records, lines)) {
    await pause();
    candidates.add(existing, {existing});
  }
  const matched: MatchedLine[] = [];
  for (const line of lines) {
    await pause();
    const [candidate = {}, another] = candidates.find(line);
    const {existing, takenByRow} = candidate;
    if (another) {
      log.refuse(line.row, OF_SEVERAL);
    } else if (takenByRow) {
      log.refuse(line.row, sameAsRow(takenByRow));
    } else if (existing && isSomeoneElse(line, existing)) {
      log.refuse(line.row, codeOfAnother(existing));
    } else {
      candidate.takenByRow = line.row;
      // With the code or number that this row gives it, later rows find it or pass it by.
      candidates.remove(existing ?? {}, candidate);
      candidates.add({...existing, ...omitBy(line, isNil)}, candidate);
      matched.push({line, existing});
    }
  }
  return matched;
}
