import {Chip, IconButton} from '@erp/ui';
import type {ReactElement} from 'react';
import {useT} from '../../../shared';

/** Opens a list's filters, and stands out while any is set. */
export function FilterButton({
  isNarrowed,
  onPress,
}: {
  isNarrowed: boolean;
  onPress: () => void;
}): ReactElement {
  const t = useT('lists');
  return (
    <IconButton
      icon="filter-variant"
      variant={isNarrowed ? 'filled' : 'outlined'}
      tone={isNarrowed ? 'primary' : 'neutral'}
      label={t('filters.title')}
      onPress={onPress}
    />
  );
}

export function ActiveFilter({
  label,
  onRemove,
}: {
  label: string;
  onRemove: () => void;
}): ReactElement {
  const t = useT('lists');
  return (
    <Chip
      selected
      role="button"
      trailingIcon="close"
      label={label}
      aria-label={t('filters.remove', {filter: label})}
      onPress={onRemove}
    />
  );
}
