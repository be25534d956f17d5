import {exact, toAmount, type Contact, type Decimal} from '@erp/domain';
import {Card, Column, ListRow, showToast, Text} from '@erp/ui';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Linking} from 'react-native';
import {useFormat, useT} from '../../../shared';

export function placeOf({district, city}: Contact): string {
  return compact([district, city]).join(', ');
}

/** Above zero the contact owes us; below, we owe them. */
export function BalanceCard({balance}: {balance?: Decimal}): ReactElement {
  const t = useT('contacts');
  const format = useFormat();
  const sign = exact(balance ?? 0).cmp(0);
  const state = sign === 0 ? 'settled' : sign > 0 ? 'owed' : 'owing';
  const tones = {
    settled: 'neutral',
    owed: 'success',
    owing: 'caution',
  } as const;
  return (
    <Card tone={tones[state]} testID="balance">
      <Column gap="none">
        <Text variant="label">{t('balance.title')}</Text>
        <Text selectable variant="display">
          {balance ? format.money(toAmount(exact(balance).abs())) : ' '}
        </Text>
        <Text variant="caption" tone={tones[state]}>
          {balance ? t(`balance.${state}`) : ' '}
        </Text>
      </Column>
    </Card>
  );
}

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
    <Card>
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
    </Card>
  );
}
