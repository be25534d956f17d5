// A hardware scanner is a keyboard: it types its code into whatever has the cursor.

/** Quicker than fingers. */
const SCANNER_GAP_MS = 50;
const FEWEST_BURST_KEYS = 3;
const SHORTEST_CODE = 4;
const SHORTEST_BARCODE = 8;
const LONGEST_FIGURE = 12;
const NO_FIGURE = /\d{12}/;
const WHOLE_BARCODE = /^(\d{8}|\d{12,13})$/;

export interface ScanReading {
  code: string;
  /** What the field holds without it. */
  kept: string;
}

export interface ScanSuspicion {
  /** Each is a scan if a product has its code. The likeliest comes first. */
  readings: ScanReading[];
  /** Given where the text is a scan whether or not a product has the code. */
  certain?: ScanReading;
}

/** What may have been put into `before`, at any place, to make `text`. */
function insertions(before: string, text: string): string[] {
  const found: string[] = [];
  for (let at = before.length; at >= 0; at--) {
    if (
      text.startsWith(before.slice(0, at)) &&
      text.endsWith(before.slice(at))
    ) {
      found.push(text.slice(at, text.length - before.length + at));
    }
  }
  return found;
}

/** Follows the typing in a number field, to tell a scanned code from a figure. */
export class ScanWatch {
  private run?: {
    start: string;
    text: string;
    at: number;
    beforeBurst: string;
    burstKeys: number;
  };

  typed(before: string, text: string, at: number): void {
    const run = this.run?.text === before ? this.run : undefined;
    const burst = run && at - run.at <= SCANNER_GAP_MS ? run : undefined;
    this.run = {
      // One character is all that is left once a key has replaced the selection.
      start: run && text.length !== 1 ? run.start : before,
      text,
      at,
      beforeBurst: burst?.beforeBurst ?? before,
      burstKeys: (burst?.burstKeys ?? 0) + 1,
    };
  }

  /** Ends the typing, as a scanner's Enter or Tab does. */
  finish(): ScanSuspicion {
    const {
      start = '',
      text = '',
      beforeBurst = '',
      burstKeys = 0,
    } = this.run ?? {};
    this.run = undefined;
    const isBurst = burstKeys >= FEWEST_BURST_KEYS;
    if (!isBurst && text.length < SHORTEST_BARCODE && !/\p{L}/u.test(text)) {
      return {readings: []};
    }
    const whole = {code: text, kept: start};
    const inserted = (
      isBurst && burstKeys < text.length ? insertions(beforeBurst, text) : []
    ).map(code => ({code, kept: beforeBurst}));
    const endings = Array.from({length: LONGEST_FIGURE}, (_, at) => ({
      code: text.slice(at + 1),
      kept: text.slice(0, at + 1),
    })).filter(({code}) => code.length >= SHORTEST_BARCODE);
    const isCertain =
      NO_FIGURE.test(text) ||
      (burstKeys >= SHORTEST_BARCODE && !/[.,]/.test(text.slice(-burstKeys)));
    // A busy device takes keys in late, so a burst may be only the end of a code.
    const likeliest = WHOLE_BARCODE.test(text)
      ? whole
      : (inserted.find(({code}) => WHOLE_BARCODE.test(code)) ?? whole);
    return {
      readings: [whole, ...inserted, ...endings].filter(
        ({code}) => code.length >= SHORTEST_CODE || /\p{L}/u.test(code),
      ),
      ...(isCertain && {certain: likeliest}),
    };
  }
}
