import path from 'node:path';
import { testLogins } from '../../server/dev/testLogins.js';
import { fetchBody, GUEST } from '../../server/test/support/fixtures.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const QUIET_PERIOD_MS = 300;
const MAX_SETTLE_MS = 4000;

const VARIANTS = {
  light: { width: 390, height: 844, colorScheme: 'light', insets: { top: 47, bottom: 24 } },
  dark: { width: 390, height: 844, colorScheme: 'dark', insets: { top: 47, bottom: 24 } },
  small: { width: 320, height: 568, colorScheme: 'light', insets: { top: 20, bottom: 0 } },
  'tablet-portrait': {
    width: 820,
    height: 1180,
    colorScheme: 'light',
    insets: { top: 24, bottom: 20 },
  },
  'tablet-landscape': {
    width: 1180,
    height: 820,
    colorScheme: 'light',
    insets: { top: 24, bottom: 20 },
  },
};

const variantNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);
const cdpSessions = new WeakMap();

/** Runs in the page; resolves once the document has stopped changing. */
function waitForStableDocument({ quietPeriodMs, timeoutMs }) {
  return new Promise((resolve) => {
    let quietTimeout = setTimeout(resolve, quietPeriodMs);
    setTimeout(resolve, timeoutMs);
    new MutationObserver(() => {
      clearTimeout(quietTimeout);
      quietTimeout = setTimeout(resolve, quietPeriodMs);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  });
}

async function applyVariant(page, { width, height, colorScheme, insets }) {
  if (!cdpSessions.has(page)) cdpSessions.set(page, await page.context().newCDPSession(page));
  await cdpSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.evaluate(waitForStableDocument, {
    quietPeriodMs: QUIET_PERIOD_MS,
    timeoutMs: MAX_SETTLE_MS,
  });
}

/** Writes the current screen to screenshots/<variant>/<name>.png for each variant. */
export async function captureScreen({ page }, name) {
  for (const variantName of variantNames) {
    await applyVariant(page, VARIANTS[variantName]);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
  }
  if (variantNames.at(-1) !== 'light') await applyVariant(page, VARIANTS.light);
}

/** Signs in with a test login; returns its profile with `token`. */
export async function signInDemoUser(server, login) {
  const { token, user } = await fetchBody(
    server,
    GUEST,
    'POST',
    '/v1/auth/password',
    testLogins[login],
  );
  return { ...user, token };
}
