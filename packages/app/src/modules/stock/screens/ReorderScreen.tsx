import {reorderGroups, type ReorderGroup} from '@erp/client';
import {
  planReorder,
  readQuantity,
  SELLING_DAYS,
  USUAL_COVER_DAYS,
  type Contact,
  type ReorderLine,
} from '@erp/domain';
import {
  ActionBar,
  Button,
  Checkbox,
  ChipRow,
  Column,
  HeaderPanel,
  KeyValue,
  Row,
  Screen,
  showToast,
  Text,
  VirtualList,
} from '@erp/ui';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {showFailure, useLocalQuery, useRun, useWorkspace} from '../../../data';
import {NotAllowed, useFormat, useLeaveGuard, useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {useGroupFilters} from '../../catalog';
import {ContactPicker} from '../../contacts';
import {ReorderLineCard} from '../components/ReorderLineCard';

const COVER_DAYS = [7, 14, USUAL_COVER_DAYS, 60];

const keyOf = (row: ReorderGroup | ReorderLine): string =>
  'lines' in row ? `from ${row.supplier?.id}` : row.variantId;

function Reordering({
  params: {category, brand},
}: ScreenProps<'Reorder'>): ReactElement {
  const t = useT('stock');
  const format = useFormat();
  const run = useRun();
  const {navigate, replace, setParams} = useAppNavigation();
  const filters = useGroupFilters({category, brand}, setParams<'Reorder'>);
  const [days, setDays] = useState(USUAL_COVER_DAYS);
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [chosen, setChosen] = useState<Record<string, Contact>>({});
  const [choosingFor, setChoosingFor] = useState<string>();
  const guard = useLeaveGuard(Object.keys(typed).length > 0);
  const type = useCallback(
    (texts: Record<string, string>) =>
      setTyped(before => ({...before, ...texts})),
    [],
  );

  const question = {today: format.today(), days, category, brand};
  const {data: groups, error, retry} = useLocalQuery(reorderGroups, question);
  const rows = useMemo(
    () => groups?.flatMap(group => [group, ...group.lines]),
    [groups],
  );
  const supplierOf = (group: ReorderGroup): Contact | null =>
    chosen[keyOf(group)] ?? group.supplier;
  const textOf = (line: ReorderLine): string =>
    typed[line.variantId] ?? line.qty;
  const plan = planReorder(
    (groups ?? []).flatMap(group =>
      group.lines.map(line => ({
        ...line,
        supplierId: supplierOf(group)?.id ?? null,
      })),
    ),
    typed,
  );

  async function create(): Promise<void> {
    const ids: string[] = [];
    for (const draft of plan.drafts) {
      ids.push((await run('createOrder', {...draft, kind: 'purchase'})).id);
    }
    guard.release();
    showToast({
      tone: 'success',
      message: t('reorder.created', {count: ids.length}),
    });
    const [id, another] = ids;
    if (id && !another) replace('OrderDetail', {id});
    else navigate('Orders', {kind: 'purchase', filter: 'draft'});
  }

  function heading(group: ReorderGroup): ReactElement {
    const name = supplierOf(group)?.name;
    return (
      <Row>
        <Column grow>
          <Checkbox
            label={name ?? t('reorder.noSupplier')}
            value={group.lines.some(
              line => readQuantity(textOf(line)).qty !== '0',
            )}
            onChange={isOn =>
              type(
                Object.fromEntries(
                  group.lines.map(line => [
                    line.variantId,
                    isOn ? line.qty : '0',
                  ]),
                ),
              )
            }
          />
        </Column>
        <Button
          compact
          variant={name ? 'text' : 'outlined'}
          label={t(name ? 'reorder.change' : 'reorder.choose')}
          aria-label={name && t('reorder.changeOf', {name})}
          onPress={() => setChoosingFor(keyOf(group))}
        />
      </Row>
    );
  }

  const how = t('reorder.how', {days: SELLING_DAYS});
  return (
    <Screen>
      <HeaderPanel>
        <Row justify="space-between">
          <Text variant="label">{t('reorder.cover')}</Text>
          {filters.button}
        </Row>
        <ChipRow
          label={t('reorder.cover')}
          options={COVER_DAYS.map(value => ({
            value,
            label: t('reorder.days', {days: value}),
          }))}
          value={days}
          onChange={setDays}
        />
        {filters.isNarrowed && filters.chips}
      </HeaderPanel>
      <VirtualList
        items={rows}
        keyOf={keyOf}
        extraData={[typed, chosen]}
        error={error}
        onRetry={retry}
        clearFab={false}
        header={rows?.length ? <Text variant="caption">{how}</Text> : undefined}
        empty={{
          icon: 'check',
          tone: 'success',
          message: t('reorder.empty'),
          detail: how,
        }}
        renderItem={row =>
          'lines' in row ? (
            heading(row)
          ) : (
            <ReorderLineCard line={row} text={textOf(row)} onChange={type} />
          )
        }
      />
      {!!rows?.length && (
        <ActionBar
          summary={
            <>
              <KeyValue
                strong
                testID="reorder-sum"
                label={t('reorder.sum', format.plural(plan.lineCount))}
                value={format.money(plan.net)}
              />
              {plan.withoutSupplier > 0 && (
                <Text variant="caption">
                  {t('reorder.waiting', format.plural(plan.withoutSupplier))}
                </Text>
              )}
              {plan.faulty && (
                <Text variant="caption" tone="error">
                  {t('reorder.fix', {name: plan.faulty.name})}
                </Text>
              )}
            </>
          }
        >
          <Button
            grow
            label={t('reorder.create', {count: plan.drafts.length})}
            disabled={plan.drafts.length === 0 || !!plan.faulty}
            onPress={() => create().catch(showFailure)}
          />
        </ActionBar>
      )}
      {choosingFor && (
        <ContactPicker
          type="supplier"
          onPick={contact => {
            setChosen({...chosen, [choosingFor]: contact});
            setChoosingFor(undefined);
          }}
          onClose={() => setChoosingFor(undefined)}
        />
      )}
      {guard.sheet}
    </Screen>
  );
}

export function ReorderScreen(props: ScreenProps<'Reorder'>): ReactElement {
  return useWorkspace().may('purchases') ? (
    <Reordering {...props} />
  ) : (
    <NotAllowed />
  );
}
