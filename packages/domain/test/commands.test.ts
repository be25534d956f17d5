import {expect, test} from 'vitest';
import {always, COMMANDS, FIELDS, fieldsOf} from '../src';

const commands = Object.entries(COMMANDS);

test('every command that can be queued has a title for the list of pending changes', () => {
  const untitled = commands.filter(
    ([, {needsConnection, queue}]) => needsConnection !== always && !queue,
  );
  expect(untitled.map(([name]) => name)).toEqual([]);
});

test('every field that a pending change or a conflict can show has a name', () => {
  const neverShown = [
    'id',
    'baseVersion',
    'override',
    'acceptedShortages',
    'at',
    'apiKey',
    'archivedVariants',
  ];
  const shown = commands.flatMap(([, command]) =>
    command.queue?.effect === 'edit'
      ? fieldsOf(command)
      : (command.queue?.shows ?? []),
  );
  expect(
    shown.filter(name => !FIELDS[name] && !neverShown.includes(name)),
  ).toEqual([]);
});
