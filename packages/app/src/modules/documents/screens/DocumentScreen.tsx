import {documentFingerprint, type PrintedRecord} from '@erp/client';
import {
  ActionBar,
  Band,
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {
  useIsOnline,
  useLocalQuery,
  useServerFile,
  withRetryToast,
} from '../../../data';
import {files, PdfView} from '../../../device';
import {useFormat, useLanguage, useT} from '../../../shared';
import {useHeader, type ScreenProps} from '../../../shell';

/** The path comes from a URL, which must not make the app call just any route. */
const PDF_ROUTE =
  /^\/(invoices|returns|orders)\/[\da-f-]{36}\/(pdf|delivery-note)$/;
const ACCOUNT_PDF_ROUTE =
  /^\/(account-payments\/[\da-f-]{36}\/pdf|contacts\/[\da-f-]{36}\/statement\/pdf(\?from=[\d-]+&to=[\d-]+)?)$/;

function Document({path, title}: {path: string; title: string}): ReactElement {
  const t = useT('documents');
  const format = useFormat();
  const [, collection, id] = path.split('/');
  const fingerprint = useLocalQuery(documentFingerprint, {
    collection,
    id,
  } as PrintedRecord);
  const {
    data: pdf,
    error,
    retry,
    staleSince,
  } = useServerFile(
    path,
    useLanguage(),
    fingerprint.error ? null : fingerprint.data,
  );
  const isCutOff = !useIsOnline() || staleSince !== null;
  const [unshown, setUnshown] = useState<Uint8Array>();
  useHeader({title});
  if (!pdf)
    return error ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <LoadingState />
    );

  const {bytes, fetchedAt, isOutdated} = pdf;
  const file = {name: `${title}.pdf`, mimeType: 'application/pdf', bytes};
  return (
    <Screen>
      {isCutOff && (
        <Band
          tone={isOutdated ? 'error' : 'caution'}
          message={t(isOutdated ? 'outdated' : 'stale', {
            time: format.dateTime(fetchedAt),
          })}
        />
      )}
      {unshown === bytes ? (
        <EmptyState icon="file-pdf-box" message={t('unshown')} />
      ) : (
        <PdfView
          bytes={bytes}
          label={t('pages', {name: title})}
          onError={() => setUnshown(bytes)}
        />
      )}
      <ActionBar>
        <Button
          grow
          variant="outlined"
          icon="download-outline"
          label={t('download')}
          onPress={() => withRetryToast(() => files.save(file))}
        />
        <Button
          grow
          icon="share-variant-outline"
          label={t('common:share')}
          onPress={() => withRetryToast(() => files.share(file))}
        />
      </ActionBar>
    </Screen>
  );
}

export function DocumentScreen({
  params: {path, name},
}: ScreenProps<'Document'>): ReactElement {
  const t = useT('documents');
  return PDF_ROUTE.test(path) || ACCOUNT_PDF_ROUTE.test(path) ? (
    <Document path={path} title={name || t('title')} />
  ) : (
    <EmptyState message={t('common:shell.notFound')} />
  );
}
