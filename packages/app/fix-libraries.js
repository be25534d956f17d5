// Mends installed libraries that would stop a phone build. The Podfile and settings.gradle run it first.
const fs = require('node:fs');

function mend(name, change) {
  const file = require.resolve(name);
  const text = fs.readFileSync(file, 'utf8');
  const mended = change(text);
  if (mended === text) return;
  // Replaced, not rewritten: a package manager may have linked the file from a shared store.
  fs.writeFileSync(`${file}.new`, mended);
  fs.renameSync(`${file}.new`, file);
}

// 5.0.13 names a module provider that does not conform to RCTModuleProvider, which stops the app at launch.
mend('react-native-date-picker/package.json', text => {
  const manifest = JSON.parse(text);
  delete manifest.codegenConfig.ios.modulesProvider;
  return JSON.stringify(manifest, null, 2);
});

// This resolver fetches JDK 17 where it is missing. 0.5.0 uses a constant that Gradle 9 has removed.
mend('@react-native/gradle-plugin/settings.gradle.kts', text =>
  text.replace(
    /(?<=foojay-resolver-convention"\)\.version\(")0\.5\.0/,
    '1.0.0',
  ),
);
