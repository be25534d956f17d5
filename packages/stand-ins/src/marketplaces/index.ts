export * from './hepsiburada';
export * from './hepsiburada-bodies';
export type {Fault, SeenRequest} from './loopback';
export type {Listed, Sale, SaleLine} from './sale';
export * from './trendyol';
export * from './trendyol-bodies';
