import {
  LABEL_PAPER_NAMES,
  LABEL_PAPERS,
  labelsPerPage,
  type LabelPaper,
  type LabelPaperName,
} from '@erp/domain';
import {ChoiceField, Column, Row} from '@erp/ui';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {DecimalField, useFormat, useT} from '../../../../shared';

export interface PaperChoice {
  paper: LabelPaperName;
  startAt: string;
}

export function PaperFields({
  value: {paper, startAt},
  onChange,
}: {
  value: PaperChoice;
  onChange(choice: PaperChoice): void;
}): ReactElement {
  const t = useT('catalog');
  const {quantity} = useFormat();
  const describe = (each: LabelPaper): string =>
    t(each.sheet ? 'labels.sheet' : 'labels.roll', {
      each: labelsPerPage(each),
      size: `${quantity(each.width)} × ${quantity(each.height)} mm`,
    });
  return (
    <Row align="flex-start">
      <Column grow>
        <ChoiceField
          variant="sheet"
          label={t('labels.paper')}
          options={LABEL_PAPER_NAMES.map(value => ({
            value,
            label: describe(LABEL_PAPERS[value]),
          }))}
          value={paper}
          onChange={next => onChange({paper: next, startAt: '1'})}
        />
      </Column>
      {'sheet' in LABEL_PAPERS[paper] && (
        <DecimalField
          label={t('labels.startAt')}
          inputMode="numeric"
          value={startAt}
          style={styles.start}
          onChange={next => onChange({paper, startAt: next})}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({start: {width: 92}});
