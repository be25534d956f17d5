import {toPackTallies} from '@erp/client';
import {MARKETPLACE_NAMES, MARKETPLACES, type ParcelChecks} from '@erp/domain';
import {
  Button,
  ChipRow,
  Column,
  LoadingState,
  Row,
  SearchField,
  Text,
} from '@erp/ui';
import {sumBy} from 'es-toolkit';
import {useRef, useState, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {useLocalQuery, useUnfinished, type Unfinished} from '../../../data';
import {ScanSheet, useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {RecordList} from '../../lists';
import {ScanResult, useKeys} from '../../orders';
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
  const [code, setCode] = useState('');
  const [scanning, setScanning] = useState(false);
  const field = useRef<TextInput>(null);
  useKeys({}, () => field.current?.focus());
  const {outcome, progress} = checking;
  const stopScanning = (): void => setScanning(false);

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
          <SearchField
            ref={field}
            grow
            icon="barcode"
            label={t('check.field')}
            value={code}
            onChangeText={setCode}
            onScan={() => setScanning(true)}
            onSubmit={text => {
              setCode('');
              if (text.trim()) checking.scan(text.trim());
            }}
          />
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
            {outcome && !scanning && <ScanResult outcome={outcome} />}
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
        <ScanSheet
          visible={scanning}
          title={t('check.field')}
          onScan={checking.scan}
          onClose={stopScanning}
          footer={
            <Button grow label={t('common:done')} onPress={stopScanning} />
          }
        >
          {outcome && <ScanResult outcome={outcome} />}
        </ScanSheet>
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
