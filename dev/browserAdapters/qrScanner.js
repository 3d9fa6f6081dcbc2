import { useEffect } from 'react';

/** Uses no camera. Scan with `dispatchEvent(new CustomEvent('qrscan', { detail: text }))`. */
function ScannerView({ onScan }) {
  useEffect(() => {
    const handleScan = (event) => onScan(event.detail);
    window.addEventListener('qrscan', handleScan);
    return () => window.removeEventListener('qrscan', handleScan);
  }, [onScan]);
  return null;
}

async function getPermissionStatus() {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'denied' ? 'blocked' : 'granted';
}

export const qrScanner = {
  getPermissionStatus,
  requestPermission: getPermissionStatus,
  ScannerView,
};
