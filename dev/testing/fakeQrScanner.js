import { View } from 'react-native';

/** A test scans with `fireEvent(screen.getByTestId('scanner'), 'scan', text)`. */
function ScannerView({ onScan, onError }) {
  return <View testID="scanner" onScan={onScan} onError={onError} />;
}

export function createFakeQrScanner() {
  return {
    getPermissionStatus: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    ScannerView,
  };
}
