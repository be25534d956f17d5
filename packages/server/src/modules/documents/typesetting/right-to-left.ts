// pdfmake knows no right-to-left text. Words can be put in order only once it has broken the
// lines, and it offers no hook there, so this wraps its renderer.
import {createRequire} from 'node:module';
import {bidi} from './text-runs';

/** A word on a line, with the `level` of the run that it came from. */
interface Inline {
  text: string;
  x: number;
  width: number;
  trailingCut: number;
  level?: number;
}

interface Renderer {
  renderLine(line: {inlines: Inline[]}, x: number, y: number): void;
}

function withoutLastSpace(word: Inline): Inline {
  const text = word.text.trimEnd();
  return text === word.text
    ? word
    : {...word, text, width: word.width - word.trailingCut};
}

function inVisualOrder(inlines: Inline[]): Inline[] {
  const end = inlines.length - 1;
  // Each word moves as one letter would.
  const order = bidi.getReorderedIndices('a'.repeat(inlines.length), {
    levels: Uint8Array.from(inlines, word => word.level ?? 0),
    paragraphs: [{start: 0, end, level: 0}],
  });
  let x = inlines[0]?.x ?? 0;
  return order.map(index => {
    const word = {...(inlines[index] as Inline), x};
    const placed = index === end ? withoutLastSpace(word) : word;
    x += placed.width;
    return placed;
  });
}

export function enableRightToLeft(): void {
  const {prototype} = createRequire(import.meta.url)('pdfmake/js/Renderer')
    .default as {prototype: Renderer};
  const {renderLine} = prototype;
  prototype.renderLine = function (line, x, y): void {
    // On a copy, since a repeated heading is drawn on every page.
    const ordered = line.inlines.some(word => word.level)
      ? Object.create(line, {inlines: {value: inVisualOrder(line.inlines)}})
      : line;
    renderLine.call(this, ordered, x, y);
  };
}
