/** End-to-end tests set TRESTLE_PERMISSIONS, which maps an adapter's name to its status. */
export function getPreviewPermissionStatus(adapterName) {
  return window.TRESTLE_PERMISSIONS?.[adapterName] ?? 'granted';
}
