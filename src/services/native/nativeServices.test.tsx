import DateTimePicker from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Share } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SheetHost } from '../../components/sheets/SheetHost';
import { DARK_THEME } from '../../theme/theme';
import { nativeServices } from '.';

jest.mock('expo-secure-store');
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function renderDatePicker(range: { minimumDate?: string; maximumDate?: string } = {}) {
  const onSelect = jest.fn();
  render(
    <ThemeProvider theme={DARK_THEME}>
      <NavigationContainer>
        <SheetHost>
          <nativeServices.DatePicker
            value="2026-03-01"
            {...range}
            onSelect={onSelect}
            onDismiss={jest.fn()}
          />
        </SheetHost>
      </NavigationContainer>
    </ThemeProvider>,
  );
  return { onSelect, pickerProps: screen.UNSAFE_getByType(DateTimePicker).props };
}

it('keeps the access token in the keychain of this device only', async () => {
  await nativeServices.tokenStore.writeToken('token-1');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('consorta_access_token_v1', 'token-1', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('shares text through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await nativeServices.shareText('ABCD 2345');
  expect(share).toHaveBeenCalledWith({ message: 'ABCD 2345' });
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%p as %p', (isConnected, expected) => {
  const listener = jest.fn();
  nativeServices.subscribeToConnection(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(expected);
});

it('opens the date picker at local midnight of the date', () => {
  expect(renderDatePicker().pickerProps.value).toEqual(new Date(2026, 2, 1));
});

it('passes no range to the date picker when minimumDate is after maximumDate', () => {
  const { pickerProps } = renderDatePicker({
    minimumDate: '2026-03-02',
    maximumDate: '2026-03-01',
  });
  expect([pickerProps.minimumDate, pickerProps.maximumDate]).toEqual([undefined, undefined]);
});

it('returns the local calendar date that was picked', () => {
  const { onSelect, pickerProps } = renderDatePicker();
  act(() => pickerProps.onValueChange({}, new Date(2026, 2, 5, 23, 30)));
  // Only iOS has a Done button.
  screen.queryAllByRole('button', { name: 'Done' }).forEach((button) => fireEvent.press(button));
  expect(onSelect).toHaveBeenCalledWith('2026-03-05');
});
