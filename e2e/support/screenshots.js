import path from 'node:path';
import { testLogins } from '../../server/dev/testLogins.js';
import { fetchBody, GUEST } from '../../server/test/support/fixtures.js';
import { listContrastViolations, listViolations } from './accessibility.js';
import { VARIANTS, waitForStableDocument } from './variants.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const LOADING_SELECTOR =
  ':is([aria-label="Loading"], [aria-busy="true"]):not([aria-hidden="true"] *)';
const AUDITS = { light: listViolations, dark: listContrastViolations };

const variantNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

/**
 * Writes the current screen to screenshots/<variant>/<name>.png for each variant. Its axe
 * violations fail the test when it ends. Unless `isLoading`, it waits for skeletons and busy buttons.
 */
export async function captureScreen(device, name, { isLoading = false } = {}) {
  const { page, applyVariant, accessibilityViolations } = device;
  await waitForStableDocument(page, isLoading ? null : LOADING_SELECTOR);
  for (const variantName of variantNames) {
    await applyVariant(variantName);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
    const violations = (await AUDITS[variantName]?.(page)) ?? [];
    accessibilityViolations.push(...violations.map((text) => `${variantName}/${name}: ${text}`));
  }
  await applyVariant('light');
}

export async function captureWhenVisible(device, text, name) {
  await device.getText(text).waitFor();
  await captureScreen(device, name);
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
