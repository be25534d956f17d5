import {
  IMPORT_LIMITS,
  type ColumnMatch,
  type DecimalMark,
  type ImportReport,
} from '@erp/domain';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {newId, useStore} from '../../../../data';
import {files} from '../../../../device';
import {useLanguage, useT} from '../../../../shared';

/** What the user has said about how to read the file. */
interface ImportChoices {
  encoding?: string;
  decimalMark?: DecimalMark;
  match?: ColumnMatch;
  setStock?: boolean;
}

interface Attempt {
  /** Changes with the file or a choice, so a repeated save of the same import counts once. */
  id: string;
  name: string;
  bytes: Uint8Array;
  choices: ImportChoices;
}

export interface CatalogueImport {
  fileName?: string;
  choices: ImportChoices;
  /** What saving would do. While another is being worked out, the last one of this file. */
  preview?: ImportReport;
  error: unknown;
  isChecking: boolean;
  /** How much of the file has gone out, from 0 to 1. */
  sent: number;
  pickFile(): Promise<void>;
  choose(choices: ImportChoices): void;
  save(skipInvalid: boolean): Promise<ImportReport>;
}

export function useImport(): CatalogueImport {
  const t = useT('catalog');
  const language = useLanguage();
  const {remote, syncer} = useStore();
  const [attempt, setAttempt] = useState<Attempt>();
  const [lastPreview, setLastPreview] = useState<ImportReport>();
  const [sent, setSent] = useState(0);

  function send(mode: {
    dryRun?: boolean;
    skipInvalid: boolean;
  }): Promise<ImportReport> {
    const {id, bytes, choices} = attempt as Attempt;
    const {match, ...query} = choices;
    setSent(0);
    return remote.upload('/imports/products', bytes, {
      query: {...query, ...mode, columns: match?.join(',')},
      headers: {'idempotency-key': id},
      onProgress: setSent,
    });
  }

  const check = useQuery({
    queryKey: ['importPreview', attempt?.id, language],
    queryFn: () => send({dryRun: true, skipInvalid: true}),
    enabled: attempt !== undefined,
    staleTime: Infinity,
    gcTime: 0,
  });

  return {
    fileName: attempt?.name,
    choices: attempt?.choices ?? {},
    preview: check.data ?? (check.error ? undefined : lastPreview),
    error: check.error,
    isChecking: check.isFetching,
    sent,
    async pickFile() {
      const file = await files.pick(['.csv', '.tsv', '.txt', '.xlsx']);
      if (!file) return;
      if ((file.size ?? 0) > IMPORT_LIMITS.bytes) {
        throw new Error(
          t('import.tooLarge', {megabytes: IMPORT_LIMITS.bytes / 2 ** 20}),
        );
      }
      const bytes = await file.read();
      setLastPreview(undefined);
      setAttempt({id: newId(), name: file.name, bytes, choices: {}});
    },
    choose(choices) {
      setLastPreview(last => check.data ?? last);
      setAttempt(
        now =>
          now && {...now, id: newId(), choices: {...now.choices, ...choices}},
      );
    },
    async save(skipInvalid) {
      // Products made on this device must be there first, to be matched by SKU.
      await syncer.sync();
      return send({skipInvalid});
    },
  };
}
