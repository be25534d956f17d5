// Runs in a worker thread, and is an entry point of the bundle. Only this thread loads pdfmake.
import {parentPort} from 'node:worker_threads';
import {layOutTogether} from './layout';
import type {PrintTask} from './printout';
import {typeset} from './typesetting/typeset';

// A failure is left uncaught: it ends this thread and reaches the parent as its error.
parentPort?.on('message', async (task: PrintTask) => {
  parentPort?.postMessage(await typeset(layOutTogether(task)));
});
