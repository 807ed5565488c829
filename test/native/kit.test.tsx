import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { Button, DateField, Sheet, TimeField, UiProviders, useToast } from '@/components/shared';
import { UserContext } from '@/context/account';
import { BabyContext } from '@/context/baby';

async function show(element) {
  render(
    <UserContext value={{ units: 'metric' }}>
      <UiProviders>{element}</UiProviders>
    </UserContext>,
  );
  await act(async () => undefined);
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

/** Chooses in the platform's picker, and gives the props that it was opened with. */
async function pick(field, date) {
  await press(field);
  const ios = Platform.OS === 'ios';
  const picker = ios
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
  act(() => picker.onValueChange({}, date));
  if (ios) await press('Done');
  return picker;
}

test('a date field offers whole days between its bounds and gives the local date', async () => {
  const onChange = jest.fn();
  await show(<DateField label="Date" value={null} min="2026-06-05" max="2026-06-15" onChange={onChange} />);
  const picker = await pick('Date', new Date(2026, 5, 10, 0, 5));

  const lastInstant = new Date(2026, 5, 15, 23, 59, 59, 999);
  expect(picker).toMatchObject({
    mode: 'date',
    minimumDate: new Date(2026, 5, 5),
    maximumDate: lastInstant,
    value: lastInstant,
  });
  expect(onChange.mock.calls).toEqual([['2026-06-10']]);
});

test('a date field whose first day is still to come offers that day', async () => {
  await show(<DateField label="Date" value={null} min="2026-06-16" max="2026-06-15" onChange={jest.fn()} />);
  expect(await pick('Date', new Date(2026, 5, 16))).toMatchObject({
    minimumDate: new Date(2026, 5, 16),
    maximumDate: new Date(2026, 5, 16, 23, 59, 59, 999),
  });
});

test('a time field opens on its value and gives a 24-hour time', async () => {
  const onChange = jest.fn();
  await show(<TimeField label="Start" value="02:30" onChange={onChange} />);
  const { value } = await pick('Start', new Date(2026, 5, 10, 21, 5));

  expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
  expect(value.getFullYear()).toBe(new Date().getFullYear());
  expect(onChange.mock.calls).toEqual([['21:05']]);
});

test('a sheet puts away the keyboard of the screen under it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await show(<Sheet open title="Add" onClose={jest.fn()} />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a sheet with something typed asks before it closes, also on the back button', async () => {
  const onClose = jest.fn();
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await show(<Sheet open dirty title="Add" onClose={onClose} />);
  const [, onBack] = listen.mock.lastCall;

  act(() => expect(onBack()).toBe(true));
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();

  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet begun for one baby closes when another is shown', async () => {
  const onClose = jest.fn();
  const app = (baby) => (
    <BabyContext value={baby}>
      <UiProviders>
        <Sheet open dirty title="Add" onClose={onClose} />
      </UiProviders>
    </BabyContext>
  );
  render(app({ id: 'mira' }));
  await screen.findByText('Add');
  screen.rerender(app({ id: 'mira', name: 'Renamed' }));
  expect(onClose).not.toHaveBeenCalled();
  screen.rerender(app({ id: 'twin' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a tap is felt, and a toast offers Undo once', async () => {
  const onUndo = jest.fn();
  function Deleter() {
    const toast = useToast();
    return <Button label="Delete" onPress={() => toast('Deleted', { onUndo })} />;
  }
  const [haptic, kind] =
    Platform.OS === 'ios' ? [impactAsync, 'light'] : [performAndroidHapticsAsync, 'context-click'];
  haptic.mockClear();
  await show(<Deleter />);
  await press('Delete');
  expect(haptic.mock.calls).toEqual([[kind]]);

  await press('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});
