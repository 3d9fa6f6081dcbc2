import { pushRegistration } from '../src/adapters/pushRegistration';

/**
 * Records tokens and lets a test fire pushes. It registers with the API as well, so that the
 * development server prints the pushes for this device.
 */
export function createFakePushGateway() {
  const deviceToken = { value: `fake-${Math.random().toString(36).slice(2)}`, platform: 'ios' };
  const tokensByValue = new Map();
  const handlers = {};
  let launchData = null;

  function setHandler(name, handler) {
    handlers[name] = handler;
    return () => {
      handlers[name] = null;
    };
  }

  return {
    getToken: async () => deviceToken,
    async register(token, api) {
      await pushRegistration.register(token, api);
      tokensByValue.set(token.value, token);
    },
    async unregister(token, api) {
      await pushRegistration.unregister(token, api);
      tokensByValue.delete(token.value);
    },
    onReceive: (handler) => setHandler('receive', handler),
    onBackgroundReceive: (handler) => setHandler('background', handler),
    onTap(handler) {
      if (launchData) handler(launchData);
      launchData = null;
      return setHandler('tap', handler);
    },

    listTokens: () => [...tokensByValue.values()],
    firePush: () => (handlers.receive ?? handlers.background)(),
    /** While the app is closed, the tap is delivered at the next launch. */
    tapPush(data) {
      if (handlers.tap) handlers.tap(data);
      else launchData = data;
    },
  };
}
