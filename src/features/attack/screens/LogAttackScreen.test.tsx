import { configure, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Linking } from 'react-native';
import { renderApp, TEST_PROFILE } from '@/testing/renderApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: () => [{ regionCode: 'NZ' }],
}));
jest.mock('expo-haptics', () => {
  const rejectFeedback = () => Promise.reject(new Error('The device has no haptic engine.'));
  return {
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(rejectFeedback),
    selectionAsync: rejectFeedback,
  };
});
configure({ asyncUtilTimeout: 30_000 });

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

beforeEach(async () => {
  await renderApp({ profile: [TEST_PROFILE] });
  await screen.findByTestId('home-screen');
  await pressControl('button', "I'm having an attack");
});

test('an attack is saved and listed in History, also if haptics fail', async () => {
  expect(impactAsync).toHaveBeenCalled();
  await pressControl('radio', '6 out of 10');
  await pressControl('radio', 'Back');
  await pressControl('button', 'Save attack');
  expect(await screen.findByText('Attack, pain 6/10')).toBeOnTheScreen();
});

test("the call button dials the region's number, and shows it on a device that cannot call", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No app handles tel: URLs.'));
  await pressControl('checkbox', 'Fever');
  await pressControl('button', 'Call 111, emergency services');
  expect(openUrl).toHaveBeenCalledWith('tel:111');
  expect(await screen.findByText("This device can't make calls. Dial 111 on a phone.")).toBeOnTheScreen();
});
