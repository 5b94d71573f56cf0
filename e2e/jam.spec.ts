import {HOUR_MS, parseTimecode, subtractFrames} from '../services/timecode';
import {expect, test} from './support/test';

const SOURCE_PILL = /^(Phone clock|Offset .*|Jammed .*)$/;

async function openSyncTools(app) {
  await app.tapButton(SOURCE_PILL);
  await app.closeSheetWith('Sync tools');
}

async function launchSyncTools(app, {frameRate = '25', ...switches} = {}) {
  await app.launchWithProject({tier: 'pro', frameRate, masterRate: frameRate, ...switches});
  await openSyncTools(app);
}

/** From Sync tools to Clock. */
async function jamWith(app, methodName) {
  await app.tapButton(methodName);
  await app.tapButton('Jam');
  await expect(app.getButton('Jammed just now')).toBeVisible();
}

async function readSyncState(app) {
  const [json] = Object.values<string>(await app.runDevAction('readRecords', 'sync'));
  return JSON.parse(json);
}

/** Compares the timecode on Clock with the master's, by the median over display frames. */
async function expectClockToMatchMaster(app, frameRate = '25') {
  await expect(app.getButton('Clap')).toBeVisible();
  const samples = await app.getTimecode().evaluate(async input => {
    const results = [];
    while (results.length < 15) {
      const timestamp = await new Promise(requestAnimationFrame);
      // The app's own callback for this frame may run after this one.
      await new Promise(resolve => scheduler.postTask(resolve, {priority: 'user-blocking'}));
      results.push([
        input.value,
        window.clapmarkDev.runDevAction('getMasterFramePosition', timestamp),
      ]);
    }
    return results;
  });
  const differences = samples
    .map(([text, position]) =>
      subtractFrames(parseTimecode(text, frameRate), Math.floor(position), frameRate),
    )
    .sort((a, b) => a - b);
  expect(Math.abs(differences[differences.length >> 1])).toBeLessThanOrEqual(1);
}

for (const frameRate of ['25', '23.976', '29.97DF']) {
  test(`acceptance check 9: a camera jam at ${frameRate} matches the slate, also after 4 h and a restart`, async ({
    app,
    page,
  }) => {
    await launchSyncTools(app, {frameRate});
    await jamWith(app, 'Read external TC');
    const {source, offsetMs} = await readSyncState(app);
    expect(source).toBe('jammedCamera');
    // At 23.976 the slate loses 1 ms a second against the time of day while the test runs.
    expect(Math.abs(offsetMs - HOUR_MS)).toBeLessThan(frameRate === '23.976' ? 160 : 40);
    await expectClockToMatchMaster(app, frameRate);

    await app.runDevAction('advanceClock', 4 * HOUR_MS);
    await expect(app.getText(/^The last jam was more than 4 hours ago/)).toBeVisible();
    await expectClockToMatchMaster(app, frameRate);
    await page.reload();
    await expectClockToMatchMaster(app, frameRate);
  });
}

test('a frozen display and another frame rate give guidance and no Jam button', async ({app}) => {
  await launchSyncTools(app, {master: 'frozen', masterRate: '24'});
  await app.tapButton('Read external TC');
  await expect(app.getText(/^The display is not running/)).toBeVisible();
  await expect(app.getButton('Jam')).toBeHidden();
  await app.setDevSwitch('master', 'running');
  await expect(app.getText(/^This looks like 24 fps; the project is 25\./)).toBeVisible({
    timeout: 60_000,
  });
  await expect(app.getButton('Jam')).toBeHidden();
});

test('a denied camera offers Settings, and reading starts once it is allowed', async ({
  app,
  page,
}) => {
  await launchSyncTools(app, {camera: 'denied'});
  await app.tapButton('Read external TC');
  await expect(app.getText('Camera off — open Settings')).toBeVisible();
  page.once('dialog', dialog => dialog.accept());
  await app.tapButton('Open Settings');
  await expect(app.getButton('Jam')).toBeVisible();
});

test('a camera failure can be retried', async ({app}) => {
  await launchSyncTools(app, {cameraSource: 'failing'});
  await app.tapButton('Read external TC');
  await expect(app.getText('The camera could not be started')).toBeVisible();
  await app.setDevSwitch('cameraSource', 'slate');
  await app.tapButton('Try again');
  await expect(app.getButton('Jam')).toBeVisible();
});

for (const methodName of ['Read external TC', 'Jam from a cable']) {
  test(`${methodName} releases its device in the background and on leaving`, async ({
    app,
    page,
  }) => {
    await page.addInitScript(() => {
      const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
      window.openedStreams = [];
      navigator.mediaDevices.getUserMedia = async constraints => {
        window.openedStreams.push(await getUserMedia(constraints));
        return window.openedStreams.at(-1);
      };
    });
    const listActiveFlags = () =>
      page.evaluate(() => window.openedStreams.map(stream => stream.active));
    await launchSyncTools(app, {cameraSource: 'webcam', cableSource: 'microphone'});
    await app.tapButton(methodName);
    await expect.poll(listActiveFlags).toEqual([true]);
    await app.runDevAction('setForeground', false);
    await expect.poll(listActiveFlags).toEqual([false]);
    await app.runDevAction('setForeground', true);
    await expect.poll(listActiveFlags).toEqual([false, true]);
    await app.tapButton('Back');
    await expect.poll(listActiveFlags).toEqual([false, false]);
  });
}

