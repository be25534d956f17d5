import path from 'node:path';
import {root} from './project.js';

/** Which package and which module of it a path lies in, and where within that module. */
function placeOf(file) {
  const [, packageName, ...inside] = path.relative(root, file).split(path.sep);
  const isInModule = inside[0] === 'src' && inside[1] === 'modules';
  return {
    packageName,
    moduleName: isInModule ? inside[2] : undefined,
    withinModule: inside.slice(3).join('/'),
  };
}

function violation(importer, specifier, allowed) {
  const from = placeOf(importer);
  if (specifier.startsWith('@erp/')) {
    const [, name, ...deeper] = specifier.split('/');
    if (!allowed[from.packageName].includes(name)) {
      return `${from.packageName} may not import ${name}.`;
    }
    return deeper.length > 0 && `Import @erp/${name} through its index.`;
  }
  if (!specifier.startsWith('.')) return false;
  const to = placeOf(path.resolve(path.dirname(importer), specifier));
  if (to.packageName !== from.packageName)
    return 'Import another package by its name.';
  return (
    to.moduleName &&
    to.moduleName !== from.moduleName &&
    !['', 'index'].includes(to.withinModule) &&
    `Import the ${to.moduleName} module through its index.`
  );
}

/** An ESLint rule. Its option lists, for each package, the packages that it may import. */
export const boundaries = {
  meta: {type: 'problem', schema: [{type: 'object'}]},
  create: context => ({
    'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration'({
      source,
    }) {
      if (typeof source?.value !== 'string') return;
      const message = violation(
        context.filename,
        source.value,
        context.options[0],
      );
      if (message) context.report({node: source, message});
    },
  }),
};
