import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { ConfirmHost } from '@/components/confirm-host';
import { DateField } from '@/components/date-field';
import { LayerHost } from '@/components/layer';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';

const wrapper = ({ children }) => (
  <LayerHost above={null}>
    {children}
    <ConfirmHost />
  </LayerHost>
);

const backListeners = new Set();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});
const pressBack = () => act(async () => [...backListeners].reverse().some((listener) => listener()));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

function BayForm() {
  const [open, setOpen] = useState(true);
  const [bay, setBay] = useState('');
  return (
    <>
      <Text>The page</Text>
      <Sheet open={open} dirty={bay !== ''} title="Park" onClose={() => setOpen(false)}>
        <TextField label="Bay" value={bay} onChangeText={(text) => setBay(text.toUpperCase())} />
      </Sheet>
    </>
  );
}

test('a sheet hides the page from screen readers until the back button closes it', async () => {
  render(<BayForm />, { wrapper });
  await screen.findByLabelText('Bay');
  expect(screen.queryByText('The page')).toBeNull();

  await pressBack();
  expect(screen.queryByLabelText('Bay')).toBeNull();
  expect(screen.getByText('The page')).toBeOnTheScreen();
  expect(backListeners.size).toBe(0);
});

test('the back button asks before losing typed text, and closes only the top sheet', async () => {
  render(<BayForm />, { wrapper });
  fireEvent.changeText(await screen.findByLabelText('Bay'), 'b14');

  await pressBack();
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByLabelText('Bay')).toHaveDisplayValue('B14');

  await pressBack();
  await press('Discard');
  expect(screen.getByText('The page')).toBeOnTheScreen();
});

test('a date field gives the day picked in the system’s calendar, even late in the evening', async () => {
  const onChange = jest.fn();
  const picked = new Date(2027, 2, 28, 23, 50);
  const openOnAndroid = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, picked));
  render(<DateField label="From" value="2027-03-01" onChange={onChange} />, { wrapper });

  await press(/^From: /);
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, picked);
    await press('Done');
  }
  expect(openOnAndroid).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(onChange.mock.calls).toEqual([['2027-03-28']]);
});
