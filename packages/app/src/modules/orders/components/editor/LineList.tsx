import type {OrderEditing} from '@erp/client';
import {
  Button,
  Column,
  EmptyState,
  FieldScrollView,
  Notice,
  Row,
  space,
} from '@erp/ui';
import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useT} from '../../../../shared';
import type {Added} from '../picker/useItemPicker';
import {DiscountSheet} from './DiscountSheet';
import {LateChangesNotice} from './LateChangesNotice';
import {LineEditor} from './LineEditor';
import {NoteField, PartyAndDate} from './OrderFields';
import {useEditing} from './useEditing';

const ROOMY_WIDTH = 700;

function Notices({
  editing,
  goodsMoved,
}: Pick<LineListProps, 'editing' | 'goodsMoved'>): ReactElement {
  const t = useT('orders');
  const changedBy = useEditing(editing, state => state.changedBy);
  const isAllKept = useEditing(editing, state => state.late === null);
  const reserves = useEditing(
    editing,
    ({kind, order}) => kind === 'sales' && order?.status === 'confirmed',
  );
  return (
    <>
      {changedBy !== null && (
        <Notice
          icon="account-edit-outline"
          message={t(isAllKept ? 'editor.changedBy' : 'late.changedBy', {
            name: changedBy,
          })}
        />
      )}
      <LateChangesNotice editing={editing} />
      {reserves && <Notice message={t('editor.reservationFollows')} />}
      {goodsMoved && isAllKept && <Notice message={t('editor.goodsMoved')} />}
    </>
  );
}

interface LineListProps {
  editing: OrderEditing;
  goodsMoved: boolean;
  /** The line to bring into view. */
  added?: Added;
  onChooseContact: () => void;
  onLineDone: () => void;
  /** Offered while there are no lines, where the products are not in view. */
  onScan?: () => void;
  onBrowse?: () => void;
}

/** The order itself: its contact and date, its lines, and its note. */
export const LineList = memo(function MemoLineList({
  editing,
  goodsMoved,
  added,
  onChooseContact,
  onLineDone,
  onScan,
  onBrowse,
}: LineListProps): ReactElement {
  const t = useT('orders');
  const ids = useEditing(editing, state => state.lineIds);
  const [roomy, setRoomy] = useState(false);
  const [discounting, setDiscounting] = useState(false);
  const list = useRef<FlatList<string>>(null);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);

  // A new line is not measured yet, and a far one not even drawn: get near it, then try again.
  const reveal = useCallback(() => {
    const index = editing.state.lineIds.indexOf(added?.lineId ?? '');
    if (index >= 0 && index < (list.current?.props.data?.length ?? 0))
      list.current?.scrollToIndex({
        index,
        viewPosition: 1,
        viewOffset: -space.md,
        animated: false,
      });
  }, [editing, added]);
  useEffect(() => {
    reveal();
    return () => clearTimeout(retry.current);
  }, [reveal]);

  return (
    <>
      <FlatList
        renderScrollComponent={FieldScrollView}
        ref={list}
        testID="order-lines"
        data={ids}
        extraData={[added, roomy, goodsMoved]}
        keyExtractor={id => id}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponentStyle={styles.footer}
        onLayout={event =>
          setRoomy(event.nativeEvent.layout.width >= ROOMY_WIDTH)
        }
        onScrollToIndexFailed={({index, averageItemLength}) => {
          list.current?.scrollToOffset({
            offset: index * averageItemLength,
            animated: false,
          });
          retry.current = setTimeout(reveal, 50);
        }}
        renderItem={({item: id}) => (
          <Column style={styles.line}>
            <LineEditor
              {...{editing, id, goodsMoved, roomy}}
              marked={added?.lineId === id}
              focusTurn={
                added?.lineId === id && added.wantsCount
                  ? added.turn
                  : undefined
              }
              onDone={onLineDone}
            />
          </Column>
        )}
        ListHeaderComponent={
          <>
            <Notices editing={editing} goodsMoved={goodsMoved} />
            <PartyAndDate {...{editing, onChooseContact}} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="barcode-scan"
            message={t('editor.empty')}
            action={onScan && {label: t('editor.scanTitle'), onPress: onScan}}
            secondaryAction={
              onBrowse && {label: t('editor.browse'), onPress: onBrowse}
            }
          />
        }
        ListFooterComponent={
          <>
            {ids.length > 0 && (
              <Row justify="flex-end">
                <Button
                  variant="text"
                  compact
                  icon="sale-outline"
                  label={t('editor.discountAll')}
                  onPress={() => setDiscounting(true)}
                />
              </Row>
            )}
            <NoteField editing={editing} />
          </>
        }
      />
      {discounting && (
        <DiscountSheet
          editing={editing}
          onClose={() => setDiscounting(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 1000,
    alignSelf: 'center',
    padding: space.md,
  },
  header: {gap: space.sm, marginBottom: space.md},
  line: {paddingBottom: space.sm},
  footer: {gap: space.xs},
});
