import {exact, type Contact, type Decimal} from '@erp/domain';
import {RecordCard, type ListedCardProps, type RecordLine} from '@erp/ui';
import {compact} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useIsPending} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {placeOf} from './ContactFacts';

interface ContactCardProps extends ListedCardProps {
  contact: Contact;
  balance: Decimal;
  /** In a picker. It stays the same from row to row, so that the card need not draw again. */
  onPick?: (contact: Contact) => void;
}

/** What best tells two contacts of one name apart. */
function lineOf(contact: Contact): RecordLine | undefined {
  const {phone, email, taxNumber} = contact;
  const place = placeOf(contact);
  const lines: Array<RecordLine | null | ''> = [
    phone && {icon: 'phone-outline', text: compact([phone, place]).join(' · ')},
    place && {icon: 'map-marker-outline', text: place},
    email && {icon: 'email-outline', text: email},
    taxNumber && {icon: 'card-account-details-outline', text: taxNumber},
  ];
  return compact(lines)[0];
}

export const ContactCard = memo(function ContactListCard({
  contact,
  balance,
  onPick,
  ...card
}: ContactCardProps): ReactElement {
  const t = useT('contacts');
  const accountWord = useT('balances');
  const format = useFormat();
  const pending = useIsPending(contact.id);
  const kind = t(`kinds.${contact.type}`);
  return (
    <RecordCard
      tone={contact.archived ? 'neutral' : 'primary'}
      title={contact.name}
      amount={exact(balance).eq(0) ? undefined : format.money(balance)}
      lines={[lineOf(contact) ?? {icon: 'account-outline', text: kind}]}
      badges={[
        exact(balance).lt(0) && {
          label: accountWord('balance.owing'),
          tone: 'caution',
        },
        pending && {label: t('common:pending'), icon: 'cloud-upload-outline'},
      ]}
      onPress={() => onPick?.(contact)}
      {...card}
    />
  );
});
