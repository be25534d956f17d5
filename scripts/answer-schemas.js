// Writes the JSON Schemas of the API's answers or, with --check, fails if they are out of date.
import fs from 'node:fs';
import {createGenerator} from 'ts-json-schema-generator';
import {inRoot} from './lib/project.js';

const stem = inRoot('packages/server/src/platform/http/answers');
const {properties, definitions} = createGenerator({
  path: `${stem}.ts`,
  tsconfig: inRoot('packages/server/tsconfig.json'),
  topRef: false,
  skipTypeCheck: true,
  encodeRefs: false,
  // Later releases may add fields.
  additionalProperties: true,
}).createSchema('Answers');

// OpenAPI allows no brackets in a name, as in Page<Order>.
const plain = name => name.replace(/[^\w]+/g, '_').replace(/_$/, '');
const schemas = Object.fromEntries(
  Object.entries(definitions).map(([name, schema]) => [plain(name), schema]),
);
const text = JSON.stringify(
  {answers: properties, schemas},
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
