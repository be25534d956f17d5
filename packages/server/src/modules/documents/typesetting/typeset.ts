import path from 'node:path';
import {isPlainObject} from 'es-toolkit';
import pdfmake from 'pdfmake';
import type {TDocumentDefinitions, TFontDictionary} from 'pdfmake/interfaces';
import {enableRightToLeft} from './right-to-left';
import {bidi, textRuns, type TextRun} from './text-runs';
import {fallbackFont, isInRoboto, ROBOTO} from './typefaces';

/** pdfmake's types leave out that a font may be one of fontkit's. */
type Fonts = Record<string, {normal: unknown; bold: unknown}>;

pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(file =>
  Object.values(ROBOTO).includes(path.resolve(file)),
);
enableRightToLeft();

function toInlines({text, file, level}: TextRun, fonts: Fonts): object[] {
  const direction = level % 2 ? 'rtl' : 'ltr';
  if (!file) {
    // Spaces and punctuation between right-to-left words: each is placed by itself, and brackets turn.
    return direction === 'rtl'
      ? [...text].map(sign => ({text: bidi.getMirroredCharacter(sign) ?? sign, level}))
      : [{text, level}];
  }
  const font = `${file} ${direction}`;
  fonts[font] ??= {
    normal: [fallbackFont(file, 400, direction)],
    bold: [fallbackFont(file, 600, direction)],
  };
  return [{text, level, font}];
}

/** Cuts each `text` that Roboto cannot print into runs, and adds their fonts to `fonts`. */
function assignFonts(node: unknown, fonts: Fonts): void {
  if (isPlainObject(node) && typeof node.text === 'string') {
    if (!isInRoboto(node.text)) {
      node.text = textRuns(node.text.normalize().replaceAll('\t', ' ')).flatMap(run => toInlines(run, fonts));
    }
  } else if (Array.isArray(node) || isPlainObject(node)) {
    Object.values(node).forEach(part => assignFonts(part, fonts));
  }
}

/** The PDF, with every script in a font that has it. Users' words must stand in `{text}` nodes. */
export function typeset(definition: TDocumentDefinitions): Promise<Uint8Array> {
  const fonts: Fonts = {Roboto: ROBOTO};
  assignFonts(definition.content, fonts);
  pdfmake.setFonts(fonts as TFontDictionary);
  return pdfmake.createPdf(definition).getBuffer();
}
