// Runs in the browser, before the app, on a server that has no page for a route such as /rooms.
// The address stays the page's own file, with the route after a "#", so that a reload finds it.
(() => {
  const page = location.pathname;
  const replaceState = history.replaceState.bind(history);
  const pushState = history.pushState.bind(history);

  // The router copies the current hash onto the route that it writes.
  const toAddress = (route) => `${page}#${route.split('#')[0]}`;
  history.replaceState = (state, title, route) => replaceState(state, title, toAddress(route));
  history.pushState = (state, title, route) => pushState(state, title, toAddress(route));

  /** The router reads the address's path, and then writes the route back through the above. */
  function showRouteAsPath() {
    replaceState(history.state, '', `${location.origin}/${location.hash.replace(/^#\/*/, '')}`);
  }

  showRouteAsPath();
  addEventListener('popstate', () => {
    showRouteAsPath();
    // The router writes nothing back if it is already on that route.
    setTimeout(() => {
      if (location.pathname === page) return;
      history.replaceState(history.state, '', location.pathname + location.search);
    });
  });

  // Home Assistant has the page cached for a month. This renews that copy for the next launch.
  fetch(page, { cache: 'no-cache' }).catch(() => {});
})();
