import {buildStale} from './lib/builds.js';
import {installMissing} from './lib/install.js';
import {inRoot} from './lib/project.js';

installMissing();
await buildStale(['web']);
// The stand-ins are not part of the built server, so the demo runs from source.
(await import('tsx/esm/api')).register();
const {startDemo} = await import('../packages/stand-ins/src/demo/index.ts');

// Exiting is what deletes the data, and a signal alone would skip that.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit());
}
console.error('Entering a month of sample business…');
const demo = await startDemo({
  ...process.env,
  WEB_DIR: inRoot('dist/web'),
}).catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Choose another, as in PORT=3001 npm run demo.`
      : error,
  );
  process.exit(1);
});
console.log(`
DEMO of Erp Order Management

  Open      ${demo.url}
  E-mail    ${demo.email}
  Password  ${demo.password}

The company and its people are invented. Trendyol, Hepsiburada and the e-invoice
provider are stand-ins on this computer, so nothing reaches a real service.
Ctrl+C stops the demo and deletes everything in it.`);
