import type {OrderEditing} from '@erp/client';
import {placeOfLine, type EditorRow} from '@erp/domain';
import {
  Column,
  EmptyState,
  FieldScrollView,
  makeStyles,
  Notice,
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
import {FlatList} from 'react-native';
import {useT} from '../../../../shared';
import type {Added} from '../picker/useItemPicker';
import {GroupEditor} from './GroupEditor';
import {LateChangesNotice} from './LateChangesNotice';
import {LineEditor} from './LineEditor';
import {NoteField, PartyAndDate} from './OrderFields';
import {OrderTerms} from './OrderTerms';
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
  const styles = useStyles();
  const rows = useEditing(editing, state => state.rows);
  const marked = added && rows[placeOfLine(rows, added.lineId)];
  const [roomy, setRoomy] = useState(false);
  const list = useRef<FlatList<EditorRow>>(null);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);

  // A new line is not measured yet, and a far one not even drawn: get near it, then try again.
  const reveal = useCallback(() => {
    const index = placeOfLine(editing.state.rows, added?.lineId ?? '');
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

  function drawRow(row: EditorRow): ReactElement {
    const props = {
      editing,
      goodsMoved,
      roomy,
      marked: row === marked,
      onDone: onLineDone,
    };
    return row.type === 'group' ? (
      <Column style={styles.line}>
        <GroupEditor {...props} group={row} />
      </Column>
    ) : (
      <Column style={[styles.line, row.isGrouped && styles.grouped]}>
        <LineEditor
          {...props}
          id={row.id}
          isGrouped={row.isGrouped}
          focusTurn={props.marked && added?.wantsCount ? added.turn : undefined}
        />
      </Column>
    );
  }

  return (
    <FlatList
      renderScrollComponent={FieldScrollView}
      ref={list}
      testID="order-lines"
      data={rows}
      extraData={[added, roomy, goodsMoved]}
      keyExtractor={row => row.id}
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
      renderItem={({item}) => drawRow(item)}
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
          <OrderTerms editing={editing} />
          <NoteField editing={editing} />
        </>
      }
    />
  );
});

const useStyles = makeStyles(palette => ({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 1000,
    alignSelf: 'center',
    padding: space.md,
  },
  header: {gap: space.sm, marginBottom: space.md},
  line: {paddingBottom: space.sm},
  grouped: {
    paddingLeft: space.xs,
    borderLeftWidth: 3,
    borderLeftColor: palette.tones.primary.fill,
  },
  footer: {gap: space.xs},
}));
