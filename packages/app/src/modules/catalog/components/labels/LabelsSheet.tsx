import {labelOffers, type LabelOffer, type LabelSource} from '@erp/client';
import {
  LABEL_PAPER_NAMES,
  labelRunOf,
  labelsSchema,
  MOST_VARIANTS,
  validate,
} from '@erp/domain';
import {
  Button,
  ChipRow,
  Column,
  Notice,
  showToast,
  Text,
  VirtualList,
} from '@erp/ui';
import {attempt, chunk} from 'es-toolkit';
import {useCallback, useState, type ReactElement} from 'react';
import {
  useLocalQuery,
  usePrint,
  useRun,
  useWorkspace,
  withRetryToast,
} from '../../../../data';
import {
  definePreference,
  describeFailure,
  GuardedSheet,
  useFormat,
  useT,
} from '../../../../shared';
import {isCount, LabelRow} from './LabelRow';
import {PaperFields, type PaperChoice} from './PaperFields';

const lastPaper = definePreference('labelPaper', LABEL_PAPER_NAMES);

type Preset = 'one' | 'units' | 'none';

/** Asks how many labels each variant needs and on what paper, and hands over the PDF. */
export function LabelsSheet({
  source,
  onClose,
}: {
  source: LabelSource;
  onClose(): void;
}): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const run = useRun();
  const print = usePrint();
  const mayEdit = useWorkspace().may('editProducts');
  const offers = useLocalQuery(labelOffers, source);
  const isOrder = 'orderId' in source;
  const [preset, setPreset] = useState<Preset>(isOrder ? 'units' : 'one');
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [printed, setPrinted] = useState(typed);
  const [choice, setChoice] = useState<PaperChoice>({
    paper: lastPaper.get(),
    startAt: '1',
  });
  const setCopies = useCallback(
    (id: string, copies: string) =>
      setTyped(before => ({...before, [id]: copies})),
    [],
  );

  const copiesOf = ({item, units}: LabelOffer): string =>
    typed[item.variant.id] ?? String({one: 1, units, none: 0}[preset]);
  const wanted = (offers.data ?? []).filter(
    offer => Number(copiesOf(offer)) > 0,
  );
  const bareIds = wanted.flatMap(({item: {variant}}) =>
    variant.barcode ? [] : variant.id,
  );
  const input = {
    paper: choice.paper,
    startAt: Number(choice.startAt) || 1,
    lines: wanted.map(offer => ({
      variantId: offer.item.variant.id,
      copies: Number(copiesOf(offer)),
    })),
  };
  const [fault, planned] = attempt(() => labelRunOf(input));
  const isTyped = Object.keys(typed).length > 0;

  async function giveBarcodes(): Promise<void> {
    for (const variantIds of chunk(bareIds, MOST_VARIANTS))
      await run('giveBarcodes', {variantIds});
  }

  async function printLabels(): Promise<void> {
    const body = validate(labelsSchema, {
      ...input,
      startAt: choice.startAt || undefined,
    });
    if (mayEdit) await giveBarcodes();
    lastPaper.set(choice.paper);
    await print('/labels', undefined, {body});
    setPrinted(typed);
    showToast({message: t('labels.actualSize')});
  }

  return (
    <GuardedSheet
      fill
      dirty={isTyped && typed !== printed}
      title={t('labels.title')}
      onClose={onClose}
      footer={
        <>
          <Column grow gap="none" role="status">
            {planned ? (
              <>
                <Text variant="strong">
                  {t('labels.count', {
                    count: planned.count,
                    figure: format.number(planned.count),
                  })}
                </Text>
                {planned.paper.sheet && (
                  <Text variant="caption">
                    {t('labels.sheets', {count: planned.pages})}
                  </Text>
                )}
              </>
            ) : (
              offers.data && (
                <Text variant="caption" tone="error">
                  {describeFailure(fault).message}
                </Text>
              )
            )}
          </Column>
          <Button
            icon="printer-outline"
            label={t('labels.print')}
            disabled={!planned || !Object.values(typed).every(isCount)}
            onPress={() => withRetryToast(printLabels)}
          />
        </>
      }
    >
      <VirtualList
        items={offers.data}
        error={offers.error}
        onRetry={offers.retry}
        keyOf={({item}) => item.variant.id}
        clearFab={false}
        empty={{icon: 'barcode', message: t('labels.empty')}}
        header={
          <>
            <PaperFields value={choice} onChange={setChoice} />
            <ChipRow<Preset | undefined>
              wrap
              label={t('labels.copies')}
              value={isTyped ? undefined : preset}
              options={[
                {value: 'one', label: t('labels.oneEach')},
                {
                  value: 'units',
                  label: t(isOrder ? 'labels.asOrdered' : 'labels.asStocked'),
                },
                {value: 'none', label: t('labels.none')},
              ]}
              onChange={next => {
                setPreset(next ?? preset);
                setTyped({});
              }}
            />
            {bareIds.length > 0 && (
              <Notice
                icon="barcode"
                message={t(
                  mayEdit ? 'labels.willGetBarcodes' : 'labels.willShowSkus',
                  {
                    count: bareIds.length,
                  },
                )}
                action={
                  mayEdit && {
                    label: t('labels.giveNow'),
                    onPress: () => withRetryToast(giveBarcodes),
                  }
                }
              />
            )}
          </>
        }
        renderItem={offer => (
          <LabelRow
            item={offer.item}
            copies={copiesOf(offer)}
            onChange={setCopies}
          />
        )}
      />
    </GuardedSheet>
  );
}
