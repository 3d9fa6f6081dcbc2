import { APPLICATION_ID } from '../../lib/application.js';
import { PAGE_ROUTE_OPTIONS } from '../../lib/webPage.js';

// Matches the app's app.config.js.
const APP_PATH_PREFIXES = ['/occurrences/', '/calendars/', '/invite/', '/sign-in/link'];

/** Serves the files with which iOS and Android verify that the app may open this server's links. */
export default async function registerAppLinkRoutes(app) {
  const { APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = app.config;

  if (APPLE_TEAM_ID) {
    app.get('/.well-known/apple-app-site-association', PAGE_ROUTE_OPTIONS, async () => ({
      applinks: {
        details: [
          {
            appIDs: [`${APPLE_TEAM_ID}.${APPLICATION_ID}`],
            components: APP_PATH_PREFIXES.map((prefix) => ({ '/': `${prefix}*` })),
          },
        ],
      },
    }));
  }

  if (ANDROID_CERT_FINGERPRINTS.length > 0) {
    app.get('/.well-known/assetlinks.json', PAGE_ROUTE_OPTIONS, async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
}
