import {
  codeOwner,
  lowStockCount,
  productCounts,
  productList,
} from '@erp/client';
import {
  ActionMenu,
  Button,
  ChipRow,
  Row,
  useIsWide,
  type EmptyStateProps,
} from '@erp/ui';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {
  showFailure,
  useLocalQuery,
  useStore,
  useWorkspace,
} from '../../../data';
import {CodeSearchField, useFormat, useT} from '../../../shared';
import {useAppNavigation, useHeader, type ScreenProps} from '../../../shell';
import {RecordList} from '../../lists';
import {usePriceTools} from '../../prices';
import {useGroupFilters} from '../components/groups/GroupFilters';
import {useLabels} from '../components/labels/useLabels';
import {UnknownCode} from '../components/list/UnknownCode';
import {useProductList} from '../components/list/useProductList';

/** Typed text that could be a barcode, rather than a word that was searched for. */
const CODE_LIKE = /^(?=.*\d)\S{4,}$/;

export function ProductsScreen({
  params: {filter, category, brand},
}: ScreenProps<'Products'>): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const wide = useIsWide();
  const {navigate, setParams} = useAppNavigation();
  const mayEdit = useWorkspace().may('editProducts');
  const store = useStore();
  const labels = useLabels();
  const lowCount = useLocalQuery(lowStockCount, null).data;
  const [search, setSearch] = useState('');
  const stockText = useT('stock');
  const [showsTools, setShowsTools] = useState(false);
  const [unknownCode, setUnknownCode] = useState<string>();

  // Opened from elsewhere, such as the dashboard's card, the list shows all that was counted there.
  const chosenHere = useRef(filter);
  useEffect(() => {
    if (filter !== chosenHere.current) setSearch('');
    chosenHere.current = filter;
  }, [filter]);

  const create = (): void => navigate('ProductForm');
  const mayReorder = useWorkspace().may('purchases');
  const reorder = {
    icon: 'cart-plus' as const,
    label: stockText('titles.reorder'),
    onPress: () => navigate('Reorder', {category, brand}),
  };
  const importFile = (): void => navigate('ProductImport');
  const groups = useGroupFilters({category, brand}, change =>
    setParams<'Products'>(change),
  );
  const scope = {
    category,
    brand,
    lowStock: filter === 'low',
    archived: filter === 'archived',
  };
  const wanted = {...scope, search};
  const counts = useLocalQuery(productCounts, scope, {
    keepPrevious: true,
  }).data;
  const word = useT('lists');
  const sum = search.trim()
    ? null
    : counts && {
        count: word('counts.products', format.plural(counts.count)),
        total: t('variantCount', {
          count: counts.variants,
          figure: format.number(counts.variants),
        }),
      };

  const priceTools = usePriceTools(wanted);
  useHeader({
    actions: [
      {
        icon: mayEdit ? 'file-import-outline' : 'file-export-outline',
        label: t(mayEdit ? 'list.import' : 'import.exportTitle'),
        showLabel: wide,
        onPress: importFile,
      },
      {
        icon: 'toolbox-outline',
        label: t('list.tools'),
        showLabel: true,
        onPress: () => setShowsTools(true),
      },
    ],
  });

  async function isStrayCode(typed: string): Promise<boolean> {
    const firstMatch = {search: typed, limit: 1, offset: 0};
    return (
      CODE_LIKE.test(typed) &&
      (await store.read(productList, firstMatch)).length === 0
    );
  }

  /** A scanner types its code and presses Enter, so the field is emptied for the next one. */
  async function follow(code: string, isScanned: boolean): Promise<void> {
    try {
      const owner = await store.read(codeOwner, code);
      if (owner) {
        const {productId: id, variantId} = owner;
        navigate('ProductDetail', {id, variantId});
      } else if (isScanned || (await isStrayCode(code))) setUnknownCode(code);
      else return;
      setSearch(typed => typed.replace(code, '').trim());
    } catch (error) {
      showFailure(error);
    }
  }

  const empty: Record<NonNullable<typeof filter> | 'all', EmptyStateProps> = {
    low: {icon: 'check', tone: 'success', message: t('list.noneLow')},
    archived: {icon: 'archive-outline', message: t('list.noneArchived')},
    all: mayEdit
      ? {
          icon: 'tag-outline',
          message: t('list.empty'),
          detail: t('list.emptyDetail'),
          action: {icon: 'plus', label: t('list.add'), onPress: create},
          secondaryAction: {label: t('list.importFile'), onPress: importFile},
        }
      : {icon: 'tag-outline', message: t('list.emptyReadOnly')},
  };

  return (
    <RecordList
      list={useProductList(labels)}
      filter={wanted}
      sum={sum}
      create={mayEdit && {label: t('list.new'), onPress: create}}
      empty={
        search.trim() || groups.isNarrowed
          ? {icon: 'magnify', message: t('common:noMatches')}
          : (empty[filter ?? 'all'] ?? empty.all)
      }
      search={
        <>
          <CodeSearchField
            grow
            autoFocus={wide}
            label={t('list.search')}
            value={search}
            onChangeText={setSearch}
            onSubmit={typed => typed.trim() && void follow(typed.trim(), false)}
            onScan={code => void follow(code, true)}
          />
          {groups.button}
        </>
      }
      chips={
        <>
          <ChipRow
            label={t('list.filter')}
            value={filter}
            options={[
              {value: undefined, label: t('common:all')},
              {
                value: 'low' as const,
                label: t('stock.low'),
                tone: 'caution',
                count: lowCount ? format.quantity(lowCount) : undefined,
              },
              {
                value: 'archived' as const,
                label: t('common:archived'),
                tone: 'neutral',
              },
            ]}
            onChange={next => {
              chosenHere.current = next;
              setParams<'Products'>({filter: next});
            }}
          />
          {groups.chips}
          {filter === 'low' && mayReorder && (
            <Row>
              <Button compact variant="outlined" {...reorder} />
            </Row>
          )}
        </>
      }
    >
      {labels.sheet}
      <ActionMenu
        visible={showsTools}
        title={t('list.tools')}
        actions={[
          {
            icon: 'clipboard-check-outline',
            label: stockText('titles.counts'),
            description: stockText('counts.description'),
            onPress: () => navigate('StockCounts'),
          },
          mayReorder && {
            ...reorder,
            description: stockText('reorder.description'),
          },
          ...priceTools,
        ]}
        onClose={() => setShowsTools(false)}
      />
      {unknownCode !== undefined && (
        <UnknownCode
          code={unknownCode}
          onClose={() => setUnknownCode(undefined)}
        />
      )}
    </RecordList>
  );
}
