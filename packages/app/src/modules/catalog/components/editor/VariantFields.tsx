import type {DraftRow} from '@erp/domain';
import {IconButton, Row, TextField} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {DecimalField, ScanSheet, useFormat, useT} from '../../../../shared';
import {OwnerLink} from './OwnerLink';
import {useEditor} from './store';
import {useRowFields} from './useRowFields';

interface VariantFieldsProps {
  index: number;
  row: DraftRow;
  /** The variant of a product without options, whose SKU and price are the product's. */
  plain?: boolean;
}

/** One variant's fields at full size, each with its label and its error. */
export function VariantFields({
  index,
  row,
  plain,
}: VariantFieldsProps): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const fields = useRowFields(index, row);
  const [scanning, setScanning] = useState(false);
  const productSku = useEditor(state => state.productSku);
  const [hadPrice] = useState(row.salePrice !== '');
  const storedSku = useEditor(state => state.draft.product?.sku);
  const hasOwnSku =
    row.sku !== null ||
    (row.saved && ![storedSku, productSku].includes(row.saved.sku));

  return (
    <>
      {(!plain || hasOwnSku) && (
        <TextField
          {...fields.sku}
          {...(plain && {label: t('form.variantSku')})}
        />
      )}
      <TextField
        {...fields.barcode}
        trailing={
          <IconButton
            icon="barcode-scan"
            tone="primary"
            label={t('common:scan')}
            onPress={() => setScanning(true)}
          />
        }
      />
      {(!plain || fields.barcode.error) && <OwnerLink clash={fields.clash} />}
      <Row align="flex-start" gap="md">
        {(!plain || hadPrice) && (
          <DecimalField
            grow
            {...fields.salePrice}
            {...(plain && {label: t('form.variantPrice')})}
            suffix={format.currency}
            hint={t('form.followsPrice')}
          />
        )}
        {row.saved ? (
          <TextField
            grow
            readOnly
            label={t('stock.onHand')}
            value={format.quantity(row.saved.stockQty)}
            hint={t('form.storedStock')}
          />
        ) : (
          <DecimalField grow {...fields.stockQty} />
        )}
      </Row>
      <ScanSheet
        visible={scanning}
        onClose={() => setScanning(false)}
        onScan={code => {
          setScanning(false);
          fields.barcode.onChangeText(code);
        }}
      />
    </>
  );
}
