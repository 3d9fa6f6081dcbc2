// The development build has its own id, so that it installs beside the store build.
const VARIANTS = {
  development: { name: 'Trestle Dev', applicationId: 'org.trestle.app.dev', isRelease: false },
  production: { name: 'Trestle', applicationId: 'org.trestle.app', isRelease: true },
};

function getVariant({ APP_VARIANT }) {
  const variant = VARIANTS[APP_VARIANT || 'development'];
  if (!variant) {
    const names = Object.keys(VARIANTS).join(', ');
    throw new Error(`APP_VARIANT is "${APP_VARIANT}"; expected one of ${names}`);
  }
  return variant;
}

/** Returns the URL of a release build's API. The address is compiled into the bundle. */
function requireApiUrl({ EXPO_PUBLIC_API_URL: apiUrl = '' }) {
  const url = URL.parse(apiUrl);
  if (url?.protocol !== 'https:' || url.pathname !== '/') {
    throw new Error(
      `EXPO_PUBLIC_API_URL is "${apiUrl}"; a release build expects an https origin, such as https://trestle.example.org`,
    );
  }
  return url;
}

module.exports = { getVariant, requireApiUrl };
