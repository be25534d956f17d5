import {limitAsync} from 'es-toolkit';

export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Gives a function that runs the work handed to it one at a time, in order. */
export function oneAtATime(): InTurn {
  return limitAsync<InTurn>(work => work(), 1);
}
