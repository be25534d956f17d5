import {toPackTallies} from '@erp/client';
import {MARKETPLACE_NAMES, MARKETPLACES, type ParcelChecks} from '@erp/domain';
import {Button, ChipRow, Column, LoadingState, Row, Text} from '@erp/ui';
import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useLocalQuery, useUnfinished, type Unfinished} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {RecordList} from '../../lists';
import {ScanField} from '../../orders';
import {useToPackList} from '../components/useToPackList';
import {ChecksContext, useParcelChecks} from '../data/useParcelChecks';
import {useRunActions} from '../data/useRunActions';

function ToPack({
  params,
  work,
}: ScreenProps<'ToPack'> & {work: Unfinished<ParcelChecks>}): ReactElement {
  const t = useT('morningRun');
  const word = useT('lists');
  const {setParams} = useAppNavigation();
  const filter = {channel: MARKETPLACES.find(name => name === params.channel)};
  const checking = useParcelChecks(filter, work);
  const {actions, sheet} = useRunActions(checking);
  const list = useToPackList(actions);
  const tallies = useLocalQuery(toPackTallies, null).data ?? [];
  const {outcome, progress} = checking;

  return (
    <ChecksContext value={checking.checks}>
      <RecordList
        {...{list, filter}}
        offersAll
        testID="to-pack"
        empty={{
          icon: 'package-variant-closed-check',
          tone: 'success',
          message: t('empty'),
          detail: t('emptyDetail'),
        }}
        search={
          <Column grow>
            <ScanField
              label={t('check.field')}
              outcome={outcome}
              onScan={checking.scan}
            />
          </Column>
        }
        chips={
          <Column gap="xs">
            <ChipRow<string>
              label={word('columns.channel')}
              value={filter.channel ?? ''}
              options={[
                {
                  value: '',
                  label: t('common:all'),
                  count: sumBy(tallies, each => each.count),
                },
                ...MARKETPLACES.map(value => ({
                  value,
                  label: MARKETPLACE_NAMES[value],
                  count:
                    tallies.find(each => each.channel === value)?.count ?? 0,
                })),
              ]}
              onChange={channel =>
                setParams<'ToPack'>({channel: channel || undefined})
              }
            />
            {progress && (
              <Row>
                <Column grow>
                  <Text variant="caption">{t('check.progress', progress)}</Text>
                </Column>
                <Button
                  compact
                  variant="text"
                  label={t('check.end')}
                  onPress={checking.end}
                />
              </Row>
            )}
          </Column>
        }
      >
        {sheet}
      </RecordList>
    </ChecksContext>
  );
}

export function ToPackScreen({params}: ScreenProps<'ToPack'>): ReactElement {
  const work = useUnfinished<ParcelChecks>('parcel checks');
  return work.left === undefined ? (
    <LoadingState />
  ) : (
    <ToPack {...{params, work}} />
  );
}
