import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { useMediaLibraryPermissions } from 'expo-image-picker';
import { Linking } from 'react-native';
import { navigateTo, renderApp, TEST_PROFILE } from '@/testing/renderApp';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  useMediaLibraryPermissions: jest.fn(),
}));

async function openScanner(routeName, { isCameraGranted = true, libraryStatus = 'undetermined' } = {}) {
  useCameraPermissions.mockReturnValue([{ granted: isCameraGranted }, jest.fn(), jest.fn()]);
  useMediaLibraryPermissions.mockReturnValue([{ status: libraryStatus }]);
  await renderApp({ profile: [TEST_PROFILE] });
  await screen.findByTestId('home-screen', undefined, { timeout: 30_000 });
  await navigateTo(routeName);
  jest.spyOn(globalThis, 'fetch');
}

const getCameraProps = () => screen.UNSAFE_getByType('CameraView').props;
const listLookupCodes = () =>
  fetch.mock.calls.filter(([url]) => url.endsWith('/lookupBarcode')).map(([, { body }]) => JSON.parse(body).code);

test('30 scanner callbacks for one code send one lookup', async () => {
  await openScanner('BarcodeScan');
  const { onBarcodeScanned } = getCameraProps();
  await act(async () => {
    for (let index = 0; index < 30; index += 1) onBarcodeScanned({ type: 'ean13', data: '042563008123' });
  });
  await screen.findByText('Scan needs internet');
  expect(listLookupCodes()).toEqual(['0042563008123']);
  await act(async () => getCameraProps().onBarcodeScanned({ type: 'ean13', data: '042563008123' }));
  expect(listLookupCodes()).toHaveLength(1);
});

test('a wrong check digit asks for another scan and sends nothing', async () => {
  await openScanner('BarcodeScan');
  await act(async () => getCameraProps().onBarcodeScanned({ type: 'ean13', data: '4311501062448' }));
  expect(screen.getByText(/scan again/)).toBeOnTheScreen();
  expect(listLookupCodes()).toEqual([]);
  fireEvent.press(screen.getByLabelText('Turn the light on'));
  expect(getCameraProps()).toMatchObject({ enableTorch: true, onBarcodeScanned: expect.any(Function) });
});

test('a denied photo library leaves the camera only', async () => {
  await openScanner('PhotoScan', { libraryStatus: 'denied' });
  expect(screen.getByTestId('shutter')).toBeOnTheScreen();
  expect(screen.queryByTestId('pick-photo')).toBeNull();
});

test('a denied camera leaves the library and a link to Settings', async () => {
  await openScanner('PhotoScan', { isCameraGranted: false });
  expect(screen.queryByTestId('shutter')).toBeNull();
  expect(screen.getByTestId('pick-photo')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByText('Open Settings')));
  expect(Linking.openSettings).toHaveBeenCalled();
});
