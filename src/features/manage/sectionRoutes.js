/** Splits a route name of the Manage stack: "roles/index" is ["roles"], and "index" is []. */
export function getRouteSegments(routeName) {
  return routeName.split('/').filter((segment) => segment !== 'index');
}

/** False for a screen below a section's first one, such as "roles/new". */
export function isSectionRoot(route) {
  return getRouteSegments(route.name).length < 2;
}

/**
 * Returns the stack state that holds only the hub and the screens on the way to `path`. A screen
 * that is already in `state` keeps its key, and so what was typed in it.
 */
export function createSectionState(state, { calendarId, path }) {
  const segments = path.split('/');
  const routePaths = ['', ...segments.map((_, index) => segments.slice(0, index + 1).join('/'))];
  const routes = routePaths.map((routePath) => {
    const name = state.routeNames.find((other) => getRouteSegments(other).join('/') === routePath);
    return state.routes.find((route) => route.name === name) ?? { name, params: { calendarId } };
  });
  return { ...state, routes, index: routes.length - 1 };
}
