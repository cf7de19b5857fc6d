import moment from 'moment-timezone';
import { connectHub, expect, getMoment, setTime } from '../support';
import { TIME_ZONE } from '../support/browser';
import { test } from './fixtures';
import type { EntityState, Hub } from './harness';

const LAMP = 'light.bed_light';
const NIGHTLY = 'automation.nightly';

async function listMade(hub: Hub, domain: string) {
  const states = await hub.ws<EntityState[]>({ type: 'get_states' });
  return states.filter(
    ({ entity_id, attributes }) =>
      entity_id.startsWith(`${domain}.`) && attributes.id && !attributes.restored,
  );
}

/** Due in two hours. The editor cannot hold its delay. */
async function putNightly(hub: Hub) {
  const due = moment.tz(TIME_ZONE).add(2, 'hours').startOf('minute');
  await hub.rest('POST', 'config/automation/config/nightly', {
    alias: 'Nightly',
    triggers: [{ trigger: 'time', at: due.format('HH:mm:ss') }],
    actions: [{ action: 'light.turn_off', target: { entity_id: LAMP } }, { delay: 1 }],
  });
  await expect.poll(() => listMade(hub, 'automation')).toHaveLength(1);
  await hub.callService('automation.turn_on', NIGHTLY);
  return due;
}

test.afterEach(async ({ hub }) => {
  for (const domain of ['automation', 'scene']) {
    for (const { attributes } of await listMade(hub, domain)) {
      await hub.rest('DELETE', `config/${domain}/config/${attributes.id}`);
    }
  }
});

test('a scene and an automation made in the editors run on the hub @phone', async ({
  page,
  hub,
}) => {
  const door = 'binary_sensor.entrance_door';
  await hub.callService('light.turn_on', LAMP, { brightness_pct: 30 });
  await connectHub(page, hub);
  await page.getByTestId('nav-routines').click();
  await page.getByTestId('scenes-add').click();
  await page.getByTestId('routine-name').fill('Welcome');
  await page.getByTestId('target-add').click();
  await page.getByTestId(`pick-${await hub.getAccessoryId(LAMP)}`).click();
  await page.getByTestId('routine-save').click();
  await expect(page.getByRole('button', { name: 'Run Welcome' })).toBeVisible();
  await hub.callService('light.turn_off', LAMP);
  await page.getByRole('button', { name: 'Run Welcome' }).click();
  await hub.waitForState(LAMP, 'on');

  await page.getByTestId('routines-automations').click();
  await page.getByTestId('automations-add').click();
  await page.getByTestId('routine-name').fill('Door light');
  await page.getByTestId('trigger-state').click();
  await page.getByTestId('watched-device').click();
  await page.getByTestId(`pick-${await hub.getAccessoryId(door)}`).click();
  await page.getByTestId('scene-choice').click();
  await page.getByRole('radio', { name: 'Welcome' }).click();
  await page.getByTestId('routine-save').click();
  await expect(page.getByText('drops any comments')).toBeVisible();
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('nav-map').click();

  await hub.callService('light.turn_off', LAMP);
  await hub.drive(door, 'on');
  await hub.waitForState(LAMP, 'on');
  await expect(getMoment(page, /Door light, \w+, .* · Ran/)).toHaveCount(1);
});

test('"Not this time" is handed to the hub, and can be taken back @phone', async ({
  page,
  hub,
}) => {
  await putNightly(hub);
  await connectHub(page, hub);
  await getMoment(page, /Nightly.*Upcoming/)
    .first()
    .click();
  await page.getByTestId('skip-once').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('skip-take-back')).toBeVisible();
  await expect(page.getByTestId('ribbon-details')).not.toContainText('may not apply');
  expect(await listMade(hub, 'automation')).toHaveLength(2);
  await page.getByTestId('skip-take-back').click();
  await expect
    .poll(() => listMade(hub, 'automation'))
    .toMatchObject([{ entity_id: NIGHTLY, state: 'on' }]);

  await page.goto('/automations');
  await page.getByRole('button', { name: /^Nightly/ }).click();
  await expect(page.getByTestId('read-only')).toContainText('more than this editor can keep');
  await expect(page.getByTestId('routine-save')).toHaveCount(0);
});

test('a user who is no administrator is told what is missing @phone', async ({ page, hub }) => {
  await putNightly(hub);
  await connectHub(page, { url: hub.url, token: hub.userToken });
  await page.goto('/automations');
  await expect(page.getByTestId('read-only')).toContainText('administrator');
  await expect(page.getByTestId('automations-add')).toHaveCount(0);
  await page.getByRole('switch', { name: 'Nightly enabled' }).click();
  await hub.waitForState(NIGHTLY, 'off');
});

test.describe('from a page that the hub does not let edit', () => {
  test.use({ baseURL: ({ siteUrl }, use) => use(siteUrl) });

  test('a scene runs, and its page says how to allow editing @phone', async ({
    page,
    hub,
    allowErrors,
  }) => {
    allowErrors(/CORS|ERR_FAILED/);
    await hub.rest('POST', 'config/scene/config/cosy', {
      name: 'Cosy',
      entities: { [LAMP]: 'on' },
    });
    await hub.callService('light.turn_off', LAMP);
    await connectHub(page, hub);
    await page.getByTestId('nav-routines').click();
    await page.getByRole('button', { name: 'Cosy, 1 device · Read-only' }).click();

    const notice = page.getByTestId('read-only').filter({ visible: true });
    await expect(page.getByRole('heading', { name: 'Cosy' })).toBeVisible();
    await expect(notice).toContainText('allowed CORS origins');
    await expect(page.getByTestId('routine-save')).toHaveCount(0);
    await page.getByRole('button', { name: 'Run Cosy' }).click();
    await hub.waitForState(LAMP, 'on');
  });

  test('the app holds the skip, and ends it two days after it was killed @phone', async ({
    page,
    hub,
    allowErrors,
  }) => {
    allowErrors(/CORS|ERR_FAILED/);
    const due = await putNightly(hub);
    const restartAt = async (minutes: number) => {
      await page.goto('about:blank');
      await setTime(page, due.clone().add(minutes, 'minutes').format('YYYY-MM-DD HH:mm'));
      await page.goto('/');
    };
    await connectHub(page, hub);
    await getMoment(page, /Nightly.*Upcoming/)
      .first()
      .click();
    await page.getByTestId('skip-once').click();
    await page.getByTestId('dialog-confirm').click();
    await expect(page.getByTestId('ribbon-details')).toContainText('skip may not apply');
    await expect(page.getByTestId('ribbon-details')).toContainText('Keep this app open');

    await restartAt(-1);
    await hub.waitForState(NIGHTLY, 'off');
    await expect(getMoment(page, /Nightly.*Upcoming/).first()).toBeAttached();
    await restartAt(2 * 24 * 60);
    await expect(page.getByTestId('toast')).toContainText('It is on again');
    await hub.waitForState(NIGHTLY, 'on');

    await page.getByTestId('nav-routines').click();
    await expect(page.getByTestId('read-only')).toContainText('CORS');
  });
});
