import AxeBuilder from '@axe-core/playwright';
import {findRampDiscontinuity} from '../__tests__/voice/support/ramp';
import {parseWavFile} from '../__tests__/voice/support/wavFile';
import {SCRIPTED_TRANSCRIPT} from '../dev/fakes/transcriber';
import {subtractFrames} from '../services/timecode';
import {expect, test} from './support/test';

const SWITCHES = {tier: 'pro', microphoneSignal: 'ramp', transcriber: 'scripted'};

const listAudioFiles = app => app.runDevAction('listFiles', '/data');

async function readAudio(app, {audioPath}) {
  const base64 = await app.page.evaluate(async path => {
    const bytes = await window.clapmarkDev.runDevAction('readFile', path);
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  }, `/data/${audioPath}`);
  return parseWavFile(Buffer.from(base64, 'base64'));
}

/** Waits for the only entry to be saved, and checks its file against the ramp. */
async function expectGaplessNote(app) {
  await expect.poll(() => app.readEntries()).toMatchObject([{durationSec: expect.any(Number)}]);
  const [entry] = await app.readEntries();
  const {samples, hasExactSizes, timeReference} = await readAudio(app, entry);
  expect(hasExactSizes).toBe(true);
  expect(samples.length / 48_000).toBe(entry.durationSec);
  expect(findRampDiscontinuity(samples)).toBe(-1);
  expect(timeReference).toBe((entry.preRollTcFrames * 48_000) / 25);
  return entry;
}

