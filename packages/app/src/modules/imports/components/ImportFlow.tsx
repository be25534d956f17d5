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
import {isFailure, showFailure} from '../../../data';
import {describeFailure, useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {ImportPreview, type ImportProps} from './ImportPreview';

/** The screen of a chosen file, from its preview to saving. */
export function ImportFlow(props: ImportProps): ReactElement {
  const t = useT('imports');
  const format = useFormat();
  const {goBack} = useAppNavigation();
  const {work} = props;
  const [isSaving, setIsSaving] = useState(false);
  const {preview, error, sent, skipInvalid, setSkipInvalid} = work;

  async function save(): Promise<void> {
    setIsSaving(true);
    const report = await work.save().finally(() => setIsSaving(false));
    const [created, updated] = [report.created, report.updated].map(count =>
      format.quantity(count),
    );
    showToast({tone: 'success', message: t('done', {created, updated})});
    goBack();
  }

  const isBusy = isSaving || work.isChecking;
  const step = t(sent < 1 ? 'sending' : isSaving ? 'saving' : 'checking');
  const hasErrors = Boolean(preview?.errorCount);
  const obstacle =
    (hasErrors && !skipInvalid && t('blocked')) ||
    (preview && preview.created + preview.updated === 0 && t('nothing'));
  const summary = isBusy ? (
    <Column gap="sm">
      <Text tone="muted">{step}</Text>
      <ProgressBar label={step} value={sent < 1 ? sent : undefined} />
    </Column>
  ) : (
    <>
      {hasErrors && (
        <SwitchRow
          label={t('skipInvalid')}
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
            label={t('another')}
            disabled={isSaving}
            onPress={work.pickFile}
          />
          <Button
            grow
            label={t('start')}
            disabled={!preview || isBusy || Boolean(obstacle)}
            onPress={() => save().catch(showFailure)}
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
                  label: t('asTurkish'),
                  onPress: () => work.choose({encoding: 'windows-1254'}),
                }
              : {label: t('common:retry'), onPress: () => work.choose({})}
          }
        />
      ) : null}
      {preview && <ImportPreview {...props} report={preview} />}
    </ScrollScreen>
  );
}
