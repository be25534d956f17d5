import {buildStale} from './lib/builds.js';

const names = process.argv.slice(2);
await buildStale(names.length > 0 ? names : undefined);
