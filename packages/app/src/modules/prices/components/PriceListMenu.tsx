import type {PriceList} from '@erp/domain';
import {ActionMenu, ConfirmSheet, showToast} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRun, useWorkspace, withRetryToast} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {PriceListSheet} from './PriceListSheet';

export function PriceListMenu({
  list,
  ...menu
}: {
  list: PriceList;
  visible: boolean;
  onClose(): void;
}): ReactElement {
  const t = useT('prices');
  const run = useRun();
  const {navigate, goBack} = useAppNavigation();
  const mayEdit = useWorkspace().may('editProducts');
  const [sheet, setSheet] = useState<'edit' | 'delete'>();
  const close = (): void => setSheet(undefined);
  const {id, name, archived, version: baseVersion} = list;

  async function remove(): Promise<void> {
    const {outcome} = await run('deletePriceList', {id, baseVersion});
    close();
    showToast({message: t(`list.${outcome}`, {name})});
    if (outcome === 'deleted') goBack();
  }

  return (
    <>
      <ActionMenu
        {...menu}
        title={name}
        actions={[
          {
            icon: 'file-import-outline',
            label: t(mayEdit ? 'titles.file' : 'file.exportTitle'),
            onPress: () => navigate('PriceListFile', {id}),
          },
          mayEdit && {
            icon: 'pencil-outline',
            label: t('list.edit'),
            onPress: () => setSheet('edit'),
          },
          mayEdit && {
            icon: 'archive-outline',
            label: t(archived ? 'common:restore' : 'common:archive'),
            description: archived ? undefined : t('list.archiveAbout'),
            onPress: () =>
              withRetryToast(() =>
                run('updatePriceList', {id, baseVersion, archived: !archived}),
              ),
          },
          mayEdit && {
            icon: 'trash-can-outline',
            tone: 'error',
            label: t('common:delete'),
            onPress: () => setSheet('delete'),
          },
        ]}
      />
      {sheet === 'edit' && (
        <PriceListSheet list={list} onSaved={close} onClose={close} />
      )}
      <ConfirmSheet
        visible={sheet === 'delete'}
        tone="error"
        title={t('list.deleteTitle', {name})}
        message={t('list.deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={() => withRetryToast(remove)}
        onClose={close}
      />
    </>
  );
}
