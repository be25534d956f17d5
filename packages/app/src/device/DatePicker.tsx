import {type ReactElement, type ReactNode, useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import NativeDatePicker from 'react-native-date-picker';

/** Dates are calendar dates, `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  onChange(date: string): void;
  /** On the web: what is typed, while that is unfinished or out of bounds. */
  unusable?: string;
  /** Typing passes through dates that nobody meant, so `before` is the one that it started from. */
  onUnusable?(typed: string, before: string): void;
  min?: string;
  max?: string;
  /** Names the field for screen readers, and titles the picker. */
  label: string;
  confirmLabel: string;
  cancelLabel: string;
  locale: string;
  /** How the field looks. Pressing it opens the platform's picker. */
  children: ReactNode;
}

// The picker runs in UTC, so the device's time zone cannot shift the day.
const atNoon = (date: string): Date => new Date(`${date}T12:00:00Z`);

export function DatePicker({
  value,
  onChange,
  min,
  max,
  label,
  confirmLabel,
  cancelLabel,
  locale,
  children,
}: DatePickerProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value}
        onPress={() => setOpen(true)}
        style={({pressed}) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      <NativeDatePicker
        modal
        mode="date"
        timeZoneOffsetInMinutes={0}
        open={isOpen}
        date={atNoon(value)}
        minimumDate={min ? atNoon(min) : undefined}
        maximumDate={max ? atNoon(max) : undefined}
        locale={locale}
        title={label}
        confirmText={confirmLabel}
        cancelText={cancelLabel}
        onCancel={() => setOpen(false)}
        onConfirm={date => {
          setOpen(false);
          onChange(date.toISOString().slice(0, 10));
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.6}});
