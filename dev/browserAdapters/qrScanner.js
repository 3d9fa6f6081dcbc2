const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  zIndex: 1,
  width: '100%',
  height: '100%',
  opacity: 0,
};

/** Uses no camera: click the viewfinder and paste the text of a QR code. */
function ScannerView({ onScan }) {
  return (
    <input
      aria-hidden
      tabIndex={-1}
      data-testid="scanner"
      style={INPUT_STYLE}
      value=""
      onChange={(event) => onScan(event.target.value)}
    />
  );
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
