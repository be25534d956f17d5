import {
  isSeries,
  lastNumberSchema,
  numberIn,
  type SeriesState,
} from '@erp/domain';
import {Column, KeyValue, ListRow, showToast} from '@erp/ui';
import {compact} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {
  Form,
  FormError,
  FormSheet,
  FormTextField,
  SubmitButton,
  useForm,
  useT,
} from '../../../shared';
import {useSeries, useServerWrite} from '../data/server';
import {en} from '../translations';
import {Answered} from './Answered';

function LastNumberSheet({
  state,
  onSaved,
  onClose,
}: {
  /** Null for a series that is not listed yet. */
  state: SeriesState | null;
  onSaved: () => unknown;
  onClose: () => void;
}): ReactElement {
  const t = useT('restores');
  const write = useServerWrite();
  const form = useForm({
    schema: lastNumberSchema,
    initialValues: {
      series: state?.series ?? '',
      last: state ? String(state.last) : '',
    },
    async onSubmit(input) {
      await write('PUT', '/number-series', input);
      await onSaved();
      onClose();
      showToast({
        message: t('series.next', {
          number: numberIn(input.series, input.last + 1),
        }),
      });
    },
  });
  const series = form.values.series.toUpperCase();
  const {last} = form.values;
  return (
    <Form form={form}>
      <FormSheet
        title={state?.series ?? t('series.another')}
        onClose={onClose}
        footer={<SubmitButton grow label={t('common:save')} />}
      >
        {!state && (
          <FormTextField
            name="series"
            label={t('series.name')}
            autoCapitalize="characters"
          />
        )}
        <FormTextField
          name="last"
          label={t('series.last')}
          hint={t('series.lastHint')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <KeyValue
          strong
          label={t('series.nextLabel')}
          value={
            isSeries(series) && /^\d{1,9}$/.test(last)
              ? numberIn(series, Number(last) + 1)
              : '–'
          }
        />
        <FormError />
      </FormSheet>
    </Form>
  );
}

const isNamed = (prefix: string): prefix is keyof typeof en.prefixes =>
  prefix in en.prefixes;

/** Every series with its last number, which a tap changes. */
export function SeriesRows(): ReactElement {
  const t = useT('restores');
  const answer = useSeries();
  const [editing, setEditing] = useState<SeriesState | null>();

  function describe({series, last, witness, gaps}: SeriesState): string {
    const [prefix = '', year] = series.split('-');
    const wasRaised = witness?.count === last && gaps.at(-1)?.to === last;
    return compact([
      isNamed(prefix) ? t(`prefixes.${prefix}`) : !year && t('series.legal'),
      wasRaised &&
        (witness.userId
          ? t('series.fromDevice', {name: witness.name})
          : t('series.fromGateway')),
    ]).join(' · ');
  }

  return (
    <Answered answer={answer}>
      {({items}) => (
        <Column gap="xs">
          {items.map(state => (
            <ListRow
              key={state.series}
              title={state.series}
              subtitle={describe(state) || undefined}
              value={state.last > 0 ? String(state.last) : t('series.unused')}
              onPress={() => setEditing(state)}
            />
          ))}
          <ListRow
            icon="plus"
            title={t('series.another')}
            trailing={null}
            onPress={() => setEditing(null)}
          />
          {editing !== undefined && (
            <LastNumberSheet
              state={editing}
              onSaved={answer.retry}
              onClose={() => setEditing(undefined)}
            />
          )}
        </Column>
      )}
    </Answered>
  );
}
