import {buildStale} from './lib/builds.js';
import {installMissing} from './lib/install.js';

installMissing();
await buildStale();
// In this process, so that the server itself gets Ctrl+C and SIGTERM.
process.argv.splice(2, 0, 'serve');
await import('../bin/erp.js');
