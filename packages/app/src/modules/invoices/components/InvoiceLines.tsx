import type {InvoiceLine} from '@erp/domain';
import {Button, Column, Divider, Row, Text} from '@erp/ui';
import {compact} from 'es-toolkit';
import {Fragment, useState, type ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';

/** A long invoice opens as fast as a short one, and keeps its totals near. */
const FIRST_LINES = 20;

export function InvoiceLines({lines}: {lines: InvoiceLine[]}): ReactElement {
  const t = useT('invoices');
  const format = useFormat();
  const [shown, setShown] = useState(FIRST_LINES);
  const rows = lines.slice(0, shown).map(line => (
    <Fragment key={line.id}>
      <Row align="flex-start" gap="md">
        <Column grow gap="none">
          <Text>{line.description}</Text>
          <Text variant="caption">
            {compact([
              `${format.quantity(line.qty)} × ${format.money(line.unitPrice)}`,
              line.discountPct > 0 &&
                t('lines.discount', {rate: format.percent(line.discountPct)}),
              t('lines.vat', {rate: format.percent(line.vatRate)}),
            ]).join(' · ')}
          </Text>
        </Column>
        <Text>{format.money(line.lineNet)}</Text>
      </Row>
      <Divider />
    </Fragment>
  ));
  return (
    <>
      {rows}
      {lines.length > shown && (
        <Button
          variant="text"
          label={t('lines.showAll', {total: format.number(lines.length)})}
          onPress={() => setShown(lines.length)}
        />
      )}
    </>
  );
}
