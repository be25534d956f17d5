import {kindOf} from '../core';
import type {LostNumber} from './lost-numbers';
import type {SeriesNotes} from './series';

export const seriesNotes = kindOf<SeriesNotes>()({onDevices: false});

export const lostNumbers = kindOf<LostNumber>()({
  onDevices: false,
  keys: {claim: lost => lost.claim},
  texts: {fate: lost => lost.fate},
});
