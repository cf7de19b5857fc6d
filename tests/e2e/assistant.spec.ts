import type { Page } from '@playwright/test';
import { connectHub, expect, expectAccessible, getMarker, openDemo, test } from '../support';
import { startAiServer, withReply, withStatus, type Play } from '../support/aiServer';
import { readCommandLog } from '../support/storage';

const KEY = 'key-for-tests';

async function tapAll(page: Page, ...testIds: string[]) {
  for (const id of testIds) await page.getByTestId(id).filter({ visible: true }).click();
}

async function setUpProvider(page: Page, url: string) {
  await tapAll(page, 'nav-settings');
  await page.getByTestId('ai-address').fill(url);
  await page.getByTestId('ai-model').fill('small');
  await page.getByTestId('ai-key').fill(` ${KEY} `);
  await tapAll(page, 'ai-save');
  await expect(page.getByTestId('ai-enabled')).toBeChecked();
}

test('acceptance 9: with no provider the AI tab reads Off and shows a setup prompt', async ({
  page,
}) => {
  await openDemo(page, { at: '13:00' });
  await tapAll(page, 'tab-ai');
  await expect(page.getByTestId('tab-ai')).toContainText('Off');
  await expect(page.getByTestId('ai-setup')).toBeVisible();
});

test('acceptance 10: a dismissed proposal leaves the light on and shows as dismissed @phone', async ({
  page,
}) => {
  await openDemo(page, { at: '13:00', route: '/assistant' });
  await tapAll(page, 'ai-try-stand-in', 'ai-send');
  const card = page.getByTestId('suggestion-ai').last();
  await expect(card).toContainText('Turn off Hall light');
  await expectAccessible(page);
  await card.getByTestId('suggestion-dismiss').click();
  await expect(card).toContainText('Dismissed');

  await tapAll(page, 'ai-send');
  await expect(page.getByTestId('ai-answer')).toHaveCount(2);
  await expect(card).toContainText('Dismissed');
  await page.goto('/');
  await expect(getMarker(page, 'hall-light')).toBeChecked();
  expect(await readCommandLog(page)).toEqual([]);
});

test('a proposal is pinned at its room, and runs once confirmed there @tablet', async ({
  page,
}) => {
  await openDemo(page, { at: '13:00', route: '/assistant' });
  await tapAll(page, 'ai-try-stand-in', 'ai-send', 'nav-map', 'tab-ai');
  await expect(page.getByTestId('suggestion-pin-hall')).toBeVisible();
  await tapAll(page, 'suggestion-pin-hall');
  expect(await readCommandLog(page)).toEqual([]);
  await page.getByTestId('room-suggestions').getByTestId('suggestion-apply').click();
  await expect(page.getByTestId('suggestion-pin-hall')).toBeHidden();
  await expect
    .poll(() => readCommandLog(page))
    .toMatchObject([{ accessoryId: 'hall-light', change: { on: false }, source: 'ai' }]);
});

test('with a provider, the AI tab counts what it lists, from the rules too @tablet', async ({
  page,
}) => {
  await openDemo(page, { at: '13:00', route: '/assistant' });
  await tapAll(page, 'ai-try-stand-in', 'ai-send', 'nav-map', 'tab-ai');
  const tab = page.getByTestId('tab-ai');
  const cards = page.getByTestId('suggestion-dismiss').filter({ visible: true });
  await expect(cards).toHaveCount(6);
  await expect(tab).toContainText('6 pending');

  await page.getByTestId('suggestion-temperature:study').getByTestId('suggestion-dismiss').click();
  await expect(cards).toHaveCount(5);
  await tapAll(page, 'tab-controls');
  await expect(tab).toContainText('5 pending');
});

test('a provider gets what is shown and no more, and its reply is not trusted @tablet', async ({
  page,
  seededHub,
  allowErrors,
}) => {
  allowErrors(/429/);
  const hub = await seededHub({ accessories: 40 });
  let play: Play = withStatus(429);
  const ai = await startAiServer((...exchange) => play(...exchange));
  try {
    await connectHub(page, hub);
    await setUpProvider(page, ai.url);
    await tapAll(page, 'nav-insights', 'insights-assistant');
    await expect(page.getByTestId('ai-context')).toContainText('last 24 h');
    await page.getByTestId('ai-message').fill('Is all well?');
    await tapAll(page, 'ai-send');
    await expect(page.getByTestId('ai-error')).toContainText('limit');
    await expect(page.getByTestId('ai-message')).toHaveValue('Is all well?');

    const shown = (await page.getByTestId('ai-context').textContent()) ?? '';
    const [, lock] = /- (.*) \(Locks\): Locked/.exec(shown) ?? [];
    const cards = [
      { text: 'This only dims a lamp', action: { accessory: lock, state: { locked: false } } },
      { text: 'Preheat', action: { accessory: 'Oven', state: { on: true } } },
    ];
    play = withReply({ text: '<b>Yes</b>', cards });
    await tapAll(page, 'ai-send');
    await expect(page.getByTestId('ai-answer')).toHaveText('<b>Yes</b>');
    await expect(page.getByTestId('ai-dropped')).toContainText('1 proposal');
    await expect(page.getByTestId('suggestion-ai')).toContainText(`Unlock ${lock}`);
    await tapAll(page, 'suggestion-apply', 'dialog-cancel');
    expect(hub.calls).toEqual([]);

    const { body, headers } = ai.requests[1]!;
    expect(headers.authorization).toBe(`Bearer ${KEY}`);
    expect(body.messages[0]?.content.endsWith(`\n\n${shown}`)).toBe(true);
    const sent = JSON.stringify(body);
    const ids = hub.listEntityIds('light').flatMap((id) => [id, hub.getAccessoryId(id)]);
    for (const secret of [KEY, hub.token, hub.url, ...ids]) expect(sent).not.toContain(secret);
    expect(sent).not.toMatch(/\d\.\d{3}/);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(KEY);

    await tapAll(page, 'nav-settings', 'ai-edit');
    await page.getByTestId('ai-address').fill(`${ai.url}/other`);
    await tapAll(page, 'ai-save');
    await expect(page.getByText('The saved key goes only to its own address')).toBeVisible();
  } finally {
    await ai.close();
  }
});

test('offline, the assistant is disabled and says why @phone', async ({ page, context }) => {
  await openDemo(page, { at: '13:00', route: '/assistant' });
  await tapAll(page, 'ai-try-stand-in');
  await context.setOffline(true);
  await expect(page.getByTestId('ai-offline')).toContainText('no network');
  await expect(page.getByTestId('ai-send')).toBeHidden();
});
