import AxeBuilder from '@axe-core/playwright';
import { waitForStableDocument } from './variants.js';

const MAX_HTML_LENGTH = 160;
// Landmarks and the tab key's order exist in a browser only.
const BROWSER_ONLY_RULES = ['region', 'landmark-one-main', 'scrollable-region-focusable'];

function formatViolation({ id, help, nodes }) {
  const html = nodes[0].html.replaceAll(/ (class|style|dir|tabindex)="[^"]*"/g, '');
  return `${id} (${nodes.length}): ${help}\n    ${html.slice(0, MAX_HTML_LENGTH)}`;
}

async function runAxe(builder) {
  // The default mode opens a second page, which only cross-origin frames need.
  const { violations } = await builder.setLegacyMode().analyze();
  return violations.map(formatViolation);
}

/** A toast that fades during a run has low contrast, so violations are confirmed once it is gone. */
async function runAxeUntilStable(page, builder) {
  if ((await runAxe(builder)).length === 0) return [];
  await waitForStableDocument(page);
  return runAxe(builder);
}

const createBuilder = (page) => new AxeBuilder({ page }).options({ resultTypes: ['violations'] });

export function listViolations(page) {
  return runAxeUntilStable(page, createBuilder(page).disableRules(BROWSER_ONLY_RULES));
}

export function listContrastViolations(page) {
  return runAxeUntilStable(page, createBuilder(page).withRules('color-contrast'));
}
