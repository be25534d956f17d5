// Runs in a worker thread, and is an entry point of the bundle. Only this file loads pdfmake.
import {createRequire} from 'node:module';
import path from 'node:path';
import {parentPort} from 'node:worker_threads';
import pdfmake from 'pdfmake';
import {layOut} from './layout';
import type {Printout} from './printout';

const fontFile = (weight: string): string =>
  createRequire(import.meta.url).resolve(
    `pdfmake/fonts/Roboto/Roboto-${weight}.ttf`,
  );
const fonts = {normal: fontFile('Regular'), bold: fontFile('Medium')};

pdfmake.setFonts({Roboto: fonts});
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(file =>
  Object.values(fonts).includes(path.resolve(file)),
);

// A failure is left uncaught: it ends this thread and reaches the parent as its error.
parentPort?.on('message', async (printout: Printout) => {
  parentPort?.postMessage(
    await pdfmake.createPdf(layOut(printout)).getBuffer(),
  );
});
