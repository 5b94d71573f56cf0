import {DAY_MS} from '../services/timecode';
import type {AppDriver} from './support/appDriver';
import {expect, test} from './support/test';

function getPaywall(app: AppDriver) {
  return app.page.getByRole('heading', {name: 'Clapmark Pro'});
}

/** Opens the Paywall through Marker, and scripts the store once the price has loaded. */
async function openPaywall(app: AppDriver, storeOutcome = 'success') {
  await app.launchWithProject();
  await app.tapButton('Marker');
  await expect(app.getText('$4.99 per month')).toBeVisible();
  await app.setDevSwitch('store', storeOutcome);
}

async function expectMarkerLocked(app: AppDriver) {
  await app.tapButton('Close');
  await app.tapButton('Marker');
  await expect(getPaywall(app)).toBeVisible();
}

test('acceptance check 5: Marker on the free tier opens the Paywall and creates no entry', async ({
  app,
}) => {
  await openPaywall(app);
  await expect(getPaywall(app)).toBeVisible();
  await expect(app.getText(/^Renews automatically/)).toBeVisible();
  expect(await app.readEntries()).toEqual([]);
});

for (const storeOutcome of ['offline', 'cached']) {
  test(`acceptance check 12: CSV is locked 8 days after the last check, store ${storeOutcome}`, async ({
    app,
    page,
  }) => {
    await app.launchWithSampleShoot({tier: 'pro'});
    await app.setDevSwitch('store', storeOutcome);
    await app.runDevAction('advanceClock', 4 * DAY_MS);
    await expect(app.getText('Go online within 3 days to keep Pro.')).toBeVisible();
    await app.runDevAction('advanceClock', 4 * DAY_MS);
    await app.runDevAction('stepPhoneTime', -8 * DAY_MS);
    await app.launchApp();

    await app.openTab('Log');
    await app.tapButton('Export');
    const csvOption = page.getByRole('radio', {name: /^CSV/});
    await expect(csvOption).toContainText('Pro');
    await csvOption.click();
    await expect(getPaywall(app)).toBeVisible();
    await expect(app.getText(/^Go online to confirm your subscription/)).toBeVisible();

    await app.setDevSwitch('store', 'success');
    await expect(csvOption).toBeChecked();
  });
}

test('a purchase continues to the tapped action, and lasts through an offline restart', async ({
  app,
}) => {
  await openPaywall(app);
  await app.tapButton('Buy Pro');
  await expect(app.getButton('Good Take')).toBeVisible();
  await app.launchApp({store: 'offline'});
  await app.tapButton('Marker');
  await expect(app.getButton('Good Take')).toBeVisible();
});

test('closing the Paywall discards the tapped action', async ({app}) => {
  await openPaywall(app);
  await app.tapButton('Close');
  await app.openTab('Settings');
  await expect(app.getText('Free')).toBeVisible();
  await app.tapButton('Upgrade');
  await app.tapButton('Buy Pro');
  await expect(app.getButton('Manage subscription')).toBeVisible();
  await app.openTab('Clock');
  await app.writeNote('Still on Clock');
  await expect(app.getButton('Good Take')).toBeHidden();
});

for (const [storeOutcome, message] of Object.entries({
  cancel: /^Purchase cancelled/,
  offline: /^The store can’t be reached/,
  failed: /^The store refused the request/,
  expired: /no active subscription/,
  pending: /^Your purchase is waiting for approval/,
})) {
  test(`store outcome ${storeOutcome} keeps the Paywall open and unlocks nothing`, async ({
    app,
  }) => {
    await openPaywall(app, storeOutcome);
    await app.tapButton('Buy Pro');
    await expect(app.getText(message)).toBeVisible();
    await expectMarkerLocked(app);
  });
}

test('an approved pending purchase continues to the tapped action', async ({app}) => {
  await openPaywall(app, 'pending');
  await app.tapButton('Buy Pro');
  await expect(app.getText(/waiting for approval/)).toBeVisible();
  await app.setDevSwitch('tier', 'pro');
  await expect(app.getButton('Good Take')).toBeVisible();
});

test('a slow store shows a spinner, then Try again, and its late purchase unlocks', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await openPaywall(app, 'slow');
  await page.clock.pauseAt(Date.now() + DAY_MS);
  await app.tapButton('Buy Pro');
  await expect(app.getButton('Buy Pro')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(15_000);
  await expect(app.getButton('Try again')).toBeVisible();
  await page.clock.fastForward(5000);
  await page.clock.resume();
  await expect(app.getButton('Good Take')).toBeVisible();
});

test('the price loads on Try again after the Paywall opened offline', async ({app}) => {
  await app.launchWithProject({store: 'offline'});
  await app.tapButton('Marker');
  await expect(app.getText(/^The store can’t be reached/)).toBeVisible();
  await app.setDevSwitch('store', 'success');
  await app.tapButton('Try again');
  await expect(app.getText('$4.99 per month')).toBeVisible();
});

test("Restore purchases reports the account's subscription", async ({app}) => {
  await openPaywall(app);
  await app.tapButton('Restore purchases');
  await expect(app.getText(/no active subscription/)).toBeVisible();
  await app.tapButton('Close');
  await app.setDevSwitch('tier', 'pro');
  await app.openTab('Settings');
  await app.tapButton('Restore purchases');
  await expect(app.getText('Pro is active.')).toBeVisible();
});

test('an expiry locks the open Marker screen and keeps its entries viewable', async ({app}) => {
  await app.launchWithProject({tier: 'pro'});
  await app.tapButton('Marker');
  await app.tapButton('Good Take');
  await app.setDevSwitch('store', 'expired');
  await app.tapButton('Next Part');
  await expect(app.getText(/^Your subscription has ended/)).toBeVisible();
  await app.launchApp();
  await app.openTab('Log');
  await expect(app.getLogRows()).toHaveText([/Good Take/]);
});

test('the privacy policy and the terms open from the Paywall and from Settings', async ({app}) => {
  async function visitLegalPages() {
    await app.tapButton('Privacy policy');
    await expect(app.getText('Nothing is collected')).toBeVisible();
    await app.tapButton('Back');
    await app.tapButton('Terms of use');
    await expect(app.getText(/^Pro works for up to 7 days/)).toBeVisible();
    await app.tapButton('Back');
  }

  await openPaywall(app);
  await visitLegalPages();
  await app.tapButton('Close');
  await app.openTab('Settings');
  await visitLegalPages();
});
