import { expect, submitHubLogin } from '../support';
import { test } from './fixtures';
import { startStranger } from './harness/strangers';

const SOCKET_ERRORS = /WebSocket connection|Failed to load resource/;

const UNTIDY_ADDRESSES: Record<string, (url: string) => string> = {
  'without a scheme': (url) => url.replace('http://', ''),
  'in capitals, with a trailing slash': (url) => ` ${url.toUpperCase()}/ `,
  'with a dashboard path': (url) => `${url}/lovelace/0?edit=1`,
};

for (const [form, untidy] of Object.entries(UNTIDY_ADDRESSES)) {
  test(`an address ${form} finds the home @phone`, async ({ page, hub, allowErrors }) => {
    // Without a scheme, https is tried too.
    allowErrors(SOCKET_ERRORS);
    await submitHubLogin(page, { url: untidy(hub.url), token: `  ${hub.token} ` });
    await expect(page.getByTestId('home-choice')).toContainText('Test Home');
  });
}

const WRONG_ADDRESSES = [
  ['deadEnd', 'Nothing answers at this address'],
  ['webServer', 'it is not Home Assistant'],
] as const;

for (const [kind, message] of WRONG_ADDRESSES) {
  test(`a wrong address says "${message}" @phone`, async ({ page, hub, allowErrors }) => {
    allowErrors(SOCKET_ERRORS);
    const stranger = await startStranger(kind);
    try {
      await submitHubLogin(page, { url: stranger.url, token: hub.token });
      await expect(page.getByText(message)).toBeVisible();
    } finally {
      await stranger.close();
    }

    await page.getByTestId('hub-address').fill(hub.url);
    await page.getByTestId('hub-connect').click();
    await expect(page.getByTestId('home-choice')).toContainText('Test Home');
  });
}

test('a wrong token is tried once, and another can be entered @phone', async ({ page, hub }) => {
  let logins = 0;
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => (logins += Number(payload.includes('access_token')))),
  );
  await submitHubLogin(page, { url: hub.url, token: hub.token.slice(0, -5) });
  await expect(page.getByText('Your hub refused the access token')).toBeVisible();

  await page.getByRole('button', { name: 'Enter another token' }).click();
  await page.getByTestId('hub-token').fill(hub.token);
  expect(logins).toBe(1);
  await page.getByTestId('hub-connect').click();
  await expect(page.getByTestId('home-choice')).toContainText('Test Home');
});
