// react-native-date-picker 5.0.13 names a module provider that does not conform to
// RCTModuleProvider, which stops the app at launch. The Podfile runs this before code generation.
const fs = require('node:fs');

const file = require.resolve('react-native-date-picker/package.json');
const manifest = JSON.parse(fs.readFileSync(file, 'utf8'));
if (manifest.codegenConfig.ios.modulesProvider) {
  delete manifest.codegenConfig.ios.modulesProvider;
  // Replaced, not rewritten: a package manager may have linked the file from a shared store.
  fs.writeFileSync(`${file}.new`, JSON.stringify(manifest, null, 2));
  fs.renameSync(`${file}.new`, file);
}
