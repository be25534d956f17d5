// A full heap ends the process, so work that needs much of it looks first.
import v8 from 'node:v8';
import vm from 'node:vm';
import {MEGABYTE, Refusal} from '@erp/domain';
import {once} from 'es-toolkit';
import {takingTurns} from './turns';

/** The limit that V8 reports includes this, in which nothing can stay. */
const YOUNG_GENERATION = 48 * MEGABYTE;
/** For storing what an import has worked out, and for everyday requests meanwhile. */
const KEPT_FREE = 56 * MEGABYTE;

const garbageCollector = once((): (() => void) => {
  v8.setFlagsFromString('--expose-gc');
  return vm.runInNewContext('gc');
});

function freeBytes(): number {
  const {heap_size_limit, used_heap_size} = v8.getHeapStatistics();
  return heap_size_limit - YOUNG_GENERATION - used_heap_size;
}

export function hasRoomFor(bytes: number): boolean {
  // The margin keeps work that only just fits from collecting at every step.
  if (freeBytes() >= 0.75 * bytes) {
    return true;
  }
  garbageCollector()();
  return freeBytes() >= bytes;
}

/** Like `takingTurns`, for an import: it holds all its records to the end, and gives up if they do not fit. */
export function takingTurnsWithinHeap(): () => Promise<void> {
  return takingTurns(() => {
    if (!hasRoomFor(KEPT_FREE)) {
      throw new Refusal('TOO_LARGE', {
        en: 'Nothing was imported: the server has too little memory for so many rows at once. Split the file',
        tr: 'Hiçbir şey içe aktarılmadı: sunucunun belleği tek seferde bu kadar satıra yetmiyor. Dosyayı bölün',
      });
    }
  });
}
