import {expect, test} from 'vitest';
import {ScanWatch} from '../../src';

const EAN = '8690000000012';

/** In `field`, [] surrounds the selection. Fingers type first, then a scanner with this gap. */
function outcome(
  field: string,
  fingers: string,
  scanner: string,
  gap: number,
  stallAt = -1,
) {
  const [left, selected, right] = field.split(/[[\]]/);
  const watch = new ScanWatch();
  let [text, now] = [left + selected + right, 0];
  [...(fingers + scanner)].forEach((_, at) => {
    const next = left + (fingers + scanner).slice(0, at + 1) + right;
    now += at <= fingers.length || at === stallAt ? 300 : gap;
    if (next !== text) watch.typed(text, next, now);
    text = next;
  });
  const {readings, certain} = watch.finish();
  const known = [EAN, '036000291452', '0036000291452', '1001', 'TS-M'];
  const scan = readings.find(({code}) => known.includes(code)) ?? certain;
  return scan ? `${scan.kept} + ${scan.code}` : text;
}

test.each([
  ['[2]', '', EAN, 5, `2 + ${EAN}`],
  ['[8]', '', EAN, 5, `8 + ${EAN}`],
  ['[1]', '3', EAN, 5, `3 + ${EAN}`],
  ['[1]', '3', EAN, 200, `3 + ${EAN}`],
  ['1[]2', '', EAN, 5, `12 + ${EAN}`],
  ['[2]', '10', '036000291452', 5, '10 + 036000291452'],
  ['[2]', '', '1001', 5, '2 + 1001'],
  ['[2]', '', 'TS-M', 200, '2 + TS-M'],
  ['[2]', '12', '96385074', 5, '12 + 96385074'],
  ['[2]', '', '4000000001001', 200, '2 + 4000000001001'],
  ['[2]', '1001', '', 0, '1001'],
  ['[2]', '25000000', '', 0, '25000000'],
])(
  '%s, typed %j, scanned %j at %i ms a key',
  (field, fingers, scanner, gap, expected) => {
    expect(outcome(field, fingers, scanner, gap)).toBe(expected);
  },
);

test.each([EAN, '5000000000009'])(
  'a stall at any key of %s leaves the figure as it was',
  code => {
    for (let at = 1; at < code.length; at++)
      expect(outcome('[4]', '', code, 5, at)).toBe(`4 + ${code}`);
  },
);
