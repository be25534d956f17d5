export * from './lost-numbers';
export * from './series';
export * from './sightings';
