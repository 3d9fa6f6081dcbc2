import tokens from '../../src/theme/tokens.js';

const QUIET_PERIOD_MS = 250;
const MAX_SETTLE_MS = 4000;

const PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 24 },
  colorScheme: 'light',
  fontScale: 1,
};
const TABLET = { ...PHONE, insets: { top: 24, bottom: 20 } };

export const VARIANTS = {
  light: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  small: { ...PHONE, viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  // The preview always reports a fontScale of 1. At this width it selects the compact layout, as
  // every phone does with a fontScale of 2.
  'large-text': { ...PHONE, viewport: { width: 349, height: 844 }, fontScale: 2 },
  'tablet-portrait': { ...TABLET, viewport: { width: 820, height: 1180 } },
  'tablet-landscape': { ...TABLET, viewport: { width: 1180, height: 820 } },
};

/** Scales each text style as a phone would, up to its maximum. Icons and boxes keep their size. */
function createFontScaleCss(fontScale) {
  const inputFontSize = tokens.TEXT_STYLES.body.fontSize;
  const inputRule = `[style*="font-size: ${inputFontSize}px"]:is(input, textarea) {
    font-size: ${inputFontSize * fontScale}px !important;
  }`;
  const textRules = Object.entries(tokens.TEXT_STYLES).map(([name, { fontSize, lineHeight }]) => {
    const scale = Math.min(fontScale, tokens.MAX_FONT_SCALES[name] ?? fontScale);
    return `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  return [inputRule, ...textRules].join('\n');
}

/** Runs in the page. */
function adoptStyleSheet(css) {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  document.adoptedStyleSheets = [styleSheet];
}

/** Runs in the page. It counts in frames, because a starved page runs timers before its layout. */
async function waitForQuietPeriod({ quietPeriodMs, timeoutMs, pendingSelector }) {
  const startTime = performance.now();
  let changeTime = startTime;
  let quietFrameCount = 0;
  const observer = new MutationObserver(() => {
    changeTime = performance.now();
    quietFrameCount = 0;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });

  const isStable = () =>
    quietFrameCount > 5 &&
    performance.now() - changeTime > quietPeriodMs &&
    !(pendingSelector && document.querySelector(pendingSelector));
  while (!isStable() && performance.now() - startTime < timeoutMs) {
    await new Promise(requestAnimationFrame);
    quietFrameCount += 1;
  }
  observer.disconnect();
}

/** Resolves once the document has stopped changing and nothing matches `pendingSelector`. */
export function waitForStableDocument(page, pendingSelector) {
  return page.evaluate(waitForQuietPeriod, {
    quietPeriodMs: QUIET_PERIOD_MS,
    timeoutMs: MAX_SETTLE_MS,
    pendingSelector,
  });
}

/** Returns `applyVariant(name)`, which gives `page` the window, theme and text size of a variant. */
export async function createVariantSwitch(page) {
  const cdpSession = await page.context().newCDPSession(page);
  let currentVariant = { colorScheme: 'light' };

  return async function applyVariant(name) {
    const previousVariant = currentVariant;
    currentVariant = VARIANTS[name];
    const { viewport, insets, colorScheme, fontScale } = currentVariant;

    // react-native-web misses a change of colour scheme that coincides with another render.
    if (colorScheme !== previousVariant.colorScheme) {
      await page.emulateMedia({ colorScheme });
      await waitForStableDocument(page);
    }
    if (viewport !== previousVariant.viewport) {
      await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
      await page.evaluate(adoptStyleSheet, fontScale === 1 ? '' : createFontScaleCss(fontScale));
      await waitForStableDocument(page);
    }
  };
}
