import {IconButton, Row, Section} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useT} from '../../../../shared';
import {VariantPicker} from '../VariantPicker';
import {StockGrid} from './StockGrid';
import {StockList} from './StockList';
import type {VariantViewProps} from './variant-figures';

const MANY_VARIANTS = 24;

export function VariantsSection(props: VariantViewProps): ReactElement {
  const t = useT('catalog');
  const {product, variants, onSelect} = props;
  const [prefersList, setPrefersList] = useState(false);
  const [searching, setSearching] = useState(false);
  const optionCount = product.options.length;
  // A variant that lacks an option has no cell, and must not go unseen.
  const fitsGrid =
    optionCount > 1 &&
    variants.every(each => Object.keys(each.options).length === optionCount);

  return (
    <Section
      title={t('detail.stockPerVariant')}
      icon="shape-outline"
      action={
        <Row gap="none" style={styles.actions}>
          {variants.length > MANY_VARIANTS && (
            <IconButton
              icon="magnify"
              label={t('picker.search')}
              onPress={() => setSearching(true)}
            />
          )}
          {fitsGrid && (
            <IconButton
              icon={prefersList ? 'view-grid-outline' : 'format-list-bulleted'}
              label={t(prefersList ? 'detail.asGrid' : 'detail.asList')}
              onPress={() => setPrefersList(!prefersList)}
            />
          )}
        </Row>
      }
    >
      {fitsGrid && !prefersList ? (
        <StockGrid {...props} />
      ) : (
        <StockList {...props} />
      )}
      {searching && (
        <VariantPicker
          product={product}
          onClose={() => setSearching(false)}
          onPick={variant => {
            setSearching(false);
            onSelect(variant);
          }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: {marginVertical: -11, marginRight: -8},
});
