import {isTimeZone, localMoment} from '@erp/domain';
import {
  PickerField,
  RecordCard,
  SearchField,
  Sheet,
  useRecordHeight,
  VirtualList,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useFormField, useT} from '../../../shared';
import {timeZoneLabel, useTimeZones} from '../data/useTimeZones';

interface TimeZoneSheetProps {
  chosen: string;
  onPick: (name: string) => void;
  onClose: () => void;
}

/** An old device does not know the newest zones. */
const timeIn = (name: string): string | undefined =>
  isTimeZone(name) ? localMoment(new Date(), name).time : undefined;

function TimeZoneSheet({
  chosen,
  onPick,
  onClose,
}: TimeZoneSheetProps): ReactElement {
  const t = useT('accounts');
  const height = useRecordHeight(1);
  const [search, setSearch] = useState('');
  const {data: zones, error, retry} = useTimeZones(search, chosen);
  return (
    <Sheet
      fill
      title={t('fields.timeZone')}
      onClose={onClose}
      header={
        <SearchField
          autoFocus
          label={t('timeZones.search')}
          value={search}
          onChangeText={setSearch}
          onSubmit={() => zones?.[0] && onPick(zones[0].name)}
        />
      }
    >
      <VirtualList
        items={zones}
        error={error}
        onRetry={retry}
        clearFab={false}
        keyOf={zone => zone.name}
        itemHeight={height}
        empty={{icon: 'clock-outline', message: t('timeZones.none')}}
        renderItem={({name, group, mainCities}) => (
          <RecordCard
            height={height}
            title={timeZoneLabel(name)}
            lines={[{text: mainCities.join(', ')}]}
            amount={timeIn(name)}
            selected={group.includes(chosen)}
            onPress={() => onPick(name)}
          />
        )}
      />
    </Sheet>
  );
}

export function TimeZoneField(): ReactElement {
  const t = useT('accounts');
  const {value, onChange, error} = useFormField<string>('timeZone');
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <PickerField
        label={t('fields.timeZone')}
        hint={t('fields.timeZoneHint')}
        error={error}
        text={timeZoneLabel(value)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <TimeZoneSheet
          chosen={value}
          onPick={name => {
            onChange(name);
            setChoosing(false);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
