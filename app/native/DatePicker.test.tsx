import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

jest.useFakeTimers();
// react-native-modal-datetime-picker passes the picker's deprecated `onChange`, which warns.
jest.spyOn(console, 'warn').mockImplementation(() => {});

async function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await render(
    <DatePicker
      isVisible
      title="Birthdate"
      confirmLabel="Listo"
      cancelLabel="Cancelar"
      initialDate="2020-01-01"
      maximumDate="2020-06-30"
      locale="es"
      isDark={false}
      {...handlers}
    />,
  );
  return { ...handlers, nativePicker: screen.getByLabelText('Birthdate') };
}

test('configures the native picker in UTC', async () => {
  const { nativePicker } = await renderPicker();
  expect(nativePicker.props).toMatchObject({
    timeZoneName: 'UTC',
    date: Date.parse('2020-01-01T12:00:00Z'),
    maximumDate: Date.parse('2020-06-30T12:00:00Z'),
  });
});

test.each([
  ['2008-02-29T00:00:00Z', '2008-02-29'],
  ['1965-12-31T23:59:59Z', '1965-12-31'],
])('confirms %s as %s', async (instant, expected) => {
  const { nativePicker, onConfirm } = await renderPicker();
  await fireEvent(nativePicker, 'change', { nativeEvent: { timestamp: Date.parse(instant) } });
  await fireEvent.press(screen.getByText('Listo'));
  expect(onConfirm).toHaveBeenCalledWith(expected);
});

test('reports a cancellation', async () => {
  const { onCancel } = await renderPicker();
  await fireEvent.press(screen.getByText('Cancelar'));
  expect(onCancel).toHaveBeenCalledTimes(1);
});
