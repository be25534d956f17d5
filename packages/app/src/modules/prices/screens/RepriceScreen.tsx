import {pricesInScope, type RepricingScope} from '@erp/client';
import {
  changesByRule,
  priceByRule,
  type PriceChange,
  type PriceRule,
  type PriceToChange,
  type RepricingBase,
} from '@erp/domain';
import {
  ActionBar,
  Button,
  Card,
  ChoiceField,
  Column,
  ConfirmSheet,
  LoadingState,
  Notice,
  Screen,
  showToast,
  Text,
  VirtualList,
} from '@erp/ui';
import {compact} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {
  useLocalQuery,
  useRecord,
  useUnfinished,
  useWorkspace,
} from '../../../data';
import {NotAllowed, useFormat, useT} from '../../../shared';
import {useAppNavigation, useHeader} from '../../../shell';
import {OldAndNew} from '../components/OldAndNew';
import {RepricingSheet} from '../components/RepricingSheet';
import {RuleFields, ruleOf, type TypedRule} from '../components/RuleFields';
import {SCOPE_KEY} from '../data/useOpenRepricing';
import {useRepricingRun} from '../data/useRepricingRun';
import {useRuleText} from '../data/useRuleText';

/** Works out its own new price, so that typing costs the same for 50,000 rows as for ten. */
function PreviewRow({
  price: {name, oldPrice, basePrice},
  rule,
}: {
  price: PriceToChange;
  rule: PriceRule | null;
}): ReactElement {
  const t = useT('prices');
  const {money} = useFormat();
  const next = rule ? priceByRule(basePrice, rule) : oldPrice;
  return (
    <OldAndNew
      name={name}
      detail={
        oldPrice && oldPrice !== basePrice
          ? `${t('table.standard')} ${money(basePrice)}`
          : undefined
      }
      from={money(oldPrice ?? basePrice)}
      to={next && next !== oldPrice ? money(next) : undefined}
      note={t(rule && !next ? 'reprice.impossible' : 'reprice.stays')}
    />
  );
}

function Repricer({scope}: {scope: RepricingScope}): ReactElement {
  const t = useT('prices');
  const format = useFormat();
  const text = useRuleText();
  const {goBack} = useAppNavigation();
  const run = useRepricingRun();
  const [typed, setTyped] = useState<TypedRule>({
    by: 'percent',
    lowers: false,
    size: '',
  });
  const [base, setBase] = useState<RepricingBase>('list');
  const [asked, setAsked] = useState<PriceChange[]>();
  const [showsRun, setShowsRun] = useState(false);
  const {priceListId, productIds, filter = {}} = scope;
  const listName = useRecord('priceLists', priceListId).data?.name;
  const {
    data: prices,
    error,
    retry,
  } = useLocalQuery(pricesInScope, {...scope, base});
  const rule = ruleOf(typed);
  const {last} = run;
  const counted = (count: number): string =>
    t('priceCount', format.plural(count));
  const matching = Object.values(filter).some(Boolean)
    ? 'filtered'
    : 'allProducts';
  const products = productIds
    ? t('reprice.selected', {count: productIds.length})
    : t(`reprice.${matching}`);
  useHeader({subtitle: compact([listName, products]).join(' · ')});

  function ask(): void {
    const changes = prices && rule ? changesByRule(prices, rule) : [];
    if (changes.length > 0) setAsked(changes);
    else showToast({message: t('reprice.nothing')});
  }

  const form = (
    <>
      {last && !showsRun && !(last.isUndo && last.isFinished) && (
        <Notice
          tone={last.isFinished ? 'neutral' : 'caution'}
          icon="history"
          title={t(last.isFinished ? 'run.last' : 'run.lastUnfinished')}
          message={compact([
            last.listName,
            text.rule(last.rule),
            counted(last.count),
            format.dateTime(last.at),
          ]).join(' · ')}
          action={{
            label: t(last.isFinished ? 'run.offerUndo' : 'run.offerFinish'),
            onPress: () => setShowsRun(true),
          }}
        />
      )}
      <Card>
        <Column>
          {priceListId && (
            <ChoiceField
              label={t('reprice.base')}
              value={base}
              onChange={setBase}
              options={[
                {value: 'list', label: t('reprice.listPrices')},
                {value: 'standard', label: t('reprice.ownPrices')},
              ]}
            />
          )}
          <RuleFields value={typed} onChange={setTyped} />
        </Column>
      </Card>
      {!!prices?.length && (
        <Text
          variant="strong"
          heading={2}
        >{`${t('reprice.preview')} · ${counted(prices.length)}`}</Text>
      )}
    </>
  );

  return (
    <Screen>
      <VirtualList
        hasFields
        clearFab={false}
        items={prices}
        error={error}
        onRetry={retry}
        header={form}
        extraData={typed}
        keyOf={({productId, variantId}) => productId + variantId}
        renderItem={price => <PreviewRow {...{price, rule}} />}
        empty={{
          icon: 'tag-outline',
          message: t('reprice.empty'),
          action: !!priceListId &&
            base === 'list' && {
              label: t('reprice.fill'),
              onPress: () => setBase('standard'),
            },
        }}
      />
      <ActionBar>
        <Button
          grow
          label={t('reprice.apply')}
          disabled={!rule || !prices?.length}
          onPress={ask}
        />
      </ActionBar>
      {asked && rule && (
        <ConfirmSheet
          title={t('reprice.askTitle', {prices: counted(asked.length)})}
          message={`${text.rule(rule)}\n${t('reprice.askMessage')}`}
          confirmLabel={t('common:apply')}
          onClose={() => setAsked(undefined)}
          onConfirm={() => {
            setAsked(undefined);
            setShowsRun(true);
            run.start({priceListId, changes: asked}, {rule, listName});
          }}
        />
      )}
      {showsRun && last && (
        <RepricingSheet
          {...{run, last}}
          onClose={() => {
            setShowsRun(false);
            // The preview is of the prices before the run.
            if (run.progress) goBack();
          }}
        />
      )}
    </Screen>
  );
}

export function RepriceScreen(): ReactElement {
  const {left: scope} = useUnfinished<RepricingScope>(SCOPE_KEY);
  if (!useWorkspace().may('editProducts')) return <NotAllowed />;
  return scope === undefined ? (
    <LoadingState />
  ) : (
    <Repricer scope={scope ?? {}} />
  );
}
