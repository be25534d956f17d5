import {
  IMPORT_LIMITS,
  type ColumnMatch,
  type DecimalMark,
  type ImportReport,
} from '@erp/domain';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {isFailure, newId, showFailure, useStore} from '../../../data';
import {files} from '../../../device';
import {useLanguage, useT} from '../../../shared';

/** What the user has said about how to read the file. */
interface ImportChoices {
  encoding?: string;
  decimalMark?: DecimalMark;
  match?: ColumnMatch;
  /** The answers to this kind of import's own questions. */
  query?: Record<string, string | boolean>;
}

interface Attempt {
  /** Changes with the file or a choice, so a repeated save of the same import counts once. */
  id: string;
  name: string;
  bytes: Uint8Array;
  choices: ImportChoices;
}

export interface FileImport {
  fileName?: string;
  choices: ImportChoices;
  /** What saving would do. While another is being worked out, the last one of this file. */
  preview?: ImportReport;
  error: unknown;
  isChecking: boolean;
  /** How much of the file has gone out, from 0 to 1. */
  sent: number;
  skipInvalid: boolean;
  setSkipInvalid(skip: boolean): void;
  pickFile(): Promise<void>;
  choose(choices: ImportChoices): void;
  /** Does what the preview shows. If that is out of date, it fails and makes a new one. */
  save(): Promise<ImportReport>;
}

/** `presets` are the answers that each file starts with. */
export function useImport(
  path: string,
  presets?: ImportChoices['query'],
): FileImport {
  const t = useT('imports');
  const language = useLanguage();
  const {remote, syncer} = useStore();
  const [attempt, setAttempt] = useState<Attempt>();
  const [lastPreview, setLastPreview] = useState<ImportReport>();
  const [sent, setSent] = useState(0);
  const [skipInvalid, setSkipInvalid] = useState(false);

  async function send(mode: {
    dryRun?: boolean;
    skipInvalid: boolean;
    fingerprint?: string;
  }): Promise<ImportReport> {
    const {id, bytes, choices} = attempt as Attempt;
    const {match, query, ...reading} = choices;
    setSent(0);
    // Records made on this device must be there first, for the rows to find them.
    await syncer.sync();
    return remote.upload(path, bytes, {
      query: {...query, ...reading, ...mode, columns: match?.join(',')},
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

  async function pickFile(): Promise<void> {
    const file = await files.pick(['.csv', '.tsv', '.txt', '.xlsx']);
    if (!file) return;
    if ((file.size ?? 0) > IMPORT_LIMITS.bytes) {
      throw new Error(
        t('tooLarge', {megabytes: IMPORT_LIMITS.bytes / 2 ** 20}),
      );
    }
    const bytes = await file.read();
    setSkipInvalid(false);
    setLastPreview(undefined);
    setAttempt({
      id: newId(),
      name: file.name,
      bytes,
      choices: {query: presets},
    });
  }

  function choose(choices: ImportChoices): void {
    setLastPreview(last => check.data ?? last);
    setAttempt(
      now =>
        now && {...now, id: newId(), choices: {...now.choices, ...choices}},
    );
  }

  return {
    fileName: attempt?.name,
    choices: attempt?.choices ?? {},
    preview: check.data ?? (check.error ? undefined : lastPreview),
    error: check.error,
    isChecking: check.isFetching,
    sent,
    skipInvalid,
    setSkipInvalid,
    pickFile: () => pickFile().catch(showFailure),
    choose,
    save: () =>
      send({skipInvalid, fingerprint: check.data?.fingerprint}).catch(error => {
        if (isFailure(error, 'PREVIEW_OUTDATED')) choose({});
        throw error;
      }),
  };
}
