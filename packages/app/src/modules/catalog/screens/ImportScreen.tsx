import {
  ActionBar,
  Button,
  Column,
  Notice,
  ProgressBar,
  ScrollScreen,
  showToast,
  SwitchRow,
  Text,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {isFailure, showFailure, withRetryToast} from '../../../data';
import {describeFailure, useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {FileOffers} from '../components/import/FileOffers';
import {ImportPreview} from '../components/import/ImportPreview';
import {useImport} from '../components/import/useImport';

export function ImportScreen(): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const {goBack} = useAppNavigation();
  const work = useImport();
  const [skipInvalid, setSkipInvalid] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const {preview, error, sent} = work;

  const pick = (): Promise<void> => {
    setSkipInvalid(false);
    return work.pickFile().catch(showFailure);
  };

  const save = (): Promise<void> =>
    withRetryToast(async () => {
      setIsSaving(true);
      const report = await work
        .save(skipInvalid)
        .finally(() => setIsSaving(false));
      const [created, updated] = [report.created, report.updated].map(count =>
        format.quantity(count),
      );
      showToast({
        tone: 'success',
        message: t('import.done', {created, updated}),
      });
      goBack();
    });

  if (!work.fileName) {
    return (
      <ScrollScreen>
        <FileOffers onPick={pick} />
      </ScrollScreen>
    );
  }

  const isBusy = isSaving || work.isChecking;
  const step = t(
    sent < 1
      ? 'import.sending'
      : isSaving
        ? 'import.saving'
        : 'import.checking',
  );
  const hasErrors = Boolean(preview?.errorCount);
  const obstacle =
    (hasErrors && !skipInvalid && t('import.blocked')) ||
    (preview && preview.created + preview.updated === 0 && t('import.nothing'));
  const summary = isBusy ? (
    <Column gap="sm">
      <Text tone="muted">{step}</Text>
      <ProgressBar label={step} value={sent < 1 ? sent : undefined} />
    </Column>
  ) : (
    <>
      {hasErrors && (
        <SwitchRow
          label={t('import.skipInvalid')}
          value={skipInvalid}
          onChange={setSkipInvalid}
        />
      )}
      {obstacle && <Text variant="caption">{obstacle}</Text>}
    </>
  );

  return (
    <ScrollScreen
      footer={
        <ActionBar summary={summary}>
          <Button
            variant="outlined"
            label={t('import.another')}
            disabled={isSaving}
            onPress={pick}
          />
          <Button
            grow
            label={t('import.start')}
            disabled={!preview || isBusy || Boolean(obstacle)}
            onPress={save}
          />
        </ActionBar>
      }
    >
      {error ? (
        <Notice
          tone="error"
          title={work.fileName}
          message={describeFailure(error).message}
          action={
            isFailure(error, 'WRONG_ENCODING')
              ? {
                  label: t('import.asTurkish'),
                  onPress: () => work.choose({encoding: 'windows-1254'}),
                }
              : {label: t('common:retry'), onPress: () => work.choose({})}
          }
        />
      ) : null}
      {preview && <ImportPreview report={preview} work={work} />}
    </ScrollScreen>
  );
}
