import fs from 'node:fs';
import path from 'node:path';
import {describe, expect, test} from 'vitest';
import {inRoot} from '../../../../scripts/lib/project.js';
import {SETTING_HELP} from '../../src/operations/help';
import {newProcess, onPostgres, startProcess, until} from './support';

describe.skipIf(onPostgres)('erp', () => {
  test('--help and the manual name every command and setting', async () => {
    const {output} = await (await newProcess()).run(['--help']);
    const manual = fs.readFileSync(inRoot('docs/running-a-server.md'), 'utf8');
    for (const name of [
      'serve',
      'backup',
      'restore',
      'check',
      'migrate-to-postgres',
      ...Object.keys(SETTING_HELP),
    ]) {
      expect(output).toContain(`  ${name} `);
      expect(manual).toContain(name);
    }
  });

  test.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['HOST', '127.0.0.1:3000'],
    ['DATABASE_URL', 'mysql://127.0.0.1/erp'],
    ['DATABASE_URL', 'postgres://erp:hunter2@127.0.0.1:1/erp'],
    ['DATA_DIR', path.join(import.meta.filename, 'data')],
    ['SECRET_KEY', 'hunter2'],
    ['PUBLIC_URL', 'erp.example.com'],
    ['TRUST_PROXY', 'yes'],
    ['REGISTRATION', 'no'],
    ['SMTP_URL', 'mail.example.com'],
    ['WEB_DIR', 'nowhere'],
  ])('serve names a bad %s (%s) in one line', async (name, value) => {
    const {status, output} = await (
      await newProcess()
    ).run(['serve'], {[name]: value});
    expect(output).toMatch(new RegExp(`^erp: ${name}: .*\n$`));
    expect(output).not.toContain('hunter2');
    expect(status).toBe(1);
  });

  test('serve names a port that is taken', async () => {
    const server = await startProcess();
    expect(await server.run(['serve'])).toEqual({
      status: 1,
      output: expect.stringContaining('PORT: Another program'),
    });
  });

  test('serve prints its address, and a QR code once phones can reach it', async () => {
    const server = await startProcess();
    await until(() => server.log.includes('Only this computer'));
    expect(server.log).toContain(`running at ${server.url}`);
    expect(server.log).not.toContain('█');

    await server.restart({PUBLIC_URL: 'https://erp.example.com'});
    await until(() => server.log.includes('█'));
    expect(server.log).toContain('fill in https://erp.example.com');
  });
});

test.runIf(onPostgres)(
  'serve names a DATABASE_URL whose database does not exist',
  async () => {
    const server = await newProcess({
      DATABASE_URL: `${process.env.TEST_POSTGRES_URL}_none`,
    });
    expect((await server.run(['serve'])).output).toMatch(
      /^erp: DATABASE_URL: .*"postgres_none" does not exist/,
    );
  },
);
