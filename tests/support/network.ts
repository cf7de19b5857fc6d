import type { BrowserContext, Page } from '@playwright/test';

/** Fills with every origin that the browser's pages call. A socket counts as its http origin. */
export function watchOrigins(context: BrowserContext): Set<string> {
  const origins = new Set<string>();
  function note(url: string) {
    if (/^(http|ws)/.test(url)) origins.add(new URL(url.replace(/^ws/, 'http')).origin);
  }
  const watchSockets = (page: Page) => page.on('websocket', (socket) => note(socket.url()));
  context.on('request', (request) => note(request.url()));
  context.on('page', watchSockets);
  context.pages().forEach(watchSockets);
  return origins;
}
