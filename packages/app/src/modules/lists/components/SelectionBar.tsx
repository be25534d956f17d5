import {ActionBar, Button, IconButton, Row, Text} from '@erp/ui';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {BackHandler, Platform} from 'react-native';
import {withRetryToast} from '../../../data';
import {useFormat, useT} from '../../../shared';
import type {BulkAction} from '../data/definition';
import {MOST_SELECTED, type Selection} from '../data/useSelection';
import type {Run} from './RunSheet';

interface SelectionBarProps<Row> {
  selection: Selection<Row>;
  actions: ReadonlyArray<BulkAction<Row>>;
  onRun(run: Run<Row>): void;
}

/** Offers each action that applies to a selected row, with the number of those. */
export function SelectionBar<Row>({
  selection,
  actions,
  onRun,
}: SelectionBarProps<Row>): ReactElement {
  const t = useT('lists');
  const format = useFormat();
  const {rows, isAll, selectAll, clear} = selection;
  const offered = actions.filter(action => rows.some(action.appliesTo));
  const isInFront = useIsFocused();
  const onBack = useEffectEvent(clear);
  useEffect(() => {
    if (!isInFront || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [isInFront]);

  return (
    <ActionBar
      summary={
        <Row>
          <IconButton
            icon="close"
            label={t('clearSelection')}
            onPress={clear}
          />
          <Row grow role="status">
            <Text variant="strong">
              {t(
                isAll && rows.length === MOST_SELECTED
                  ? 'selectedFirst'
                  : 'selected',
                {shown: format.number(rows.length)},
              )}
            </Text>
          </Row>
          {!isAll && (
            <Button
              compact
              variant="text"
              label={t('selectAll')}
              onPress={selectAll}
            />
          )}
        </Row>
      }
    >
      <Row grow wrap>
        {offered.length === 0 && <Text tone="muted">{t('noAction')}</Text>}
        {offered.map((action, at) => {
          const fitting = rows.filter(action.appliesTo);
          return (
            <Button
              key={action.label}
              grow
              variant={at === 0 ? 'filled' : 'outlined'}
              icon={action.icon}
              label={`${action.label} (${fitting.length})`}
              onPress={() =>
                'each' in action
                  ? onRun({action, rows: action.inOrder?.(rows) ?? rows})
                  : withRetryToast(() => action.together(fitting))
              }
            />
          );
        })}
      </Row>
    </ActionBar>
  );
}
