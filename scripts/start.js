import {buildStale} from './lib/builds.js';
import {installMissing} from './lib/install.js';

installMissing();
await buildStale();
// In this process, so that the server itself gets Ctrl+C and SIGTERM.
process.argv.splice(2, 0, 'serve');
await import('../bin/erp.js');

// npm passes a SIGTERM only to the shell between us, which ends without passing it on.
const shell = process.ppid;
if (process.env.npm_lifecycle_event === 'start') {
  setInterval(() => {
    if (process.ppid !== shell) process.kill(process.pid, 'SIGTERM');
  }, 250).unref();
}
