import {productGroups} from '@erp/client';
import {GROUPINGS, type GroupFilter, type Grouping} from '@erp/domain';
import {Row, Sheet} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLocalQuery} from '../../../../data';
import {useT} from '../../../../shared';
import {ActiveFilter, FilterButton} from '../../../lists';
import {GroupField} from './GroupField';

type GroupChange = Partial<Record<Grouping, string>>;

/** The groupings worth a filter: those that some product has, or that are filtered by already. */
function useGroupingsInUse(filter: GroupFilter): Grouping[] {
  const groups = {
    category: useLocalQuery(productGroups, 'category').data,
    brand: useLocalQuery(productGroups, 'brand').data,
  };
  return GROUPINGS.filter(each => filter[each] || groups[each]?.length);
}

/** A category and a brand to filter by, side by side. A shop that uses neither sees nothing. */
export function GroupFilterFields({
  value,
  onChange,
}: {
  value: GroupFilter;
  /** Gets only the one that changed, as undefined when it is cleared. */
  onChange: (change: GroupChange) => void;
}): ReactElement | null {
  const groupings = useGroupingsInUse(value);
  return groupings.length === 0 ? null : (
    <Row align="flex-start" gap="md">
      {groupings.map(grouping => (
        <GroupField
          key={grouping}
          grow
          grouping={grouping}
          value={value[grouping]}
          onChange={name => onChange({[grouping]: name ?? undefined})}
        />
      ))}
    </Row>
  );
}

/** The same for a list's panel: a button beside its search field, and a chip for each filter that is on. */
export function useGroupFilters(
  value: GroupFilter,
  onChange: (change: GroupChange) => void,
): {isNarrowed: boolean; button: ReactElement | false; chips: ReactElement} {
  const t = useT('lists');
  const [open, setOpen] = useState(false);
  const narrowing = GROUPINGS.filter(each => value[each]);
  const isNarrowed = narrowing.length > 0;
  return {
    isNarrowed,
    chips: (
      <Row wrap gap="xs">
        {narrowing.map(each => (
          <ActiveFilter
            key={each}
            label={value[each] ?? ''}
            onRemove={() => onChange({[each]: undefined})}
          />
        ))}
      </Row>
    ),
    button: useGroupingsInUse(value).length > 0 && (
      <>
        <FilterButton isNarrowed={isNarrowed} onPress={() => setOpen(true)} />
        <Sheet
          visible={open}
          title={t('filters.title')}
          onClose={() => setOpen(false)}
        >
          <GroupFilterFields
            value={value}
            onChange={change => {
              setOpen(false);
              onChange(change);
            }}
          />
        </Sheet>
      </>
    ),
  };
}
