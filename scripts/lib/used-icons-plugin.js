import fs from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import {inRoot, packageFolder, readJson} from './project.js';

const icons = packageFolder('@react-native-vector-icons/material-design-icons');
const folders = [
  inRoot('packages/app/src'),
  inRoot('packages/ui/src'),
  path.join(packageFolder('react-native-paper'), 'src/components'),
];

/** Every quoted word in the source. An icon's name must therefore be written whole, never pieced together. */
function quotedWords() {
  const source = folders.flatMap(folder =>
    fs
      .readdirSync(folder, {recursive: true})
      .filter(file => /\.tsx?$/.test(file))
      .map(file => fs.readFileSync(path.join(folder, file), 'utf8')),
  );
  return new Set(source.join('\n').match(/(?<=['"`])[a-z0-9-]+(?=['"`])/g));
}

/** A Vite plugin that cuts the icon font and its name table, 1.5 MB together, down to the icons in use. */
export function usedIconsOnly() {
  return {
    name: 'used-icons-only',
    apply: 'build',
    async config() {
      const words = quotedWords();
      const glyphs = Object.entries(
        readJson(path.join(icons, 'glyphmaps/MaterialDesignIcons.json')),
      ).filter(([name]) => words.has(name));
      const font = await subsetFont(
        fs.readFileSync(path.join(icons, 'fonts/MaterialDesignIcons.ttf')),
        String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
      );
      const subset = inRoot('dist/icons/MaterialDesignIcons');
      fs.mkdirSync(path.dirname(subset), {recursive: true});
      fs.writeFileSync(`${subset}.ttf`, font);
      fs.writeFileSync(
        `${subset}.json`,
        JSON.stringify(Object.fromEntries(glyphs)),
      );
      return {
        resolve: {
          alias: [
            {
              find: /^.*\/MaterialDesignIcons\.(ttf|json)$/,
              replacement: `${subset}.$1`,
            },
          ],
        },
      };
    },
  };
}
