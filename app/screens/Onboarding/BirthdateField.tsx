import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toUtcDate, type CalendarDate } from '../../../domain/time';
import { SelectField } from '../../components/SelectField';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';

interface BirthdateFieldProps {
  /** Empty until a date is selected. */
  value: CalendarDate;
  error: unknown;
  onChange(date: CalendarDate): void;
}

export function BirthdateField({ value, error, onChange }: BirthdateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { ports, views } = useServices();
  const { locale, isDark, formatters } = useAppearance();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const today = toUtcDate(ports.clock.now());

  return (
    <>
      <SelectField
        icon="calendar-outline"
        label={t('onboarding.birthdate')}
        placeholder={t('onboarding.chooseDate')}
        value={value === '' ? null : formatters.formatCalendarDate(value)}
        error={error}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerVisible(true);
        }}
      />
      {/* The picker opens on today, so that it suggests no age. */}
      <views.DatePicker
        isVisible={isPickerVisible}
        title={t('onboarding.birthdate')}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        initialDate={value === '' ? today : value}
        maximumDate={today}
        locale={locale}
        isDark={isDark}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={date => {
          setIsPickerVisible(false);
          onChange(date);
        }}
      />
    </>
  );
}
