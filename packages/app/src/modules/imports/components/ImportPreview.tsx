import type {ColumnVocabulary, DecimalMark, ImportReport} from '@erp/domain';
import {Column, KeyValue, Notice, RadioList, Section} from '@erp/ui';
import type {ReactElement, ReactNode} from 'react';
import {useFormat, useT} from '../../../shared';
import type {FileImport} from '../data/useImport';
import {ChangeLine} from './ChangeLine';
import {ColumnsSection} from './ColumnsSection';
import {ReportList} from './ReportList';

export interface ImportProps {
  work: FileImport;
  vocabulary: ColumnVocabulary;
  /** What the counts count, such as "New products". */
  labels: {created: string; updated: string};
  /** This kind of import's own questions. */
  children?: ReactNode;
}

export function ImportPreview({
  report,
  work: {fileName = '', choices, choose},
  vocabulary,
  labels,
  children,
}: ImportProps & {report: ImportReport}): ReactElement {
  const t = useT('imports');
  const format = useFormat();
  const columns = report.columns.map((column, at) =>
    choices.match ? {...column, field: choices.match[at] ?? null} : column,
  );

  return (
    <>
      <Section title={fileName} icon="file-table-outline">
        <Column gap="sm">
          {(['created', 'updated', 'unchanged'] as const).map(count => (
            <KeyValue
              key={count}
              testID={`import-${count}`}
              label={count === 'unchanged' ? t('unchanged') : labels[count]}
              value={format.quantity(report[count])}
            />
          ))}
          {children}
        </Column>
      </Section>
      {(report.needsDecimalMark || choices.decimalMark) && (
        <Section title={t('decimalMark')} icon="decimal-comma">
          <RadioList<DecimalMark>
            label={t('decimalMark')}
            options={[
              {value: ',', label: t('markComma')},
              {value: '.', label: t('markDot')},
            ]}
            value={choices.decimalMark}
            onChange={decimalMark => choose({decimalMark})}
          />
        </Section>
      )}
      <ReportList
        title={t('badRows')}
        icon="alert-circle-outline"
        entries={report.errors}
        count={report.errorCount}
        renderEntry={({row, message}) => (
          <Notice tone="error" title={t('row', {row})} message={message} />
        )}
      />
      <ReportList
        title={t('changes')}
        icon="swap-horizontal"
        entries={report.changes}
        count={report.changeCount}
        renderEntry={(change, previous) => (
          <ChangeLine change={change} previous={previous} />
        )}
      />
      <ReportList
        title={t('notes')}
        icon="information-outline"
        entries={report.notes}
        count={report.noteCount}
        renderEntry={({row, message}) => (
          <Notice tone="caution" title={t('row', {row})} message={message} />
        )}
      />
      <ColumnsSection
        key={fileName}
        vocabulary={vocabulary}
        columns={columns}
        onChange={match => choose({match})}
      />
    </>
  );
}
