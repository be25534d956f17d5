import {expect, test} from 'vitest';
import * as domain from '../src';

const namesIn = ({fields = {}, innerType}) => [
  ...Object.entries(fields).flatMap(([name, inner]) => [
    name,
    ...namesIn(inner),
  ]),
  ...(innerType ? namesIn(innerType) : []),
];

test('every field of a command or an account form has a name in core/field-names.ts', () => {
  const schemas = [
    ...Object.values(domain.COMMANDS).map(({schema}) => schema),
    domain.registerSchema,
    domain.resetPasswordSchema,
    domain.passwordChangeSchema,
    domain.newWorkspaceSchema,
    domain.apiKeySchema,
    domain.connectionSchema,
  ];
  const names = schemas.flatMap(schema => namesIn(schema.describe()));
  expect(names).toContain('discountPct');
  expect(names.filter(name => !domain.FIELDS[name])).toEqual([]);
});
