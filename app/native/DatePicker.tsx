import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { toUtcDate, type CalendarDate } from '../../domain/time';
import type { DatePickerProps } from '../ports/views';

/** Without a minimumDate, the picker's earliest date differs by platform. */
const MINIMUM_DATE = '1900-01-01';

function toUtcNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00Z`);
}

/** The picker runs in UTC, so neither the device's time zone nor its history can shift the date. */
export function DatePicker({
  isVisible,
  title,
  confirmLabel,
  cancelLabel,
  initialDate,
  maximumDate,
  locale,
  isDark,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode="date"
      timeZoneName="UTC"
      date={toUtcNoon(initialDate)}
      minimumDate={toUtcNoon(MINIMUM_DATE)}
      maximumDate={toUtcNoon(maximumDate)}
      accessibilityLabel={title}
      locale={locale}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
      startOnYearSelection
      onConfirm={date => onConfirm(toUtcDate(date.getTime()))}
      onCancel={onCancel}
    />
  );
}
