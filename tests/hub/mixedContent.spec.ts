import { expect, getLaunchOptions, submitHubLogin } from '../support';
import { test } from './fixtures';

const SECURE_SITE = 'https://app.test';

// A browser exempts 127.0.0.1 from its mixed content rule, so the hub goes by a name here.
test.use({
  baseURL: SECURE_SITE,
  launchOptions: {
    ...getLaunchOptions(),
    args: ['--host-resolver-rules=MAP hub.test 127.0.0.1, MAP * ~NOTFOUND'],
  },
});

test('an https page says why it cannot call an http hub @phone', async ({
  page,
  hub,
  siteUrl,
  allowErrors,
  allowHosts,
}) => {
  allowErrors(/Mixed Content/);
  allowHosts('app.test', 'hub.test');
  await page.route(`${SECURE_SITE}/**`, async (route) => {
    const url = route.request().url().replace(SECURE_SITE, siteUrl);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await submitHubLogin(page, { url: hub.url.replace('127.0.0.1', 'hub.test'), token: hub.token });
  await expect(page.getByText('This page uses https')).toBeVisible();
});
