import {
  exact,
  field,
  fieldErrorsOf,
  PRICE_ENDINGS,
  toQuantity,
  type PriceRule,
  type Wording,
} from '@erp/domain';
import {ChoiceField, Column, Row, SegmentedControl} from '@erp/ui';
import type {ReactElement} from 'react';
import {DecimalField, useFormat, useT} from '../../../shared';
import {useRuleText} from '../data/useRuleText';

/** A phone's number pad has no minus, so the direction is chosen apart. */
export interface TypedRule extends Omit<PriceRule, 'change'> {
  lowers: boolean;
  size: string;
}

const schema = field.shape({size: field.price().nullable()});

const faultOf = ({size}: TypedRule): Wording | undefined =>
  fieldErrorsOf(schema, {size}).size;

export function ruleOf(typed: TypedRule): PriceRule | null {
  const {by, ending, lowers, size} = typed;
  return faultOf(typed)
    ? null
    : {by, ending, change: toQuantity(exact(size || 0).times(lowers ? -1 : 1))};
}

export function RuleFields({
  value,
  onChange,
}: {
  value: TypedRule;
  onChange(value: TypedRule): void;
}): ReactElement {
  const t = useT('prices');
  const format = useFormat();
  const text = useRuleText();
  const fault = faultOf(value);
  return (
    <>
      <SegmentedControl
        label={t('reprice.direction')}
        value={value.lowers}
        onChange={lowers => onChange({...value, lowers})}
        options={[
          {value: false, label: t('reprice.raise'), icon: 'arrow-up'},
          {value: true, label: t('reprice.lower'), icon: 'arrow-down'},
        ]}
      />
      <Row align="flex-start" gap="md">
        <Column grow>
          <SegmentedControl
            label={t('reprice.by')}
            value={value.by}
            onChange={by => onChange({...value, by})}
            options={(['percent', 'amount'] as const).map(by => ({
              value: by,
              label: t(`reprice.${by}`),
            }))}
          />
        </Column>
        <DecimalField
          grow
          hideLabel
          label={t('reprice.size')}
          placeholder="0"
          suffix={value.by === 'percent' ? '%' : format.currency}
          value={value.size}
          error={fault && format.wording(fault)}
          onChange={size => onChange({...value, size})}
        />
      </Row>
      <ChoiceField
        label={t('reprice.rounding')}
        value={value.ending}
        onChange={ending => onChange({...value, ending})}
        options={[undefined, ...PRICE_ENDINGS].map(ending => ({
          value: ending,
          label: text.ending(ending),
        }))}
      />
    </>
  );
}
