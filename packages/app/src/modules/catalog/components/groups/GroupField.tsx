import {productGroups} from '@erp/client';
import {field, groupKey, searchKey, type Grouping} from '@erp/domain';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  Icon,
  ListRow,
  LoadingState,
  PickerField,
  SearchField,
  Sheet,
  Text,
  useIsWide,
  type FieldProps,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLocalQuery} from '../../../../data';
import {useFormat, useT} from '../../../../shared';

interface ChoiceProps {
  grouping: Grouping;
  value: string | null | undefined;
  onChange: (name: string | null) => void;
  /** For a product's form: a new name can be typed, and no name means "None" rather than "All". */
  canAdd?: boolean;
}

/** The product form is a virtual list, inside which another would not scroll. */
const MOST_SHOWN = 50;

function GroupSheet({
  grouping,
  value,
  onChange,
  canAdd,
  onClose,
}: ChoiceProps & {onClose: () => void}): ReactElement {
  const t = useT('catalog');
  const word = useT('lists');
  const format = useFormat();
  const wide = useIsWide();
  const [search, setSearch] = useState('');
  const {data: groups, error, retry} = useLocalQuery(productGroups, grouping);
  const typed = search.trim();
  const shown = groups?.filter(({name}) =>
    searchKey(name).includes(searchKey(typed)),
  );
  const same = groups?.find(({name}) => groupKey(name) === groupKey(typed));
  const isNew = canAdd && typed !== '' && !same;
  const entered = isNew ? typed : (same ?? shown?.[0])?.name;

  return (
    <Sheet
      title={t(`groups.${grouping}.name`)}
      onClose={onClose}
      header={
        <>
          <SearchField
            autoFocus={wide || canAdd}
            label={t(canAdd ? 'groups.searchOrAdd' : 'groups.search')}
            maxLength={field.NAME_LENGTH}
            autoCapitalize="sentences"
            value={search}
            onChangeText={setSearch}
            onSubmit={() => typed && entered && onChange(entered)}
          />
          {isNew && (
            <Button
              icon="plus"
              label={t('groups.add', {name: typed})}
              onPress={() => onChange(typed)}
            />
          )}
          {Boolean(value) && !typed && (
            <Button
              variant="text"
              label={t(`groups.${grouping}.${canAdd ? 'none' : 'all'}`)}
              onPress={() => onChange(null)}
            />
          )}
        </>
      }
    >
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        !shown && <LoadingState />
      )}
      {shown?.length === 0 && !isNew && (
        <EmptyState
          icon="shape-outline"
          message={t(typed ? 'groups.noMatch' : `groups.${grouping}.empty`)}
          detail={
            typed
              ? undefined
              : t(canAdd ? 'groups.typeFirst' : 'groups.giveInForm')
          }
        />
      )}
      <Column gap="none">
        {shown?.slice(0, MOST_SHOWN).map(({name, count}) => (
          <ListRow
            key={name}
            title={name}
            subtitle={word('counts.products', format.plural(count))}
            trailing={
              groupKey(name) === groupKey(value) ? (
                <Icon name="check" tone="primary" />
              ) : null
            }
            onPress={() => onChange(name)}
          />
        ))}
      </Column>
      {shown && shown.length > MOST_SHOWN && (
        <Text variant="caption">{t('groups.more')}</Text>
      )}
    </Sheet>
  );
}

/** Chooses one of the categories or brands that products have. */
export function GroupField({
  error,
  grow,
  ...choice
}: ChoiceProps & Pick<FieldProps, 'error' | 'grow'>): ReactElement {
  const t = useT('catalog');
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <PickerField
        {...{error, grow}}
        label={t(`groups.${choice.grouping}.name`)}
        text={choice.value ?? undefined}
        placeholder={t(choice.canAdd ? 'groups.none' : 'common:all')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <GroupSheet
          {...choice}
          onChange={name => {
            setChoosing(false);
            choice.onChange(name);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
