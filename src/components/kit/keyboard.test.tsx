import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { DeviceEventEmitter, Keyboard, Platform, ScrollView, View } from 'react-native';
import { i18n } from '@/locales/i18n';
import { FormScrollView } from './FormScrollView';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { ToastProvider } from './Toast';

jest.useFakeTimers();

const KEYBOARD_HEIGHT = 300;

const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
const emitKeyboardEvent = (name) =>
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 340, height: KEYBOARD_HEIGHT } }));

afterEach(() => {
  emitKeyboardEvent('keyboardDidHide');
  jest.clearAllMocks();
});

test.each([
  { fieldTop: 500, expectedOffsets: [390] },
  { fieldTop: 20, expectedOffsets: [] },
])('iOS scrolls the nearest view to a field at $fieldTop if the keyboard hides it', ({ fieldTop, expectedOffsets }) => {
  View.prototype.measureLayout.mockImplementation((_content, onMeasure) => onMeasure(0, fieldTop, 320, 50));
  render(
    <FormScrollView>
      <FormScrollView>
        <TextField label="Note" />
      </FormScrollView>
    </FormScrollView>,
  );
  fireEvent(screen.getByLabelText('Note'), 'focus');
  fireEvent(screen.getByLabelText('Note'), 'layout', { nativeEvent: { layout: { height: 200 } } });
  emitKeyboardEvent('keyboardDidShow');
  const offsets = ScrollView.prototype.scrollTo.mock.calls.map(([{ y }]) => y);
  expect(offsets).toEqual(Platform.OS === 'ios' ? expectedOffsets : []);
});

test('a sheet closes a keyboard that was open before it', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  emitKeyboardEvent('keyboardDidShow');
  render(<Sheet title="Grams" onClose={jest.fn()} />, { wrapper });
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a tap outside a sheet closes the keyboard first, then the sheet', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const onClose = jest.fn();
  render(<Sheet title="Grams" onClose={onClose} />, { wrapper });
  await act(async () => void emitKeyboardEvent('keyboardDidShow'));
  fireEvent(screen.getByTestId('sheet-scrim'), 'responderRelease');
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
  emitKeyboardEvent('keyboardDidHide');
  fireEvent(screen.getByTestId('sheet-scrim'), 'responderRelease');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('toasts appear above the keyboard', () => {
  render(<ToastProvider />);
  emitKeyboardEvent('keyboardDidShow');
  expect(screen.root).toHaveStyle({ bottom: KEYBOARD_HEIGHT + 96 });
});
