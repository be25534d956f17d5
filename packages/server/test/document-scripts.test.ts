import {execFileSync} from 'node:child_process';
import {range, sortBy} from 'es-toolkit';
import {describe, expect, test} from 'vitest';
import {isAvailable, pdfTools} from '../../../scripts/lib/programs.js';
import {serverForFile} from './support';
import {invoiceTo} from './support/e-invoice-scene';
import {pdfBytes, pdfText} from './support/pdf';

const server = serverForFile();

async function quotationWithNote(note: string) {
  const api = await server.owner();
  const {id} = await api.addOrder({
    contactId: (await api.addContact()).id,
    note,
  });
  return [api, `/orders/${id}/pdf`] as const;
}

/** The note's lines as the eye meets them from left to right, without spaces. */
async function printedLines(note: string) {
  const input = await pdfBytes(...(await quotationWithNote(note)));
  const boxes = execFileSync('pdftotext', ['-bbox', '-', '-'], {
    input,
  }).toString();
  const words = [...boxes.matchAll(/xMin="(.+?)" yMin="(.+?)".*>(.+)</g)].map(
    ([, x, y, text]) => ({x: Number(x), y: Number(y), text}),
  );
  const heightOf = text => words.find(word => word.text === text)!.y;
  const lines: (typeof words)[] = [];
  for (const word of sortBy(words, ['y'])) {
    if (word.y <= heightOf('Note') || word.y >= heightOf('Page')) continue;
    if (word.y - (lines.at(-1)?.[0].y ?? 0) > 5) lines.push([]);
    lines.at(-1)!.push(word);
  }
  return lines.map(line =>
    sortBy(line, ['x'])
      .map(({text}) => text)
      .join(''),
  );
}
const backwards = (text: string) => [...text].reverse().join('');

describe.runIf(isAvailable(pdfTools))("customers' scripts in PDFs", () => {
  // Poppler reads a character back only if the font had a shape for it.
  test('names, addresses and items print in every script', async () => {
    const api = await server.owner({name: 'შპს თბილისი'});
    const address = [
      'شركة النور',
      'گروه پژوهش',
      'חברת שלום',
      '臺灣國際貿易',
      'さくら渋谷駅',
      '서울무역',
      'Қазақстан',
      'Ἀθῆναι',
      'Հայաստան',
      'สยาม',
      'भारत',
      'አበባ',
      '☕',
    ];
    const name = '北京华夏贸易有限公司';
    const {id} = await invoiceTo(
      api,
      {name, address: address.join('\n')},
      [{qty: 1}],
      {name: 'პერანგი'},
    );
    const text = await pdfText(api, `/invoices/${id}/pdf`);
    for (const part of ['შპს თბილისი', name, ...address, 'პერანგი'])
      expect(text).toContain(part);
  });

  test('right-to-left words run leftwards, around numbers, brackets and Latin ones', async () => {
    expect(
      await printedLines(
        'شارع 25 مبنى ١٢٣\nחברת (שלום) Star Ltd\nRenk: قميص جديد XL',
      ),
    ).toEqual([
      `١٢٣${backwards('مبنى')}25${backwards('شارع')}`,
      `StarLtd(${backwards('שלום')})${backwards('חברת')}`,
      `Renk:${backwards('قميصجديد')}XL`,
    ]);
  });

  test('a long right-to-left text starts on the first line', async () => {
    const note = `ראשון ${'אמצע '.repeat(60)}אחרון`;
    const lines = await printedLines(note);
    expect(lines.length).toBeGreaterThan(1);
    expect(lines.map(backwards).join('')).toBe(note.replaceAll(' ', ''));
  });

  test('a text from all over the Chinese and Korean fonts fits in the worker', async () => {
    const note = String.fromCodePoint(
      ...range(0x4e00, 0x9fa0, 20),
      ...range(0xac00, 0xd7a0, 20),
    );
    expect(await pdfText(...(await quotationWithNote(note)))).toMatch(
      /一.*가/s,
    );
  });
});
