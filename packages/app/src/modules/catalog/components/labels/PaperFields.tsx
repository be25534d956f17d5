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
  const papers = LABEL_PAPER_NAMES.map(value => {
    const each: LabelPaper = LABEL_PAPERS[value];
    const size = `${quantity(each.width)} × ${quantity(each.height)} mm`;
    return each.sheet
      ? {
          value,
          label: t('labels.sheet', {each: labelsPerPage(each)}),
          description: size,
        }
      : {value, label: t('labels.roll', {size})};
  });
  return (
    <Row align="flex-start">
      <Column grow>
        <ChoiceField
          variant="sheet"
          label={t('labels.paper')}
          options={papers}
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
