import {
  barcodeAlreadyUsed,
  SKU_ALREADY_USED,
  toTypedNumber,
  type DraftClash,
  type DraftRow,
  type RowField,
} from '@erp/domain';
import {useFormat, useLanguage, useT} from '../../../../shared';
import {clashOf, useEditor, useEditorStore} from './store';

interface Common {
  label: string;
  value: string;
  placeholder?: string;
  error: string | undefined;
}

const CODE_INPUT = {
  autoComplete: 'off',
  autoCorrect: false,
  autoCapitalize: 'characters',
} as const;

type CodeFieldProps = Common &
  typeof CODE_INPUT & {onChangeText: (text: string) => void};
type FigureFieldProps = Common & {onChange: (value: string) => void};

interface RowFields {
  sku: CodeFieldProps;
  barcode: CodeFieldProps;
  salePrice: FigureFieldProps;
  stockQty: FigureFieldProps;
  /** With another product, over one of this row's codes. */
  clash: DraftClash | undefined;
}

/** The props of a row's four fields, wherever they are drawn. */
export function useRowFields(index: number, row: DraftRow): RowFields {
  const t = useT('catalog');
  const format = useFormat();
  const language = useLanguage();
  const store = useEditorStore();
  const productPrice = useEditor(state => state.facts.salePrice);
  const unit = useEditor(state => state.facts.unit);
  const skuClash = useEditor(state => clashOf(state, 'sku', row));
  const barcodeClash = useEditor(state => clashOf(state, 'barcode', row));
  const {facts} = store.state;

  const faults = store.faultsOf(row, unit);
  const clashes = {
    sku: skuClash && SKU_ALREADY_USED,
    barcode:
      barcodeClash && barcodeAlreadyUsed(barcodeClash.ownerName ?? facts.name),
    salePrice: undefined,
    stockQty: undefined,
  };
  const errorOf = (name: RowField): string | undefined => {
    const fault = faults[name] ?? clashes[name];
    return fault && format.wording(fault);
  };
  const edit = (name: RowField) => (text: string) =>
    store.editRow(index, {[name]: text});

  return {
    sku: {
      ...CODE_INPUT,
      label: t('fields.sku'),
      value: row.sku ?? row.suggestedSku,
      placeholder: row.suggestedSku,
      error: errorOf('sku'),
      onChangeText: edit('sku'),
    },
    barcode: {
      ...CODE_INPUT,
      label: t('fields.barcode'),
      value: row.barcode,
      error: errorOf('barcode'),
      onChangeText: edit('barcode'),
    },
    salePrice: {
      label: t('fields.price'),
      value: row.salePrice,
      placeholder: toTypedNumber(productPrice, language),
      error: errorOf('salePrice'),
      onChange: edit('salePrice'),
    },
    stockQty: {
      label: t('fields.openingStock'),
      value: row.stockQty,
      placeholder: '0',
      error: errorOf('stockQty'),
      onChange: edit('stockQty'),
    },
    clash: [skuClash, barcodeClash].find(each => each?.ownerName),
  };
}
