import type {OrderEditing} from '@erp/client';
import {
  Button,
  Column,
  HeaderPanel,
  IconButton,
  makeStyles,
  Row,
  Screen,
  SearchField,
  Text,
  useIsWide,
} from '@erp/ui';
import {clamp} from 'es-toolkit';
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {Keyboard, View, type TextInput} from 'react-native';
import {ScanSheet, ScanTarget, useT} from '../../../../shared';
import {RestoreItemSheet} from '../../../catalog';
import {ScanResult} from '../ScanResult';
import {CounterContext} from '../counter/counter';
import {ProductResults} from '../picker/ProductResults';
import {useItemPicker} from '../picker/useItemPicker';
import {VariantSheet} from '../picker/VariantSheet';
import {useKeys} from '../useKeys';
import {EditorBar} from './EditorBar';
import {LineList} from './LineList';
import {LiveTotal} from './LiveTotals';
import {useEditing, usePricing} from './useEditing';

const ARROWS: Partial<Record<string, number>> = {ArrowDown: 1, ArrowUp: -1};

/** On a phone the products take the place of the lines while one is sought; a wide window shows both. */
export function EditorBody({
  editing,
  choosingContact,
  onChooseContact,
}: {
  editing: OrderEditing;
  choosingContact: boolean;
  onChooseContact: () => void;
}): ReactElement {
  const t = useT('orders');
  const styles = useStyles();
  const wide = useIsWide();
  const pricing = usePricing(editing);
  const discountPct = useEditing(editing, ({terms}) => terms.discountPct);
  const [browsing, setBrowsing] = useState(false);
  const [scanning, setScanning] = useState(false);
  const isCounter = useContext(CounterContext) !== null;
  const sell = useRef<() => unknown>(null);
  const search = useRef<TextInput>(null);
  const picker = useItemPicker(editing, wide);
  const found = useRef<number>(null);

  const toSearch = useCallback(() => {
    if (wide) search.current?.focus();
  }, [wide]);
  const covered =
    choosingContact || scanning || Boolean(picker.opened ?? picker.restoring);
  useEffect(() => {
    // After the sheet has handed the focus back to whatever opened it.
    const timer = covered ? undefined : setTimeout(toSearch);
    return () => clearTimeout(timer);
  }, [covered, toSearch]);
  useKeys({}, () => search.current?.focus());
  const scan = useCallback(() => setScanning(true), []);
  const browse = useCallback(() => setBrowsing(true), []);

  const seeking = !wide && (browsing || picker.text !== '');
  const highlighted = picker.cursor ?? (wide && picker.term ? 0 : undefined);
  const {outcome, restoring} = picker;
  const restoreSheet = restoring && (
    <RestoreItemSheet
      item={restoring.item}
      onRestored={item => picker.add([{item, qty: restoring.qty}])}
      onClose={picker.closeRestoring}
    />
  );
  const searchPanel = (
    <HeaderPanel>
      <Row>
        <SearchField
          grow
          ref={search}
          label={t('editor.search')}
          value={picker.text}
          onChangeText={picker.type}
          onSubmit={picker.submit}
          onScan={scan}
          onKeyPress={event => {
            const step = ARROWS[event.nativeEvent.key];
            const count = found.current;
            if (!step || !count) return;
            event.preventDefault();
            picker.moveCursor(clamp((highlighted ?? -1) + step, 0, count - 1));
          }}
        />
        {!wide && (
          <IconButton
            icon={seeking ? 'arrow-u-left-top' : 'format-list-bulleted'}
            variant={seeking ? 'filled' : 'outlined'}
            tone="primary"
            label={t(seeking ? 'editor.showLines' : 'editor.browse')}
            onPress={() => {
              Keyboard.dismiss();
              picker.type('');
              setBrowsing(!seeking);
            }}
          />
        )}
      </Row>
      {outcome && !outcome.good && !scanning && (
        <ScanResult outcome={outcome} />
      )}
      {wide && (
        <Text variant="small" tone="muted">
          {t('editor.keys')}
        </Text>
      )}
    </HeaderPanel>
  );
  const results = (
    <ProductResults countRef={found} {...{editing, picker, highlighted}} />
  );

  return (
    <Screen>
      <View style={[styles.fill, wide && styles.split]}>
        <View style={wide && styles.catalogue}>
          {searchPanel}
          {wide && results}
        </View>
        <View style={styles.fill}>
          <View style={styles.fill}>
            <View
              style={[styles.fill, seeking && styles.unseen]}
              aria-hidden={seeking}
              {...{inert: seeking}}
            >
              <ScanTarget onScan={picker.scan}>
                <LineList
                  editing={editing}
                  goodsMoved={false}
                  added={picker.added}
                  onChooseContact={onChooseContact}
                  onLineDone={toSearch}
                  onScan={wide ? undefined : scan}
                  onBrowse={wide ? undefined : browse}
                />
              </ScanTarget>
            </View>
            {seeking && <View style={styles.cover}>{results}</View>}
          </View>
          <EditorBar ref={sell} editing={editing} />
        </View>
      </View>
      {picker.opened && (
        <VariantSheet
          {...{pricing, discountPct}}
          {...picker.opened}
          onAdd={picks => picker.add(picks)}
          onClose={picker.closeProduct}
        />
      )}
      <ScanSheet
        visible={scanning}
        title={t('editor.scanTitle')}
        onScan={picker.scan}
        onClose={() => setScanning(false)}
        footer={
          <>
            <LiveTotal editing={editing} testID="scan-total" />
            <Button
              grow
              label={t(isCounter ? 'counter.sell' : 'common:done')}
              onPress={() => {
                setScanning(false);
                if (isCounter) sell.current?.();
              }}
            />
          </>
        }
      >
        <Column justify="center" style={styles.outcome}>
          {outcome ? (
            <ScanResult outcome={outcome} />
          ) : (
            <Text variant="caption">{t('editor.scanHint')}</Text>
          )}
        </Column>
        {scanning && restoreSheet}
      </ScanSheet>
      {!scanning && restoreSheet}
    </Screen>
  );
}

const useStyles = makeStyles(palette => ({
  fill: {flex: 1, minWidth: 0},
  split: {flexDirection: 'row'},
  catalogue: {
    width: '31%',
    minWidth: 300,
    maxWidth: 440,
    borderRightWidth: 1,
    borderRightColor: palette.divider,
  },
  // The lines stay laid out underneath, so that they keep their place.
  unseen: {opacity: 0},
  cover: {position: 'absolute', inset: 0, backgroundColor: palette.screen},
  outcome: {minHeight: 44},
}));
