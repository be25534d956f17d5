import {type OrderEditing} from '@erp/client';
import {dateFault, field} from '@erp/domain';
import {Column, PickerField, Row, steady, TextField} from '@erp/ui';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useRecord} from '../../../../data';
import {DateField, useFormat, useT} from '../../../../shared';
import {BalanceLine} from '../../../balances';
import {useEditing} from './useEditing';

export const PartyAndDate = steady(function SteadyPartyAndDate({
  editing,
  onChooseContact,
}: {
  editing: OrderEditing;
  onChooseContact: () => void;
}): ReactElement {
  const t = useT('orders');
  const contactId = useEditing(editing, state => state.entry.contactId);
  const date = useEditing(editing, state => state.entry.date);
  const contact = useRecord('contacts', contactId).data;
  const format = useFormat();
  const isStored = useEditing(editing, ({order}) => order?.date) === date;
  const fault = isStored
    ? undefined
    : dateFault(date, 'planned', format.today());
  return (
    <Column gap="xs">
      <Row align="flex-start">
        <PickerField
          grow
          label={t(`${editing.state.kind}.contact`)}
          text={contact?.name}
          onPress={onChooseContact}
        />
        <DateField
          label={t('editor.date')}
          value={date}
          error={fault && format.wording(fault)}
          style={styles.date}
          onChange={day => editing.describe({date: day})}
        />
      </Row>
      {contact && !contact.walkIn ? (
        <BalanceLine contactId={contact.id} kind={editing.state.kind} />
      ) : null}
    </Column>
  );
});

export const NoteField = steady(function SteadyNoteField({
  editing,
}: {
  editing: OrderEditing;
}): ReactElement {
  const t = useT('orders');
  return (
    <TextField
      multiline
      label={t('editor.note')}
      placeholder={t('editor.notePlaceholder')}
      maxLength={field.NOTE_LENGTH}
      value={useEditing(editing, state => state.entry.note)}
      onChangeText={note => editing.describe({note})}
    />
  );
});

const styles = StyleSheet.create({date: {minWidth: 146, maxWidth: '55%'}});
