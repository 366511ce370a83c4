import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {test as base, expect} from '@playwright/test';
import {CLI, OPERATOR_KEY, spawnStandIn} from '../../server/test/remote';

export {expect};

/** Each test has a stand-in of its own, one clinic in Asia/Riyadh, and one doctor. */
export const test = base.extend({
  async server({}, provide) {
    const server = await spawnStandIn();
    await provide(server);
    await server.stop();
  },
  clinic: async ({server}, provide) => provide(await server.facility()),
  doctor: async ({server, clinic}, provide) =>
    provide(await server.doctor(clinic)),
  baseURL: ({server}, provide) => provide(server.url),

  /** Runs an administrator's command, and returns what it printed. */
  cli: ({server}, provide) =>
    provide(async (...args) => {
      const env = {
        ...process.env,
        PLATFORM_URL: server.url,
        PLATFORM_KEY: OPERATOR_KEY,
      };
      return (
        await promisify(execFile)(process.execPath, [CLI, ...args], {env})
      ).stdout;
    }),

  async page({page}, provide) {
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    await provide(page);
    expect(faults).toEqual([]);
  },
});

export const button = (page, name) =>
  page.getByRole('button', {name, exact: true});

/** Screens below the top one stay in the page, so this finds only what can be seen. */
export const shown = (page, text) =>
  page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({visible: true});

export const openTab = (page, name) => page.getByRole('tab', {name}).click();

/** Opens the app and submits Sign-in, whatever comes of it. */
export async function submitSignIn(page, {username, password}) {
  await page.goto('/app/');
  await page.getByLabel('E-mail or username').fill(username);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await button(page, 'Sign in').click();
}

/** Signs in and waits until everything has loaded. */
export async function signIn(page, doctor) {
  const loaded = page.waitForResponse(/\/changes\?after=/);
  await submitSignIn(page, doctor);
  await loaded;
}
