import type {DecimalMark, ImportReport} from '@erp/domain';
import {
  Column,
  KeyValue,
  Notice,
  RadioList,
  Section,
  SwitchRow,
  Text,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {useWorkspace} from '../../../../data';
import {useFormat, useT} from '../../../../shared';
import {ColumnsSection} from './ColumnsSection';
import type {CatalogueImport} from './useImport';

const MOST_ERRORS_SHOWN = 100;

export function ImportPreview({
  report,
  work: {fileName = '', choices, choose},
}: {
  report: ImportReport;
  work: CatalogueImport;
}): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const {may} = useWorkspace();
  const errors = report.errors.slice(0, MOST_ERRORS_SHOWN);
  const more = report.errorCount - errors.length;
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
              label={t(`import.${count}`)}
              value={format.quantity(report[count])}
            />
          ))}
          {may('adjustStock') && report.updated + report.unchanged > 0 && (
            <SwitchRow
              label={t('import.setStock')}
              hint={t('import.setStockHint')}
              value={choices.setStock ?? false}
              onChange={setStock => choose({setStock})}
            />
          )}
        </Column>
      </Section>
      {(report.needsDecimalMark || choices.decimalMark) && (
        <Section title={t('import.decimalMark')} icon="decimal-comma">
          <RadioList<DecimalMark>
            label={t('import.decimalMark')}
            options={[
              {value: ',', label: t('import.markComma')},
              {value: '.', label: t('import.markDot')},
            ]}
            value={choices.decimalMark}
            onChange={decimalMark => choose({decimalMark})}
          />
        </Section>
      )}
      {errors.length > 0 && (
        <Section
          title={`${t('import.badRows')} (${format.quantity(report.errorCount)})`}
          icon="alert-circle-outline"
        >
          <Column gap="sm">
            {errors.map(({row, message}, at) => (
              <Notice
                key={at}
                tone="error"
                title={t('import.row', {row})}
                message={message}
              />
            ))}
            {more > 0 && (
              <Text tone="muted">
                {t('import.moreErrors', {more: format.quantity(more)})}
              </Text>
            )}
          </Column>
        </Section>
      )}
      <ColumnsSection
        key={fileName}
        columns={columns}
        onChange={match => choose({match})}
      />
    </>
  );
}
