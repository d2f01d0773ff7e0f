import { screen } from 'expo-router/testing-library';
import { Keyboard, NativeModules, ScrollView, TextInput } from 'react-native';
import { chooseFromMenu, fire, IS_ANDROID, press, pressBack, see, type } from '../actions';
import { openOfficeAt } from '../office';

async function pick(label, dialog, date) {
  const answer = { timestamp: date.getTime(), utcOffset: 0 };
  if (IS_ANDROID) {
    const action = `${dialog.toLowerCase()}SetAction`;
    NativeModules[`RNC${dialog}Picker`].open.mockResolvedValueOnce({ action, ...answer });
    return press('button', label);
  }
  await press('button', label);
  await fire(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: answer });
  await press('button', 'Done');
}

describe('controls', () => {
  test('the system’s pickers set a day and a time', async () => {
    const { server } = await openOfficeAt('/tasks');
    const due = new Date(2031, 4, 17, 15, 45);
    await press('button', 'New task');
    await type('Title', 'Return the keys');
    await pick(/^Due date/, 'Date', due);
    await press('button', 'Add time');
    await pick(/^Due time/, 'Time', due);
    await press('button', 'Save task');
    expect(server.all('task').at(-1)).toMatchObject({ dueAt: due.toISOString() });
  });

  test('a sheet takes the keyboard and the screen reader from what it covers', async () => {
    await openOfficeAt('/tasks');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await press('button', 'New task');
    expect(dismissKeyboard).toHaveBeenCalled();
    expect(screen.queryByText('Order the survey')).toBeNull();

    await type('Title', 'Half a thought');
    await press('button', 'Close');
    expect(screen.queryByLabelText('Title')).toBeNull();
    await press('button', 'Discard');
    await see('Order the survey');
  });

  test('a field that the keyboard would cover is scrolled above it', async () => {
    await openOfficeAt('/requests/new');
    const field = screen.getByLabelText('Customer name');
    const box = (top, bottom) => ({ getBoundingClientRect: () => ({ top, bottom }) });
    const { getNativeScrollRef, scrollTo } = ScrollView.prototype;
    await fire(field, 'layout', { nativeEvent: { layout: { height: 650 } } });

    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(box(600, 646));
    getNativeScrollRef.mockReturnValueOnce({
      ...box(100, 420),
      scrollTop: 50,
      contains: () => true,
    });
    await fire(field, 'layout', { nativeEvent: { layout: { height: 320 } } });
    const [{ y }] = scrollTo.mock.lastCall;
    expect(646 - (y - 50)).toBeLessThan(420);
    expect(600 - (y - 50)).toBeGreaterThan(100);
  });

  if (!IS_ANDROID) return;

  test('Back closes a sheet, then a selection, then a search, and then the screen', async () => {
    await openOfficeAt('/');
    await press('link', 'Requests');
    await press('button', 'Search requests');
    await type('Search requests', 'Maya');
    await chooseFromMenu('More actions', 'Select');
    await press('button', 'Select all');
    await press('button', 'Assign');

    for (const name of ['End selection', 'End search', 'Search requests']) {
      expect(screen.queryByRole('button', { name })).toBeNull();
      await pressBack();
      await screen.findByRole('button', { name });
    }
    await pressBack();
    expect(screen).toHavePathname('/');
  });

  test('Back asks before it leaves a form with something typed', async () => {
    await openOfficeAt('/requests');
    await press('button', 'New request');
    await type('Customer name', 'Omar');
    await pressBack();
    await see('Discard your changes?');
    await pressBack();
    expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('Omar');
    await pressBack();
    await press('button', 'Discard');
    expect(screen).toHavePathname('/requests');
  });
});
