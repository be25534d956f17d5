// Runs in a worker thread, and is an entry point of the bundle. Only this thread loads pdfmake.
import {parentPort} from 'node:worker_threads';
import type {TDocumentDefinitions} from 'pdfmake/interfaces';
import type {LabelJob} from './labels/label-job';
import {layOutLabels} from './labels/label-layout';
import {layOutTogether} from './layout';
import {layOutCargoLabels} from './parcels/cargo-label-layout';
import type {CargoLabelJob} from './parcels/cargo-labels';
import type {PrintTask} from './printout';
import {typeset} from './typesetting/typeset';

type Task = PrintTask | LabelJob | CargoLabelJob;

function layOut(task: Task): TDocumentDefinitions {
  if ('parcels' in task) {
    return layOutCargoLabels(task);
  }
  return 'labels' in task ? layOutLabels(task) : layOutTogether(task);
}

// A failure is left uncaught: it ends this thread and reaches the parent as its error.
parentPort?.on('message', async (task: Task) => {
  parentPort?.postMessage(await typeset(layOut(task)));
});
