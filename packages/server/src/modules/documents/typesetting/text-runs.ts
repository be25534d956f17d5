import createBidi from 'bidi-js';
import {fallbackFileFor} from './typefaces';

export const bidi = createBidi();

/** A stretch of text in one font and one direction. */
export interface TextRun {
  text: string;
  /** Its font, where that is not Roboto. */
  file: string | undefined;
  /** Its level in Unicode's bidirectional algorithm: odd ones read right to left. */
  level: number;
}

/** A character with the marks and joiners that shape it. */
const CLUSTER = /.[\p{M}\p{Join_Control}\p{Emoji_Modifier}]*/gsu;

export async function textRuns(text: string): Promise<TextRun[]> {
  const {levels} = bidi.getEmbeddingLevels(text);
  const runs: TextRun[] = [];
  for (const {0: cluster, index} of text.matchAll(CLUSTER)) {
    // These have set the levels, and have no shape of their own.
    if (/\p{Bidi_Control}/u.test(cluster)) {
      continue;
    }
    const file = await fallbackFileFor(cluster);
    const level = levels[index] ?? 0;
    const last = runs.at(-1);
    if (last && last.file === file && last.level === level) {
      last.text += cluster;
    } else {
      runs.push({text: cluster, file, level});
    }
  }
  return runs;
}
