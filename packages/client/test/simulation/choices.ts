// What a user does under Needs attention, and what that must lead to.
import {contentOf} from '@erp/domain';
import {keyBy} from 'es-toolkit';
import {expect} from 'vitest';
import type {Random} from '../../../../bench/support/random';
import {
  isEdit,
  type Conflict,
  type Fix,
  type PendingChange,
  type Remedies,
} from '../../src';

/** With its parts by id, and without what only gives their order. */
export function comparable(entity, record) {
  const {
    options,
    lines = [],
    variants = [],
    ...fields
  } = contentOf(entity, record) as any;
  const byId = parts =>
    keyBy<any, string>(structuredClone(parts), part => part.id);
  return {...fields, lines: byId(lines), variants: byId(variants)};
}

/** Their version with the sheet's marked values on it, from its rows alone. */
export function promisedByKeepMine({entity, current, differences}: Conflict) {
  const promised = comparable(entity, current);
  for (const {part, field, mine} of differences.filter(
    each => each.isMine,
  ) as any) {
    const parts = part && promised[part.list];
    if (field) (part ? parts[part.content.id] : promised)[field] = mine;
    else if (!mine) delete parts[part.content.id];
    else {
      const {stockQty, archived, ...shown} = JSON.parse(JSON.stringify(mine));
      parts[part.content.id] = expect.objectContaining(shown);
    }
  }
  return promised;
}

/** Something was typed for it, whereas a step is one tap. */
export const isTypedWork = ({command, payload, entityId, op}: PendingChange) =>
  isEdit(command) || (op === 'create' && payload.id === entityId);

function correct(
  payload,
  {path, field, part, without}: Fix,
  contactId: string,
  random: Random,
) {
  const typed = {
    sku: `F${random.between(1, 1e9)}`,
    qty: 1,
    amount: 1,
    contactId,
  }[field];
  if (without) return without;
  expect(typed, `a value for ${path}`).toBeDefined();
  if (!part) return {[field]: typed};
  const [list] = path.split('[');
  return {
    [list]: payload[list].map(each =>
      each.id === part.id ? {...each, [field]: typed} : each,
    ),
  };
}

/** The corrections of one of the card's buttons, if it has any. */
export function anyCorrections(
  change: PendingChange,
  {fixes, declared}: Extract<Remedies, {situation: 'refused'}>,
  contactId: string,
  random: Random,
) {
  const offered = [
    ...declared.map(remedy => remedy.corrections),
    ...fixes.map(fix => correct(change.payload, fix, contactId, random)),
  ];
  return offered.length > 0 ? random.pick(offered) : undefined;
}
