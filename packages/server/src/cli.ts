import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {program} from 'commander';
import {writeBackup} from './operations/backup';
import {newBackupPath} from './operations/backup-files';
import {checkBooks} from './operations/check';
import {usingExisting} from './operations/databases';
import {explain} from './operations/explain';
import {settingsHelp} from './operations/help';
import {moveToPostgres} from './operations/move-to-postgres';
import {restore} from './operations/restore';
import {serve} from './operations/serve';
import {readSettings, type Settings} from './platform/settings';

const settings = (): Settings => readSettings(process.env);

program
  .name('erp')
  .description('The server of Erp Order Management')
  .version(process.env.npm_package_version ?? 'source')
  .showHelpAfterError('See "erp --help".')
  .addHelpText('afterAll', settingsHelp);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(() =>
    serve(settings(), fileURLToPath(new URL('../web', import.meta.url))),
  );

program
  .command('backup')
  .description(
    'write the database to one file and check it; servers may keep running',
  )
  .argument('[file]', 'a new file (default: one in DATA_DIR/backups)')
  .action(async (name?: string) => {
    const file = path.resolve(name ?? newBackupPath(settings(), 'manual'));
    await usingExisting(settings(), database =>
      writeBackup(database, settings(), file),
    );
    console.log(`Backed up to ${file}`);
    console.log(
      'It has passed its check. Keep it private, and on another disk. It does not hold the secret key: keep a copy of that apart from it.',
    );
  });

program
  .command('restore')
  .description(
    'bring a backup back, into SQLite or PostgreSQL; stop all servers first',
  )
  .argument('<file>', 'a file from "erp backup" or from DATA_DIR/backups')
  .option('--replace', 'replace an existing database, keeping a copy of it')
  .action(async (file: string, {replace = false}: {replace?: boolean}) => {
    const {kept, lostCredentials} = await restore(
      settings(),
      path.resolve(file),
      replace,
    );
    console.log(
      'Restored. Devices will fetch everything afresh and keep their unsent changes.',
    );
    console.log(
      "Each workspace now waits for its owner's review in the app. Until then it issues no invoice, calls no outside service and accepts no API key.",
    );
    if (lostCredentials > 0) {
      console.log(
        "The backup's secret key is neither in DATA_DIR nor in SECRET_KEY, so owners will be asked for their connections' credentials again. If you have the key, put it there and restore again.",
      );
    }
    if (kept) {
      console.log(`The replaced database is kept in ${kept}`);
    }
  });

program
  .command('check')
  .description(
    'verify stock, reservations, payments and invoice numbers; exits with 1 on a fault',
  )
  .action(async () => {
    const {workspaces, faults} = await usingExisting(settings(), checkBooks);
    faults.forEach(fault => console.log(fault));
    console.log(
      `Workspaces checked: ${workspaces}. Faults: ${faults.length || 'none'}.`,
    );
    process.exitCode = faults.length > 0 ? 1 : 0;
  });

program
  .command('migrate-to-postgres')
  .description(
    'move everything from DATA_DIR to the empty database at DATABASE_URL; stop the server first',
  )
  .action(async () => {
    const {rows, kept} = await moveToPostgres(settings());
    console.log(
      `Moved ${rows} rows. From now on, serve with DATABASE_URL set and the same key.`,
    );
    console.log(`The SQLite database is kept as ${kept}`);
  });

await program.parseAsync().catch((error: Error) => {
  console.error(`erp: ${explain(error)}`);
  process.exitCode = 1;
});
