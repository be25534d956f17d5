// Runs in a worker thread, and is an entry point of the bundle. Only this thread loads pdfmake.
import {parentPort} from 'node:worker_threads';
import type {LabelJob} from './labels/label-job';
import {layOutLabels} from './labels/label-layout';
import {layOutTogether} from './layout';
import type {PrintTask} from './printout';
import {typeset} from './typesetting/typeset';

// A failure is left uncaught: it ends this thread and reaches the parent as its error.
parentPort?.on('message', async (task: PrintTask | LabelJob) => {
  const pages = 'labels' in task ? layOutLabels(task) : layOutTogether(task);
  parentPort?.postMessage(await typeset(pages));
});
