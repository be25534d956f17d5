import {addDays, type CalendarDate} from '@erp/domain';
import {Button, Chip, Row, Sheet} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {DateField, useFormat, useT} from '../../../../shared';

export interface Dates {
  from: CalendarDate;
  to: CalendarDate;
}

export function DateFilterSheet({
  dates,
  onApply,
  onClose,
}: {
  dates: Dates | undefined;
  onApply: (dates: Dates) => void;
  onClose: () => void;
}): ReactElement {
  const t = useT('orders');
  const today = useFormat().today();
  const back = (first: number, last = 0): Dates => ({
    from: addDays(today, -first),
    to: addDays(today, -last),
  });
  const [{from, to}, setRange] = useState(dates ?? back(6));
  const presets: Array<[string, Dates]> = [
    [t('list.onlyToday'), back(0)],
    [t('list.yesterday'), back(1, 1)],
    [t('list.lastDays', {count: 7}), back(6)],
    [t('list.lastDays', {count: 30}), back(29)],
  ];
  return (
    <Sheet
      title={t('list.dates')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('common:apply')}
          onPress={() => onApply({from, to})}
        />
      }
    >
      <Row wrap gap="xs">
        {presets.map(([label, range]) => (
          <Chip key={label} label={label} onPress={() => onApply(range)} />
        ))}
      </Row>
      <Row>
        <DateField
          grow
          label={t('list.from')}
          value={from}
          onChange={day => setRange({from: day, to: day > to ? day : to})}
        />
        <DateField
          grow
          label={t('list.to')}
          value={to}
          onChange={day => setRange({from: day < from ? day : from, to: day})}
        />
      </Row>
    </Sheet>
  );
}
