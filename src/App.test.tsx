import { createTimestamp, getMealFood } from '@gallwise/core';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { screens } from '@/navigation/screens';
import { navigateTo, renderApp, TEST_PROFILE } from '@/testing/renderApp';
import { createSampleDiary } from '../dev/sampleDiary/createSampleDiary';

configure({ asyncUtilTimeout: 30_000 });

const { meals, attacks } = createSampleDiary({ dayCount: 30, endTimeMs: Date.now() });
const [{ id: mealId }] = meals;
const [{ id: attackId }] = attacks;
const draft = { id: mealId, kind: 'typed', food: getMealFood(meals[0]) };
const recipe = {
  id: attackId,
  mealId,
  food: draft.food,
  swaps: [],
  newScore: 80,
  createdAt: createTimestamp(Date.now()),
};
const records = { profile: [TEST_PROFILE], meals, attacks, recipes: [recipe] };

const SIGNED_OUT_ROUTES = ['Welcome', 'ResetPassword', 'GetHelp', 'LegalDocument'];
const ROUTE_PARAMS = {
  attackId,
  mealId,
  draft,
  recipeId: recipe.id,
  barcode: '9520000000011',
  email: '',
  name: 'privacy',
  names: ['shrimp'],
  reason: 'photoScans',
};

const findScreen = (name) => screen.findByTestId(`${name.replace(/\B[A-Z]/g, '-$&').toLowerCase()}-screen`);

let consoleError;
beforeEach(() => void (consoleError = jest.spyOn(console, 'error').mockClear()));
// Stores update the screens from timers, outside `act`.
afterEach(() => expect(consoleError.mock.calls.filter(([message]) => !/not wrapped in act/.test(message))).toEqual([]));

test.each(SIGNED_OUT_ROUTES)('%s renders signed out', async (name) => {
  await renderApp(null);
  await findScreen('Welcome');
  await navigateTo(name, ROUTE_PARAMS);
  expect(await findScreen(name)).toHaveTextContent(/\w/);
});

test('Onboarding renders for an account without a profile', async () => {
  await renderApp({});
  expect(await findScreen('Onboarding')).toHaveTextContent(/Newly diagnosed/);
});

if (Platform.OS === 'android') {
  test('the back button returns from the second step of Onboarding to the first', async () => {
    await renderApp({});
    fireEvent.press(await screen.findByText('Newly diagnosed'));
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    expect(screen.queryByText('Newly diagnosed')).toBeNull();
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.getByText('Newly diagnosed')).toBeOnTheScreen();
  });
}

test.each(['Home', 'History', 'Patterns', 'Settings'])('the %s tab renders', async (name) => {
  await renderApp(records);
  fireEvent.press(await screen.findByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
  expect(await findScreen(name)).toHaveTextContent(/\w/);
});

test.each(Object.keys(screens).filter((name) => name !== 'Main' && !SIGNED_OUT_ROUTES.includes(name)))(
  '%s renders',
  async (name) => {
    await renderApp(records);
    await findScreen('Home');
    await navigateTo(name, ROUTE_PARAMS);
    expect(await findScreen(name)).toHaveTextContent(/\w/);
  },
);

test('a screen that throws is reported and offers the way back to Home', async () => {
  await renderApp(records);
  await findScreen('Home');
  consoleError.mockImplementation(() => undefined);
  await navigateTo('MealResult', {});
  expect(consoleError).toHaveBeenCalledWith(expect.any(TypeError));
  consoleError.mockRestore();
  fireEvent.press(await screen.findByRole('button', { name: 'Back to Home' }));
  expect(await findScreen('Home')).toBeOnTheScreen();
});
