/** End-to-end tests set TRESTLE_BLOCKED_PERMISSIONS to the names of the adapters to deny. */
export function getPreviewPermissionStatus(adapterName) {
  return window.TRESTLE_BLOCKED_PERMISSIONS?.includes(adapterName) ? 'blocked' : 'granted';
}
