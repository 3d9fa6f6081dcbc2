import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import { parsePermissionResponse } from './permissionStatus';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/**
 * Fills its parent, and calls `onScan(text)` repeatedly while a QR code is in view. Calls `onError`
 * if the device has no back camera or cannot start it.
 */
function ScannerView({ onScan, onError }) {
  return (
    <CameraView
      facing="back"
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const qrScanner = {
  getPermissionStatus: () => Camera.getCameraPermissionsAsync().then(parsePermissionResponse),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(parsePermissionResponse),
  ScannerView,
};
