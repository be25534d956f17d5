import {formatDate, isCalendarDate, type CalendarDate} from '@erp/domain';
import {
  FieldFrame,
  Icon,
  showToast,
  Text,
  useInputStyles,
  type FieldProps,
} from '@erp/ui';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {DatePicker} from '../../device';
import {useLanguage, useT} from '../i18n/language';

export interface DateFieldProps extends FieldProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  min?: CalendarDate;
  max?: CalendarDate;
  /** Hears why what is typed cannot be taken, in order to refuse saving. Without it, a toast names the date that stayed. */
  onFault?: (message: string | undefined) => void;
}

export function DateField({
  value,
  onChange,
  min,
  max,
  onFault,
  ...frame
}: DateFieldProps): ReactElement {
  const styles = useInputStyles();
  const t = useT();
  const language = useLanguage();
  const [entry, setEntry] = useState<{typed: string; over: CalendarDate}>();
  // A date that is set from elsewhere replaces what was typed.
  const unusable = entry?.over === value ? entry.typed : undefined;
  const shown = formatDate(value, language);

  function faultOf(typed: string): string {
    if (max && typed > max)
      return t('date.tooLate', {date: formatDate(max, language)});
    if (min && isCalendarDate(typed))
      return t('date.tooEarly', {date: formatDate(min, language)});
    return t('date.unfinished');
  }
  const fault = unusable === undefined ? undefined : faultOf(unusable);
  const error = fault ?? frame.error;

  const parting = useRef<string>(undefined);
  useEffect(() => {
    if (onFault) onFault(fault);
    else parting.current = fault && t('date.notTaken', {date: shown});
  });
  useEffect(
    () => () => {
      if (parting.current) showToast({tone: 'error', message: parting.current});
    },
    [],
  );

  return (
    <FieldFrame {...frame} error={error}>
      <DatePicker
        {...{value, unusable, min, max}}
        onChange={date => {
          setEntry(undefined);
          onFault?.(undefined);
          onChange(date);
        }}
        onUnusable={(typed, before) => {
          setEntry({typed, over: before});
          if (before !== value) onChange(before);
        }}
        label={frame.label}
        locale={language}
        confirmLabel={t('done')}
        cancelLabel={t('cancel')}
      >
        <View
          style={[styles.box, styles.picked, Boolean(error) && styles.invalid]}
        >
          <Text numberOfLines={1} style={styles.pickedText}>
            {shown}
          </Text>
          <Icon name="calendar-outline" />
        </View>
      </DatePicker>
    </FieldFrame>
  );
}
