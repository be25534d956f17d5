import type {Contact} from '@erp/domain';
import {CollapsibleSection, ListRow, showToast} from '@erp/ui';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Linking} from 'react-native';
import {useT} from '../../../shared';
import {SalesTermsRows} from '../../prices';

export function placeOf({district, city}: Contact): string {
  return compact([district, city]).join(', ');
}

/** A phone's header cuts a name that is longer. */
const HEADER_NAME_LENGTH = 16;

export function ContactFacts({contact}: {contact: Contact}): ReactElement {
  const t = useT('contacts');
  const {phone, email, taxNumber, taxOffice, paymentTermsDays} = contact;
  const address = compact([contact.address, placeOf(contact)]).join(', ');
  const open = (url: string): Promise<void> =>
    Linking.openURL(url).catch(() =>
      showToast({tone: 'error', message: t('noApp')}),
    );
  const tax = compact([taxNumber, taxOffice]).join(' · ');
  return (
    <CollapsibleSection
      icon="card-account-details-outline"
      title={t('details')}
      summary={phone ?? undefined}
    >
      {contact.name.length > HEADER_NAME_LENGTH && (
        <ListRow
          icon="account-outline"
          title={contact.name}
          subtitle={t('fields.name')}
        />
      )}
      {phone ? (
        <ListRow
          icon="phone-outline"
          title={phone}
          subtitle={t('fields.phone')}
          onPress={() => open(`tel:${phone.replace(/[^\d+]/g, '')}`)}
        />
      ) : null}
      {email ? (
        <ListRow
          icon="email-outline"
          title={email}
          subtitle={t('fields.email')}
          onPress={() =>
            open(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)
          }
        />
      ) : null}
      {address ? (
        <ListRow
          icon="map-marker-outline"
          title={address}
          subtitle={t('fields.address')}
        />
      ) : null}
      {contact.code ? (
        <ListRow
          icon="pound"
          title={contact.code}
          subtitle={t('fields.code')}
        />
      ) : null}
      {tax ? (
        <ListRow
          icon="card-account-details-outline"
          title={tax}
          subtitle={t(taxNumber ? 'fields.taxNumber' : 'fields.taxOffice')}
        />
      ) : null}
      <ListRow
        icon="calendar-clock-outline"
        title={
          paymentTermsDays > 0
            ? t('terms', {count: paymentTermsDays})
            : t('dueOnIssue')
        }
        subtitle={t('fields.terms')}
      />
      <SalesTermsRows contact={contact} />
    </CollapsibleSection>
  );
}
