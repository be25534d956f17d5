// Writes the JSON Schemas of the API's answers or, with --check, fails if they are out of date.
import fs from 'node:fs';
import {mapValues} from 'es-toolkit';
import {
  createFormatter,
  createParser,
  createProgram,
  DEFAULT_CONFIG,
  SchemaGenerator,
} from 'ts-json-schema-generator';
import {inferredTypesParser} from './lib/inferred-types-parser.js';
import {inRoot} from './lib/project.js';

const stem = inRoot('packages/server/src/platform/http/answers');
const config = {
  ...DEFAULT_CONFIG,
  path: `${stem}.ts`,
  tsconfig: inRoot('packages/server/tsconfig.json'),
  topRef: false,
  skipTypeCheck: true,
  encodeRefs: false,
  // Later releases may add fields.
  additionalProperties: true,
};
const program = createProgram(config);
const inferred = ['CommandResults', 'Records', 'RecordState'];
const parser = createParser(program, config, chain =>
  chain.addNodeParser(
    inferredTypesParser(inferred, program.getTypeChecker(), chain),
  ),
);
const {properties, definitions} = new SchemaGenerator(
  program,
  parser,
  createFormatter(config),
  config,
).createSchema('Answers');

// OpenAPI allows no brackets in a name, as in Page<Order>.
const plain = name => name.replace(/[^\w]+/g, '_').replace(/_$/, '');
const schemas = Object.fromEntries(
  Object.entries(definitions).map(([name, schema]) => [plain(name), schema]),
);
const text = JSON.stringify(
  {...mapValues(properties, group => group.properties), schemas},
  (key, value) =>
    key === '$ref'
      ? `#/components/schemas/${plain(value.replace('#/definitions/', ''))}`
      : value,
  1,
);

const file = `${stem}.schema.json`;
if (!process.argv.includes('--check')) {
  fs.writeFileSync(file, `${text}\n`);
} else if (fs.readFileSync(file, 'utf8').trim() !== text) {
  console.error(
    'The schemas of the answers are out of date. Run "npm run openapi".',
  );
  process.exitCode = 1;
}
