import {itemsToSettle} from '@erp/client';
import {
  dueDateOf,
  field,
  openOn,
  planShares,
  postedSum,
  stillOwed,
  sumOf,
  toAmount,
  type AccountSide,
  type Decimal,
  type OpenItem,
} from '@erp/domain';
import {Button, Column, ErrorState, Icon, ListRow, Notice, Text} from '@erp/ui';
import {xor} from 'es-toolkit';
import {useFormikContext} from 'formik';
import {useState, type ReactElement} from 'react';
import {useLocalQuery} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {isAny, useAccountWords} from '../data/entries';

const ROWS_AT_ONCE = 20;
const AMOUNT = field.amount().required();

function ItemRow({
  item,
  share,
  isChosen,
  onPress,
}: {
  item: OpenItem;
  share: Decimal | undefined;
  isChosen: boolean;
  onPress: () => void;
}): ReactElement {
  const t = useT('balances');
  const format = useFormat();
  const words = useAccountWords();
  const left = stillOwed(openOn(item), share ?? '0');
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChosen}
      title={words.item(item)}
      subtitle={words.due(dueDateOf(item)).text}
      onPress={onPress}
      trailing={
        <>
          <Column gap="none" align="flex-end">
            {share ? <Text variant="strong">{format.money(share)}</Text> : null}
            <Text variant="caption" tone={isAny(left) ? undefined : 'success'}>
              {isAny(left)
                ? t('preview.left', {amount: format.money(left)})
                : t('preview.settled')}
            </Text>
          </Column>
          <Icon
            name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            tone={isChosen ? 'primary' : 'muted'}
          />
        </>
      }
    />
  );
}

/** What the form's amount settles. Until a row is tapped the payment names nothing, and so still finds open items if a colleague is quicker. */
export function SettlementPreview({
  side: {contactId, kind},
}: {
  side: AccountSide;
}): ReactElement | null {
  const t = useT('balances');
  const format = useFormat();
  const {values, setValues} = useFormikContext<{
    amount: string;
    invoiceIds?: string[];
  }>();
  const [suggested, setSuggested] = useState(values.amount);
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  const amount = AMOUNT.isValidSync(values.amount)
    ? AMOUNT.cast(values.amount)
    : '0';
  const {
    data: items,
    error,
    retry,
  } = useLocalQuery(
    itemsToSettle,
    {contactId, kind, amount, atLeast: shown + 1},
    {keepPrevious: true},
  );
  if (!items) return error && <ErrorState error={error} onRetry={retry} />;

  const among = (ids: string[] | undefined): OpenItem[] =>
    ids ? items.filter(item => ids.includes(item.id)) : items;
  const shares = planShares(amount, among(values.invoiceIds));
  const chosen = values.invoiceIds ?? shares.map(share => share.itemId);
  const rest = stillOwed(amount, postedSum(shares));

  /** An amount that the user has not typed follows what is chosen. */
  function toggle({id}: OpenItem): void {
    const invoiceIds = xor(chosen, [id]);
    const total = toAmount(sumOf(among(invoiceIds).map(openOn)));
    const following = isAny(total) ? total : '';
    const follows = values.amount === suggested;
    if (follows) setSuggested(following);
    void setValues({
      ...values,
      invoiceIds,
      amount: follows ? following : values.amount,
    });
  }

  return (
    <Column gap="xs" testID="settlement">
      {isAny(rest) && (
        <Notice message={t('preview.credit', {amount: format.money(rest)})} />
      )}
      {items.length > 0 && <Text variant="label">{t('preview.title')}</Text>}
      {items.slice(0, shown).map(item => (
        <ItemRow
          key={item.id}
          item={item}
          share={shares.find(share => share.itemId === item.id)?.amount}
          isChosen={chosen.includes(item.id)}
          onPress={() => toggle(item)}
        />
      ))}
      {items.length > shown && (
        <Button
          variant="text"
          label={t('preview.more')}
          onPress={() => setShown(shown + ROWS_AT_ONCE)}
        />
      )}
    </Column>
  );
}
