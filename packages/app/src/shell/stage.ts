import {createContext, use} from 'react';
import type {Stage} from './module';

export const StageContext = createContext<Stage>('guest');

/** The stage of the screens around the caller. A held workspace's stay at `member` under Sign in. */
export const useStage = (): Stage => use(StageContext);
