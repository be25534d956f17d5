import {formatDate, type CalendarDate} from '@erp/domain';
import {FieldFrame, Icon, Text, useInputStyles, type FieldProps} from '@erp/ui';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {DatePicker} from '../../device';
import {useLanguage, useT} from '../i18n/language';

export interface DateFieldProps extends FieldProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  min?: CalendarDate;
  max?: CalendarDate;
}

export function DateField({
  value,
  onChange,
  min,
  max,
  ...frame
}: DateFieldProps): ReactElement {
  const styles = useInputStyles();
  const t = useT();
  const language = useLanguage();
  return (
    <FieldFrame {...frame}>
      <DatePicker
        {...{value, onChange, min, max}}
        label={frame.label}
        locale={language}
        confirmLabel={t('done')}
        cancelLabel={t('cancel')}
      >
        <View
          style={[
            styles.box,
            styles.picked,
            Boolean(frame.error) && styles.invalid,
          ]}
        >
          <Text numberOfLines={1} style={styles.pickedText}>
            {formatDate(value, language)}
          </Text>
          <Icon name="calendar-outline" />
        </View>
      </DatePicker>
    </FieldFrame>
  );
}
