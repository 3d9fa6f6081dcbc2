import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { qrScanner } from './qrScanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

test('a camera permission that cannot be asked again is "blocked"', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await qrScanner.requestPermission()).toBe('blocked');
});

test('ScannerView reports the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<qrScanner.ScannerView onScan={onScan} />);

  CameraView.mock.lastCall[0].onBarcodeScanned({ type: 'qr', data: 'K7M4QX9D' });

  expect(onScan).toHaveBeenCalledWith('K7M4QX9D');
});
