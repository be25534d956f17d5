import {
  shownAmountOf,
  type Decimal,
  type OrderLine,
  type Unit,
} from '@erp/domain';
import {Button, Column, Divider, Row, Text, useIsBelowFoldDue} from '@erp/ui';
import {compact} from 'es-toolkit';
import {Fragment, useState, type ReactElement, type ReactNode} from 'react';
import {useFormat, useT} from '../../../shared';
import {useUnits} from '../../catalog';

/** A long document opens as fast as a short one, and keeps what follows its lines near. */
const FIRST_LINES = 20;
const LINES_IN_VIEW = 3;

type PricedLine = Pick<
  OrderLine,
  'id' | 'qty' | 'unitPrice' | 'discountPct' | 'vatRate' | 'lineNet'
>;

interface LineLook {
  title: string | undefined;
  subtitle?: string;
  unit: Unit | undefined;
  /** Shown under the figures. */
  warning?: ReactNode;
}

function LineRow({
  line,
  amount,
  withVat,
  title,
  subtitle,
  unit,
  warning,
  testID,
}: LineLook & {
  line: PricedLine;
  amount: Decimal;
  withVat: boolean;
  testID: string;
}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const units = useUnits();
  const figures = compact([
    `${units.measure(line.qty, unit)} × ${format.money(line.unitPrice)}`,
    line.discountPct > 0 &&
      t('line.off', {percent: format.percent(line.discountPct)}),
    t(withVat ? 'totals.vatIncluded' : 'totals.vatAt', {
      rate: format.percent(line.vatRate),
    }),
  ]);
  return (
    <Column gap="none" testID={testID}>
      <Row align="flex-start">
        <Column grow>
          <Text bold>{title}</Text>
        </Column>
        <Text bold>{format.money(amount)}</Text>
      </Row>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      <Text variant="caption" tone="plain">
        {figures.join(' · ')}
      </Text>
      {warning}
    </Column>
  );
}

/** The lines of an order or an invoice. Put them in a section. */
export function DocumentLines<Line extends PricedLine>({
  document,
  lookOf,
  lineTestID,
}: {
  document: {pricesIncludeVat: boolean; lines: readonly Line[]};
  lookOf: (line: Line) => LineLook;
  lineTestID: string;
}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const {lines} = document;
  const shown = showsAll ? lines : lines.slice(0, FIRST_LINES);
  const drawn = useIsBelowFoldDue() ? shown : shown.slice(0, LINES_IN_VIEW);
  return (
    <>
      {drawn.map((line, index) => (
        <Fragment key={line.id}>
          {index > 0 && <Divider />}
          <LineRow
            line={line}
            withVat={document.pricesIncludeVat}
            amount={shownAmountOf(document, line)}
            testID={lineTestID}
            {...lookOf(line)}
          />
        </Fragment>
      ))}
      {shown.length < lines.length && (
        <Button
          variant="text"
          label={t('detail.showAll', {total: format.number(lines.length)})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
