import {fileURLToPath} from 'node:url';
import {program} from 'commander';
import {mailFolder} from './platform';
import {readSettings} from './platform/settings';
import {startServer} from './server';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  settings.webDir ??= fileURLToPath(new URL('../web', import.meta.url));
  const server = await startServer(settings);
  console.log(`Erp Order Management is running at ${server.url}`);
  if (!settings.smtpUrl) {
    console.log(`SMTP_URL is not set, so mail goes to ${mailFolder(settings)}`);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close());
  }
}

program.name('erp').description('The server of Erp Order Management');
program
  .command('serve')
  .description('serve the API and the web app')
  .action(serve);

await program.parseAsync().catch((error: Error) => {
  program.error(`erp: ${error.message}`);
});
