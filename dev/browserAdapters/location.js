const PERMISSION_STATUSES = { granted: 'granted', prompt: 'undetermined', denied: 'blocked' };

function getPosition() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
    );
  });
}

export const location = {
  async getPermissionStatus() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return PERMISSION_STATUSES[state];
  },
  requestPermission: () =>
    getPosition().then(
      () => 'granted',
      () => 'blocked',
    ),
  getPosition,
};
