import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import PaletteProvider from '../../src/context/PaletteProvider';
import { RuntimeContext } from '../../src/context/RuntimeContext';
import { createRuntime } from '../../src/createRuntime';
import TimePicker from '../../src/services/TimePicker';
import { createFakeServices } from '../fakes/createFakeServices';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2020-01-01T21:05:00Z');

/** Renders the picker at 08:30. `callLog` lists its callback calls in order. */
function renderTimePicker() {
  const runtime = createRuntime(createFakeServices());
  const callLog = [];
  const createTree = () => (
    <RuntimeContext.Provider value={runtime}>
      <PaletteProvider>
        <TimePicker
          title="Reminder time"
          value="08:30"
          onChange={time => callLog.push(`onChange(${time})`)}
          onClose={() => callLog.push('onClose()')}
        />
      </PaletteProvider>
    </RuntimeContext.Provider>
  );
  render(createTree());
  return {
    runtime,
    callLog,
    rerenderPicker: () => screen.rerender(createTree()),
  };
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('dismisses the dialog when the app locks', () => {
    const { runtime } = renderTimePicker();

    act(() => runtime.stores.lock.setState({ isLocked: true }));

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });

  test("opens the dialog at value, in the device's clock format", () => {
    renderTimePicker();

    expect(getDialogOptions()).toMatchObject({
      mode: 'time',
      value: new Date('2020-01-01T08:30:00Z'),
      timeZoneName: 'UTC',
      is24Hour: false,
    });
  });

  test('does not reopen the dialog when its callbacks change', () => {
    const { rerenderPicker } = renderTimePicker();

    rerenderPicker();

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('confirming calls onClose, then onChange', () => {
    const { callLog } = renderTimePicker();

    getDialogOptions().onValueChange({}, SELECTED_DATE);

    expect(callLog).toEqual(['onClose()', 'onChange(21:05)']);
  });

  test.each(['onDismiss', 'onError'])('%s calls only onClose', callbackName => {
    const { callLog } = renderTimePicker();

    getDialogOptions()[callbackName]();

    expect(callLog).toEqual(['onClose()']);
  });

  test('unmounting dismisses the dialog', () => {
    renderTimePicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  const getSpinnerProps = () => DateTimePicker.mock.lastCall[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test("shows the spinner at value, in the app's colour scheme", () => {
    renderTimePicker();

    expect(getSpinnerProps()).toMatchObject({
      mode: 'time',
      display: 'spinner',
      value: new Date('2020-01-01T08:30:00Z'),
      timeZoneName: 'UTC',
      themeVariant: 'light',
    });
  });

  test('Done calls onClose, then onChange', () => {
    const { callLog } = renderTimePicker();
    act(() => getSpinnerProps().onValueChange({}, SELECTED_DATE));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(callLog).toEqual(['onClose()', 'onChange(21:05)']);
  });

  test('Done confirms the initial value when the spinner has not moved', () => {
    const { callLog } = renderTimePicker();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(callLog).toEqual(['onClose()', 'onChange(08:30)']);
  });

  test('closing the sheet discards the selection', () => {
    const { callLog } = renderTimePicker();
    act(() => getSpinnerProps().onValueChange({}, SELECTED_DATE));

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(callLog).toEqual(['onClose()']);
  });
});