test('a cable jam waits for LTC at the project rate, then matches it and copies its user bits', async ({
  app,
  page,
}) => {
  await launchSyncTools(app, {cableSource: 'silence', masterRate: '29.97DF'});
  await app.tapButton('Jam from a cable');
  await expect(app.getText(/^No signal/)).toBeVisible();
  await app.setDevSwitch('cableSource', 'master');
  await expect(app.getText(/^The cable carries 29.97 DF; the project is 25 fps/)).toBeVisible();
  await expect(app.getButton('Jam')).toBeDisabled();
  await app.setDevSwitch('masterRate', '25');
  await expect(app.getText('27 01 07 A1')).toBeVisible();
  await expect(app.getText('-18 dBFS')).toBeVisible();
  await page.getByRole('switch', {name: 'Copy the master’s user bits'}).check();
  await app.tapButton('Jam');
  await expectClockToMatchMaster(app);
  expect(await readSyncState(app)).toMatchObject({source: 'jammedLtc', userBits: '270107A1'});
});

test('a second cable jam measures the drift, corrects it and draws the chart', async ({
  app,
  page,
}) => {
  await launchSyncTools(app, {masterDrift: '-20'});
  await jamWith(app, 'Jam from a cable');
  await app.runDevAction('advanceClock', 3 * HOUR_MS);
  await openSyncTools(app);
  await expect(app.getText(/^Drift is an assumption: ±20 ppm/)).toBeVisible();
  await expect(app.getText('±5.5 frames')).toBeVisible();
  await jamWith(app, 'Re-jam');

  await app.runDevAction('advanceClock', 3 * HOUR_MS);
  await expectClockToMatchMaster(app);
  await openSyncTools(app);
  await expect(app.getText(/^(19|20)(\.\d)? ppm fast, corrected$/)).toBeVisible();
  await expect(
    page.getByRole('img', {name: /^Drift chart. The phone was 5\.\d frames off/}),
  ).toBeVisible();
});

test('a typed jam explains an invalid timecode, jams at the tap and nudges by frames', async ({
  app,
  page,
}) => {
  await launchSyncTools(app);
  await app.tapButton('Typed jam');
  const field = page.getByRole('textbox', {name: 'Timecode'});
  await field.fill('07:00:00:25');
  await expect(app.getText('At 25 fps, frames run from 00 to 24.')).toBeVisible();
  await field.fill('7.00.00.00');
  await app.tapButton('Jam');
  await expect(app.getTimecode()).toHaveValue(/^07:00:/);
  const {offsetMs} = await readSyncState(app);
  await app.tapButton('Decrease Nudge');
  await app.tapButton('Decrease Nudge');
  await expect(app.getText('−2 frames')).toBeVisible();
  await app.tapButton('Done');
  await expect(app.getButton('Jammed just now')).toBeVisible();
  await expect
    .poll(() => readSyncState(app))
    .toMatchObject({source: 'jammedTyped', offsetMs: offsetMs - 80});
});

test('a manual offset accepts signs and a decimal comma, and applies only when confirmed', async ({
  app,
  page,
}) => {
  await launchSyncTools(app);
  const field = page.getByRole('textbox', {name: 'Manual offset'});
  for (const [text, unit, offsetMs] of [
    ['+2', 'Frames', 80],
    ['-1', 'Hours', -HOUR_MS],
    ['− 1,5', 'Seconds', -1500],
  ]) {
    const previousOffsetMs = (await readSyncState(app)).offsetMs;
    await field.fill(text);
    await page.getByRole('radio', {name: unit}).click();
    expect((await readSyncState(app)).offsetMs).toBe(previousOffsetMs);
    await app.tapButton('Apply offset');
    await expect(app.getButton('Apply offset')).toBeHidden();
    expect(await readSyncState(app)).toMatchObject({source: 'manual', offsetMs});
  }
  await expect(field).toHaveValue('−1.5');

  await field.fill('soon');
  await field.press('Enter');
  await expect(app.getText(/^Enter a number/)).toBeVisible();
  expect((await readSyncState(app)).offsetMs).toBe(-1500);
  await app.tapButton('Use phone clock');
  await app.tapButton('Switch');
  await expect.poll(() => readSyncState(app)).toMatchObject({source: 'phone', offsetMs: 0});
});

test('user bits accept either case and separators, and survive a restart', async ({app, page}) => {
  await launchSyncTools(app);
  const field = page.getByRole('textbox', {name: 'User bits'});
  await field.fill('27:01 07-a1');
  await expect(app.getText('User bits are 27 01 07 A1')).toBeVisible();
  await field.fill('27 01');
  await field.press('Enter');
  await expect(app.getText(/^Enter exactly 8 characters/)).toBeVisible();
  await page.reload();
  await openSyncTools(app);
  await expect(field).toHaveValue('27 01 07 A1');
});
