import type {InvoiceLine} from '@erp/domain';
import {Column, Divider, Row, Text} from '@erp/ui';
import {compact} from 'es-toolkit';
import {Fragment, type ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';

export function InvoiceLines({lines}: {lines: InvoiceLine[]}): ReactElement[] {
  const t = useT('invoices');
  const format = useFormat();
  return lines.map(line => (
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
}
