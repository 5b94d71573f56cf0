import AxeBuilder from '@axe-core/playwright';
import {convertSamplesToMs, measurePeak} from '../services/audio';
import {createLtcDecoder} from '../services/ltc';
import {convertMsToFrames, parseTimecode, subtractFrames} from '../services/timecode';
import {expect, test} from './support/test';

const PAUSED_TEXT = 'LTC paused. Connect a cable to the camera audio input.';

async function waitForSignal(app) {
  await expect(app.getText('Sending to the headphone output')).toBeVisible();
  await expect(app.page.getByRole('meter', {name: 'Left output level'})).toHaveAttribute(
    'aria-valuenow',
    '-18',
  );
}

async function startLtc(app, switches = {}) {
  await app.launchWithProject({tier: 'pro', ...switches});
  await app.tapButton('LTC out');
  await app.tapButton('Start');
  await waitForSignal(app);
}

/** Captures the mixed Web Audio output during `runActions` and the following second. */
async function captureOutput(app, runActions = async () => {}) {
  await app.runDevAction('startOutputCapture');
  await runActions();
  await app.page.waitForTimeout(1000);
  return app.runDevAction('stopOutputCapture');
}

function measureLevelDb(chunks, side) {
  return 20 * Math.log10(Math.max(0, ...chunks.map(chunk => measurePeak(chunk[side]))));
}

function getMedian(values) {
  return values.toSorted((a, b) => a - b)[values.length >> 1];
}

/** Asserts that `side` carries consecutive frames, and returns them with their output times. */
function decodeFrames(chunks, side, frameRate = '25', frameStep = 1) {
  const decoder = createLtcDecoder({frameRate, sampleRate: 48_000});
  const chunkLength = chunks[0].left.length;
  const frames = chunks
    .flatMap(chunk => decoder.decodeSamples(chunk[side]))
    .map(frame => ({
      ...frame,
      performanceMs:
        chunks[Math.trunc(frame.startSampleIndex / chunkLength)].performanceMs +
        convertSamplesToMs(frame.startSampleIndex % chunkLength),
    }));
  const capturedMs = convertSamplesToMs(chunks.length * chunkLength);
  expect(frames.length).toBeGreaterThan(convertMsToFrames(capturedMs, frameRate) / frameStep - 4);
  const steps = frames
    .slice(1)
    .map((frame, index) => subtractFrames(frame.frameIndex, frames[index].frameIndex, frameRate));
  expect(new Set(steps)).toEqual(new Set([frameStep]));
  return frames;
}

/** Reads the displayed timecode on 40 animation frames. */
function readDisplay(app) {
  return app.getTimecode().evaluate(async input => {
    const reads = [];
    while (reads.length < 40) {
      const performanceMs = await new Promise(requestAnimationFrame);
      // The frame is presented one refresh period after its timestamp.
      reads.push({performanceMs: performanceMs + 1000 / 60, text: input.value});
    }
    return reads;
  });
}

async function expectLtcMatchesDisplay(app, frameRate = '25', frameStep = 1) {
  let reads;
  const chunks = await captureOutput(app, async () => {
    reads = await readDisplay(app);
  });
  const frames = decodeFrames(chunks, 'left', frameRate, frameStep);
  const differences = reads.flatMap(({performanceMs, text}) => {
    const frame = frames.findLast(candidate => candidate.performanceMs <= performanceMs);
    if (!frame) {
      return [];
    }
    const position =
      frame.frameIndex + convertMsToFrames(performanceMs - frame.performanceMs, frameRate);
    return Math.abs(
      subtractFrames(Math.floor(position), parseTimecode(text, frameRate), frameRate),
    );
  });
  expect(getMedian(differences)).toBeLessThanOrEqual(1);
}

for (const [frameRate, frameStep] of [
  ['25', 1],
  ['29.97DF', 1],
  ['50', 2],
]) {
  test(`LTC decodes to the timecode on screen at ${frameRate}`, async ({app}) => {
    await startLtc(app, {frameRate});
    await expectLtcMatchesDisplay(app, frameRate, frameStep);
    await expect(app.getText(/with the frame number halved/)).toHaveCount(frameStep - 1);
  });
}

test('LTC stays continuous through claps, a note and tab changes, with each beep on its frame', async ({
  app,
}) => {
  await startLtc(app);
  await app.tapButton('Back');
  await expect(app.getButton('LTC running')).toBeVisible();
  const chunks = await captureOutput(app, async () => {
    await app.tapButton('Clap');
    for (let index = 0; index < 2; index++) {
      await app.page.getByTestId('slate').click();
      await app.page.waitForTimeout(700);
    }
    await app.tapButton('Close');
    await app.writeNote('Boom in frame');
    await app.openTab('Log');
  });

  const frames = decodeFrames(chunks, 'left');
  expect(measureLevelDb(chunks, 'left')).toBeCloseTo(-18, 1);
  const beepPositions = chunks.flatMap(({right}, index) => {
    if (measurePeak(right) === 0 || measurePeak(chunks[index - 1].right) > 0) {
      return [];
    }
    const sampleIndex = index * right.length + right.findIndex(sample => sample !== 0);
    const frame = frames.findLast(({startSampleIndex}) => startSampleIndex <= sampleIndex);
    const elapsedMs = convertSamplesToMs(sampleIndex - frame.startSampleIndex);
    return frame.frameIndex + convertMsToFrames(elapsedMs, '25');
  });
  const claps = (await app.readEntries()).filter(entry => entry.type === 'clap');
  expect(claps).toHaveLength(2);
  expect(beepPositions.map(Math.round)).toEqual(claps.map(clap => clap.tcFrames));
});

