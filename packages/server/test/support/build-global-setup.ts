import {buildStale} from '../../../../scripts/lib/builds.js';

/** Tests that start real processes run the bundle. */
export default () => buildStale(['server']);
