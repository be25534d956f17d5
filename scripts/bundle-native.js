// Proves the phone app as far as is possible without the platforms' SDKs.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {
  appFolder,
  inRoot,
  packageFolder,
  readJson,
  run,
  runTool,
} from './lib/project.js';

const inApp = {
  cwd: appFolder,
  env: {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
};
const hermesc = path.join(
  packageFolder('hermes-compiler'),
  'hermesc',
  {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

/** Runs the bundler as Gradle and Xcode do, and returns the packages whose code is in the bundle. */
function bundle(platform) {
  const folder = inRoot('dist/native', platform);
  fs.rmSync(folder, {recursive: true, force: true});
  fs.mkdirSync(folder, {recursive: true});
  const [script, map, bytecode] = ['js', 'map', 'hbc'].map(type =>
    path.join(folder, `index.${type}`),
  );
  runTool(
    'expo',
    [
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      `--entry-file=${path.join(appFolder, 'index.js')}`,
      `--bundle-output=${script}`,
      `--sourcemap-output=${map}`,
      `--assets-dest=${folder}`,
    ],
    {...inApp, name: 'expo'},
  );
  // Hermes' compiler ships for x86-64 Linux only; on a Mac it is universal.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(
      `No Hermes compiler for Linux on ${process.arch}: the ${platform} bundle was not compiled.`,
    );
  } else {
    run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
    console.log(
      `${platform}: ${(fs.statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
    );
  }
  const packageOf = source =>
    /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1];
  return new Set(readJson(map).sources.map(packageOf).filter(Boolean));
}

function linkedPackages(platform) {
  const ask = (...args) =>
    JSON.parse(
      runTool('expo-modules-autolinking', [...args, '--json'], {
        ...inApp,
        stdio: ['ignore', 'pipe', 'inherit'],
      }),
    );
  const {dependencies} = ask('react-native-config', '--platform', platform);
  const {modules} = ask(
    'resolve',
    '--platform',
    platform === 'ios' ? 'apple' : platform,
  );
  return new Set([
    ...Object.keys(dependencies).filter(
      name => dependencies[name].platforms[platform],
    ),
    ...modules.map(({packageName}) => packageName),
  ]);
}

function hasNativeCode(name, platform) {
  const folder = packageFolder(name);
  if (!folder || name === 'react-native') return false;
  const buildFile = platform === 'android' ? /^build\.gradle/ : /\.podspec$/;
  return [folder, path.join(folder, platform)]
    .filter(place => fs.existsSync(place))
    .some(place => fs.readdirSync(place).some(file => buildFile.test(file)));
}

const declared = Object.keys(
  readJson(path.join(appFolder, 'package.json')).dependencies,
);
for (const platform of ['android', 'ios']) {
  const native = [...new Set([...declared, ...bundle(platform)])].filter(name =>
    hasNativeCode(name, platform),
  );
  const linked = linkedPackages(platform);
  assert.deepEqual(
    native.filter(name => !linked.has(name)),
    [],
    `Not linked on ${platform}`,
  );
  console.log(
    `${platform}: autolinking finds all ${native.length} packages with native code`,
  );
}
