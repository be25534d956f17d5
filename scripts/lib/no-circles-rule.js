// eslint-plugin-import's no-cycle passes over imports of types, which tangle areas just as well.
import fs from 'node:fs';
import path from 'node:path';
import {memoize} from 'es-toolkit';
import ts from 'typescript';
import {root} from './project.js';

const ENDINGS = ['.ts', '.tsx', '.web.ts', '.web.tsx', '/index.ts'];

const filesNamed = (importer, specifier) =>
  (specifier.startsWith('.') ? ENDINGS : [])
    .map(ending => path.resolve(path.dirname(importer), specifier) + ending)
    .filter(file => file !== importer && fs.existsSync(file));

const importsOf = memoize(file =>
  ts
    .preProcessFile(fs.readFileSync(file, 'utf8'))
    .importedFiles.flatMap(({fileName}) => filesNamed(file, fileName)),
);

/** The shortest chain of imports from one of the files to `goal`, if there is one. */
function chainTo(goal, files) {
  const chains = new Map(files.map(file => [file, [file]]));
  for (const [file, chain] of chains) {
    if (file === goal) return chain;
    for (const next of importsOf(file)) {
      if (!chains.has(next)) chains.set(next, [...chain, next]);
    }
  }
}

/** An ESLint rule. */
export const noCircles = {
  meta: {type: 'problem', schema: []},
  create: context => ({
    'ImportDeclaration, ExportAllDeclaration, ExportNamedDeclaration'({
      source,
    }) {
      const {filename} = context;
      const chain =
        source && chainTo(filename, filesNamed(filename, source.value));
      if (!chain) return;
      const files = chain.map(file => path.relative(root, file)).join(' → ');
      context.report({
        node: source,
        message: `Imports run in a circle: ${files}`,
      });
    },
  }),
};
