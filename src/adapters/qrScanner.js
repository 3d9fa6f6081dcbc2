import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import { parsePermissionResponse } from './permissionStatus';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Fills its parent, and calls `onScan(text)` repeatedly while a QR code is in view. */
function ScannerView({ onScan }) {
  return (
    <CameraView
      facing="back"
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const qrScanner = {
  getPermissionStatus: () => Camera.getCameraPermissionsAsync().then(parsePermissionResponse),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(parsePermissionResponse),
  ScannerView,
};