async function expectNoAxeViolations(page) {
  expect(
    (await new AxeBuilder({page}).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
  ).toEqual([]);
}

async function openVoice(app, switches = {}) {
  await app.launchWithProject({...SWITCHES, ...switches});
  await app.tapButton('Voice');
}

/** Activates the button as a screen reader does, with a click alone, and records for at least 2 s. */
async function startRecording(app) {
  await expect(app.getText(/^Pre-roll: [1-9]/)).toBeVisible();
  await app.getButton('Record').dispatchEvent('click');
  await expect(app.getText(/^0:(0[2-9]|[1-5]\d) of 2:00$/)).toBeVisible();
}

async function recordNote(app) {
  await startRecording(app);
  await app.tapButton('Stop recording');
  await expect.poll(() => app.readEntries()).toMatchObject([{durationSec: expect.any(Number)}]);
}

async function openNoteInLog(app) {
  await app.tapButton('Back');
  await app.openTab('Log');
  await app.getLogRows().click();
}

async function expectPlayback(app) {
  await app.tapButton('Play');
  await expect(app.page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
}

test.describe('with a paused clock', () => {
  /** The synthetic microphone catches up with the clock, so durations do not depend on the machine's load. */
  async function openVoiceFor(app, durationMs) {
    const {clock} = app.page;
    await clock.install({time: '2027-01-07T14:00:00Z'});
    await app.launchWithProject(SWITCHES);
    await clock.pauseAt('2027-01-07T14:31:00Z');
    await app.tapButton('Voice');
    await expect(app.getText('Turning on the microphone…')).toBeVisible();
    await clock.fastForward(durationMs - 1000);
    await clock.runFor(1000);
  }

  async function holdRecord(app, durationMs) {
    await app.getButton('Record').hover();
    await app.page.mouse.down();
    await expect(app.getText('Release to save')).toBeVisible();
    await app.page.clock.fastForward(durationMs);
    await app.page.mouse.up();
    await app.page.clock.runFor(50);
  }

  test('acceptance check 7: after 20 s, a 5 s note lasts 20 s with 15 s of pre-roll', async ({
    app,
  }) => {
    await openVoiceFor(app, 20_000);
    await expect(app.getText('Pre-roll: 15 of 15 s')).toBeVisible();
    await holdRecord(app, 5000);
    const entry = await expectGaplessNote(app);
    expect(entry).toMatchObject({preRollSec: 15, wallClock: '2027-01-07T14:31:20.000Z'});
    expect(entry.durationSec).toBeCloseTo(20, 1);
    await expect(app.getText(`Voice note logged at ${entry.tcText}`)).toBeVisible();
  });

  test('acceptance check 8: after 4 s, a note has 4 s of pre-roll', async ({app}) => {
    await openVoiceFor(app, 4000);
    await holdRecord(app, 1000);
    expect(await expectGaplessNote(app)).toMatchObject({
      preRollSec: 4,
      durationSec: expect.closeTo(5, 1),
    });
  });

  test('a tap records until the limit of 120 s', async ({app, page}) => {
    await openVoiceFor(app, 2000);
    await holdRecord(app, 100);
    await expect(app.getText('Tap to stop and save')).toBeVisible();
    await page.clock.fastForward(125_000);
    await expect(app.getText('Recording stopped at the 2-minute limit.')).toBeVisible();
    await expect
      .poll(() => app.readEntries(), {timeout: 60_000})
      .toMatchObject([{durationSec: expect.closeTo(122, 1)}]);
  });
});

test('acceptance check 10: a denied microphone leaves notes working, and is rechecked after Settings', async ({
  app,
  page,
}) => {
  await openVoice(app, {microphone: 'denied'});
  await expect(app.getText('Microphone off — open Settings')).toBeVisible();
  await app.tapButton('Back');
  await app.writeNote('Boom in frame');
  expect(await app.readEntries()).toMatchObject([{type: 'note', text: 'Boom in frame'}]);
  await app.tapButton('Voice');
  page.once('dialog', dialog => dialog.accept());
  await app.tapButton('Open Settings');
  await expect(app.getButton('Record')).toBeEnabled();
});

test('a kill while recording is recovered and transcribed at the next launch', async ({app}) => {
  await openVoice(app);
  await startRecording(app);
  await expect.poll(() => listAudioFiles(app)).toHaveLength(1);
  const [unfinished] = await app.readEntries();
  const minSampleCount = (unfinished.preRollSec + 2) * 48_000;
  await expect
    .poll(async () => (await readAudio(app, unfinished)).samples.length)
    .toBeGreaterThan(minSampleCount);
  // A reload hides the page first; the full disk keeps that from saving the note.
  await app.page.evaluate(() =>
    addEventListener('beforeunload', () => window.clapmarkDev.setDevSwitch('disk', 'full')),
  );
  await app.launchApp({disk: 'available'});
  const entry = await expectGaplessNote(app);
  expect(entry.tcText).toBe(unfinished.tcText);
  expect(entry.durationSec * 48_000).toBeGreaterThan(minSampleCount);
  await app.openTab('Log');
  await expect(app.getLogRows()).toContainText(SCRIPTED_TRANSCRIPT);
});

test('a full disk stops the recording, says so, and a retry saves it', async ({app, page}) => {
  await openVoice(app);
  await startRecording(app);
  await app.setDevSwitch('disk', 'full');
  await expect(page.getByRole('alert')).toContainText('Storage is full');
  await app.setDevSwitch('disk', 'available');
  await app.tapButton('Try again');
  expect((await expectGaplessNote(app)).durationSec).toBeGreaterThan(2);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a silent input is reported and is not transcribed', async ({app, page}) => {
  await openVoice(app, {microphoneSignal: 'silence'});
  await recordNote(app);
  await expect(app.getText(/^The microphone is silent/)).toBeVisible();
  await expectNoAxeViolations(page);
  await openNoteInLog(app);
  await expect(app.getText('No speech was found in this recording.')).toBeVisible();
});

test('a failed transcription is retried, edited and found by search', async ({app, page}) => {
  await openVoice(app, {transcriber: 'unavailable'});
  await recordNote(app);
  await openNoteInLog(app);
  await expect(app.getText('Transcription failed. The recording is kept.')).toBeVisible();
  await app.setDevSwitch('transcriber', 'scripted');
  await app.tapButton('Retry');
  const transcript = page.getByRole('textbox', {name: 'Transcript'});
  await expect(transcript).toHaveValue(SCRIPTED_TRANSCRIPT);
  await transcript.fill('Helicopter overhead');
  await app.closeSheetWith('Save');
  await page.getByLabel('Search').fill('camera');
  await expect(app.getLogRows()).toHaveCount(0);
  await page.getByLabel('Search').fill('helicopter');
  await expect(app.getLogRows()).toHaveCount(1);
});

for (const [processLocally, expectedStarts] of [
  [undefined, []],
  [false, [true]],
]) {
  test(`a recognizer whose processLocally is ${processLocally} never starts remotely`, async ({
    app,
    page,
  }) => {
    await page.addInitScript(initialValue => {
      window.recognitionStarts = [];
      window.SpeechRecognition = function () {
        this.processLocally = initialValue;
        this.stop = () => {};
        this.start = () => {
          window.recognitionStarts.push(this.processLocally);
          this.onerror({error: 'language-not-supported'});
        };
      };
    }, processLocally);
    await openVoice(app, {transcriber: 'browser'});
    await recordNote(app);
    await expect(app.getText('Transcription failed')).toBeVisible();
    expect(await page.evaluate(() => window.recognitionStarts)).toEqual(expectedStarts);
  });
}

test('a note plays and seeks after Pro has ended', async ({app, page}) => {
  await openVoice(app);
  await recordNote(app);
  const [{durationSec, tcFrames, preRollTcFrames}] = await app.readEntries();
  await app.launchApp({tier: 'free'});
  await expect(app.getButton('Voice')).toContainText('Pro');
  await app.openTab('Log');
  await app.getLogRows().click();
  await expectPlayback(app);
  await expect(app.getButton('Play')).toBeVisible({timeout: 60_000});
  await expectNoAxeViolations(page);
  const slider = page.getByRole('slider', {name: 'Playback position'});
  const {x, width} = await slider.boundingBox();
  const mark = await page.getByTestId('press-mark').boundingBox();
  expect((mark.x + mark.width / 2 - x) / width).toBeCloseTo(
    subtractFrames(tcFrames, preRollTcFrames, '25') / 25 / durationSec,
    1,
  );
  await slider.click({position: {x: width / durationSec, y: 20}});
  await expect(slider).toHaveAttribute('aria-valuenow', '1');
});

test('undo restores playback, and a completed deletion leaves no audio file', async ({app}) => {
  await openVoice(app);
  await recordNote(app);
  await openNoteInLog(app);
  await app.tapButton('Delete', app.getSheet());
  await app.getButton('Undo').dispatchEvent('click');
  await app.getLogRows().click();
  await expectPlayback(app);
  await app.closeSheetWith('Delete');
  await expect.poll(() => listAudioFiles(app)).toEqual([]);
  await expect.poll(() => app.readEntries()).toEqual([]);
});

test('deleting the project leaves no audio file', async ({app}) => {
  await openVoice(app, {microphoneSignal: 'browser'});
  await recordNote(app);
  expect(await listAudioFiles(app)).toHaveLength(1);
  await app.tapButton('Back');
  await app.openTab('Projects');
  await app.tapButton('Options for Day 1');
  await app.tapButton('Delete', app.getSheet());
  await app.page.getByRole('textbox', {name: 'Type the project name to confirm'}).fill('Day 1');
  await app.closeSheetWith(/^Delete/);
  await expect.poll(() => listAudioFiles(app)).toEqual([]);
});
