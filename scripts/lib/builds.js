import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {precompress} from './precompress.js';
import {appFolder, inRoot, readJson, root, runTool} from './project.js';

async function bundleServer() {
  const {build} = await import('esbuild');
  const {dependencies, version} = readJson(inRoot('package.json'));
  fs.rmSync(inRoot('dist/server'), {recursive: true, force: true});
  await build({
    absWorkingDir: root,
    entryPoints: {
      cli: 'packages/server/src/cli.ts',
      'sheet-worker': 'packages/server/src/modules/imports/sheet-worker.ts',
      'verify-worker': 'packages/server/src/operations/verify-worker.ts',
      'pdf-worker': 'packages/server/src/modules/documents/pdf-worker.ts',
    },
    outdir: 'dist/server',
    bundle: true,
    splitting: true,
    // The source stays in memory. Names are kept, so stack traces still read.
    minifyWhitespace: true,
    lineLimit: 160,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    define: {'process.env.npm_package_version': JSON.stringify(version)},
    // Bundled CommonJS libraries still call require for Node's own modules.
    banner: {
      js: "import {createRequire as createBundleRequire} from 'node:module'; const require = createBundleRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
}

async function bundleWeb() {
  await runTool('vite', ['build', '--logLevel', 'warn'], {
    cwd: appFolder,
    env: {...process.env, NODE_ENV: 'production'},
  });
  await precompress(inRoot('dist/web/assets'));
}

const shared = [
  'package-lock.json',
  'scripts/lib',
  'packages/domain/src',
  'packages/store/src',
];

const targets = {
  server: {
    inputs: [...shared, 'package.json', 'packages/server/src'],
    build: bundleServer,
  },
  web: {
    inputs: [
      ...shared,
      'packages/client/src',
      'packages/ui/src',
      'packages/app/src',
      'packages/app/web',
      'packages/app/vite.config.mts',
    ],
    build: bundleWeb,
  },
};

function filesOf(input) {
  if (!fs.existsSync(inRoot(input))) return [];
  if (fs.statSync(inRoot(input)).isFile()) return [input];
  return fs
    .readdirSync(inRoot(input))
    .sort()
    .flatMap(name => filesOf(`${input}/${name}`));
}

/** By content, since a checkout or a rebase changes modification times at will. */
export function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesOf)) {
    hash.update(file).update(fs.readFileSync(inRoot(file)));
  }
  return hash.digest('hex');
}

export async function buildStale(names = Object.keys(targets)) {
  for (const name of names) {
    const target = targets[name];
    if (!target)
      throw new Error(`Cannot build "${name}": choose server or web.`);
    const stamp = inRoot(`dist/${name}.stamp`);
    const current = fingerprint(target.inputs);
    const isFresh =
      fs.existsSync(inRoot('dist', name)) &&
      fs.existsSync(stamp) &&
      fs.readFileSync(stamp, 'utf8') === current;
    if (isFresh) continue;
    console.error(`Building dist/${name}…`);
    fs.rmSync(stamp, {force: true});
    await target.build();
    fs.writeFileSync(stamp, current);
  }
}
