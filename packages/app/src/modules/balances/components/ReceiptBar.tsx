import {
  entryFacts,
  entryParts,
  receiptCode,
  receiptSource,
  receiptTitle,
  type AccountEntry,
} from '@erp/domain';
import {ActionBar, Button} from '@erp/ui';
import type {ReactElement} from 'react';
import {useStore, withRetryToast} from '../../../data';
import {useFormat, useLanguage, useShareText, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';

/** The receipt as a message, which needs no connection, and as a PDF. */
export function ReceiptBar({entry}: {entry: AccountEntry}): ReactElement {
  const t = useT('balances');
  const format = useFormat();
  const language = useLanguage();
  const shareText = useShareText();
  const {navigate} = useAppNavigation();
  const {records} = useStore().local;
  const name = `${format.wording(receiptTitle(entry))} ${receiptCode(entry)}`;

  async function share(): Promise<void> {
    const {company, party, orderNumber} = await receiptSource(
      records,
      entry.id,
    );
    const facts = [
      {label: t(`${entry.kind}.party`), value: party.name},
      {label: t('payment.amount'), value: format.money(entry.amount)},
      ...entryFacts(entry, language, orderNumber),
    ];
    const paragraphs = [
      [company.name, name],
      facts.map(({label, value}) => `${label}: ${value}`),
      entryParts(entry, language).map(
        ({label, amount}) => `${label}: ${format.money(amount)}`,
      ),
    ];
    await shareText(
      paragraphs.map(lines => lines.join('\n')).join('\n\n'),
      t('entry.cannotShare'),
    );
  }

  return (
    <ActionBar>
      <Button
        variant="outlined"
        icon="file-pdf-box"
        label={t('entry.pdf')}
        onPress={() =>
          navigate('Document', {
            path: `/account-payments/${entry.id}/pdf`,
            name,
          })
        }
      />
      <Button
        grow
        icon="share-variant-outline"
        label={t('entry.share')}
        onPress={() => withRetryToast(share)}
      />
    </ActionBar>
  );
}
