import { createVariantSwitch } from './variants.js';

/** Runs in the page. Playwright's own clock also replaces the timers that animations depend on. */
function preparePage({ apiUrl, offsetMs }) {
  const SystemDate = Date;
  const getTime = () => SystemDate.now() + offsetMs;
  window.TRESTLE_API_URL = apiUrl;
  window.Date = new Proxy(SystemDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [getTime()], newTarget),
    get: (target, name) => (name === 'now' ? getTime : target[name]),
  });
}

/** Runs in the page, once per device, so that a sign-out survives a reload. */
function storeEntry(credentials) {
  if (localStorage.getItem('e2e/isInstalled')) return;
  localStorage.setItem('e2e/isInstalled', 'true');
  localStorage.setItem('trestle/hasEntered', 'true');
  if (credentials) localStorage.setItem('trestle.credentials', JSON.stringify(credentials));
}

export async function createDevice(context, server) {
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack));
  // A development server would reload the page whenever a file is saved.
  await page.routeWebSocket(/\/(hot|message)/, () => {});

  const getControl = (role, name) => page.getByRole(role, { name, exact: true });

  async function launchApp(path = '/') {
    const offsetMs = server.adapters.clock.getTime() - Date.now();
    const script = await page.addInitScript(preparePage, { apiUrl: server.url, offsetMs });
    await page.goto(process.env.PREVIEW_URL + path);
    await script.dispose();
  }

  return {
    page,
    pageErrors,
    accessibilityViolations: [],
    applyVariant: await createVariantSwitch(page),

    /** Starts the app at `path` with what the device has stored; a second call is a relaunch. */
    launchApp,

    /** Starts the app signed in as `user` (`{ id, token }`), or with null as a guest. */
    async launchAppAs(user, path) {
      await page.addInitScript(storeEntry, user && { userId: user.id, token: user.token });
      await launchApp(path);
    },

    /** A string must equal the accessible name; a RegExp may match part of it. */
    getControl,
    // Screens beneath the current one stay in the document.
    getText: (text) =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(':visible:not([aria-hidden="true"] *)')),
    pressButton: (name) => getControl('button', name).click(),
    selectTab: (name) => getControl('tab', name).click(),
    fillField: (name, text) => getControl('textbox', name).fill(text),

    disconnectApi: () => page.route(`${server.url}/**`, (route) => route.abort()),
    reconnectApi: () => page.unroute(`${server.url}/**`),
  };
}
