import {ORDER_KIND_RULES, ORDER_KINDS_OF, type Contact} from '@erp/domain';
import {ActionBar, Button} from '@erp/ui';
import type {ReactElement} from 'react';
import {useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';

export function NewOrderBar({
  contact,
}: {
  contact: Contact;
}): ReactElement | null {
  const t = useT('contacts');
  const {may} = useWorkspace();
  const {navigate} = useAppNavigation();
  const kinds = ORDER_KINDS_OF[contact.type].filter(kind =>
    may(ORDER_KIND_RULES[kind].permission),
  );
  if (contact.archived || kinds.length === 0) return null;
  const shared = kinds.length > 1;
  return (
    <ActionBar>
      {kinds.map(kind => (
        <Button
          key={kind}
          grow
          icon="plus"
          variant={shared && kind === 'purchase' ? 'outlined' : 'filled'}
          label={t(shared ? `newOrder.short.${kind}` : `newOrder.${kind}`)}
          onPress={() => navigate('OrderEditor', {kind, contactId: contact.id})}
        />
      ))}
    </ActionBar>
  );
}