test('level, channel and Mic input reach the output and the meter, and persist', async ({
  app,
  page,
}) => {
  await startLtc(app);
  const rightMeter = page.getByRole('meter', {name: 'Right output level'});
  await expect(app.getButton('Decrease Level')).toBeDisabled();
  await app.getButton('Increase Level').click({clickCount: 6});
  await page.getByRole('radio', {name: 'Right'}).click();
  await expect(rightMeter).toHaveAttribute('aria-valuenow', '-12');
  await page.getByRole('switch', {name: 'Mic input'}).click();
  await expect(rightMeter).toHaveAttribute('aria-valuenow', '-32');
  await page.waitForTimeout(200);

  const chunks = await captureOutput(app);
  decodeFrames(chunks, 'right');
  expect(measureLevelDb(chunks, 'right')).toBeCloseTo(-32, 1);
  expect(measureLevelDb(chunks, 'left')).toBe(-Infinity);
  expect((await new AxeBuilder({page}).include('#root').analyze()).violations).toEqual([]);

  await app.tapButton('Stop');
  await expect(rightMeter).toHaveAttribute('aria-valuetext', 'Silent');
  await app.launchApp();
  await app.tapButton('LTC out');
  await expect(app.getText('-12 dBFS')).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Right'})).toBeChecked();
});

test('the speaker route shows the cable warning and never carries LTC', async ({app}) => {
  await app.launchWithProject({tier: 'pro', audioRoute: 'speaker'});
  await app.tapButton('LTC out');
  await expect(app.getText('Connect a cable to the camera audio input')).toBeVisible();
  const chunks = await captureOutput(app, () => app.tapButton('Start'));
  expect(measureLevelDb(chunks, 'left')).toBe(-Infinity);
  await app.setDevSwitch('audioRoute', 'usb');
  await expect(app.getText('Sending to USB audio')).toBeVisible();
});

test('an unplug shows the banner on every screen, and the cable resumes in phase', async ({
  app,
}) => {
  await startLtc(app);
  await app.setDevSwitch('audioRoute', 'speaker');
  await expect(app.getText(PAUSED_TEXT)).toBeVisible();
  await app.tapButton('Back');
  for (const name of ['Log', 'Projects', 'Settings', 'Clock']) {
    await app.openTab(name);
    await expect(app.getText(PAUSED_TEXT)).toBeVisible();
  }
  await app.tapButton('Clap');
  await expect(app.getText(PAUSED_TEXT)).toBeVisible();
  await app.tapButton('Close');

  await app.tapButton('LTC paused');
  await app.setDevSwitch('audioRoute', 'wired');
  await waitForSignal(app);
  await expectLtcMatchesDisplay(app);
});

test('a phone call pauses LTC until it ends', async ({app}) => {
  await startLtc(app);
  await app.setDevSwitch('phoneCall', 'active');
  await expect(app.getText('LTC paused by a call or another app.')).toBeVisible();
  await app.setDevSwitch('phoneCall', 'none');
  await waitForSignal(app);
  await expectLtcMatchesDisplay(app);
});

test('LTC outlives Pro, can be stopped, and then needs Pro to start', async ({app}) => {
  await startLtc(app);
  await app.tapButton('Back');
  await app.setDevSwitch('tier', 'free');
  await app.tapButton('LTC running');
  decodeFrames(await captureOutput(app), 'left');
  await app.tapButton('Stop');
  await app.tapButton('Start');
  await expect(app.getButton('Restore purchases')).toBeVisible();
});

test('the latency trim accepts a typographic minus and a decimal comma, and rejects 300', async ({
  app,
  page,
}) => {
  await app.launchWithProject({tier: 'pro'});
  await app.openTab('Settings');
  const field = page.getByRole('textbox', {name: 'Latency trim (ms)'});
  await field.fill(' −12,5 ');
  await field.press('Enter');
  await expect(field).toHaveValue('-12.5');
  await field.fill('300');
  await app.tapButton('Save');
  await expect(app.getText('Enter a number from -250 to 250.')).toBeVisible();

  await app.launchApp();
  await app.openTab('Settings');
  await expect(field).toHaveValue('-12.5');
});

test('a clap in the moment that the slate opens has its beep', async ({app}) => {
  await app.launchWithProject({audioRoute: 'speaker'});
  await app.page.evaluate(() => {
    new MutationObserver((_, observer) => {
      const slate = document.querySelector('[data-testid=slate]');
      if (slate) {
        observer.disconnect();
        setTimeout(() => slate.click());
      }
    }).observe(document.body, {childList: true, subtree: true});
  });
  const chunks = await captureOutput(app, async () => {
    await app.tapButton('Clap');
    await expect.poll(() => app.readEntries()).toHaveLength(1);
  });
  expect(measureLevelDb(chunks, 'left')).toBeCloseTo(-0.9, 1);
});
