import {readFile} from 'node:fs/promises';
import {expect, type Locator, type Page} from '@playwright/test';

/** User actions that several specs share, and access to the controls of dev/. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** `switches` are initial values of developer switches, such as `{tier: 'pro'}`. */
  async launchApp(switches = {}) {
    await this.page.goto(`/?${new URLSearchParams(switches)}`);
    await expect(this.page.getByRole('heading', {name: 'clapmark', exact: true})).toBeVisible();
  }

  /** Completes onboarding. */
  async launchWithProject({name = 'Day 1', frameRate = '25', ...switches} = {}) {
    await this.launchApp(switches);
    await this.submitProjectForm(name, frameRate);
    await expect(this.getButton('Clap')).toBeEnabled();
  }

  async launchWithSampleShoot({entryCount = 64, frameRate = '25', ...switches} = {}) {
    await this.launchApp(switches);
    await this.runDevAction('importSampleShoot', {entryCount, frameRate});
    await this.launchApp();
  }

  async submitProjectForm(name, frameRate = '25', form: Page | Locator = this.page) {
    await form.getByRole('textbox', {name: 'Project name'}).fill(name);
    await form
      .getByRole('combobox', {name: 'Frame rate'})
      .selectOption(frameRate.replace('DF', ''));
    if (frameRate.endsWith('DF')) {
      await form.getByRole('switch', {name: 'Drop-frame'}).check();
    }
    await this.tapButton('Create project', form);
  }

  getButton(name, scope: Page | Locator = this.page) {
    return scope.getByRole('button', {name, exact: true});
  }

  tapButton(name, scope: Page | Locator = this.page) {
    return this.getButton(name, scope).click();
  }

  /** Inactive screens stay mounted, so text is matched on visible elements only. */
  getText(text) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  getSheet() {
    return this.page.getByRole('dialog');
  }

  /** Taps a button of the open sheet and waits until the sheet has closed. */
  async closeSheetWith(name) {
    await this.tapButton(name, this.getSheet());
    await expect(this.getSheet()).toBeHidden();
  }

  openTab(name) {
    return this.page.getByRole('tab', {name, exact: true}).click();
  }

  getTimecode() {
    return this.page.getByTestId('timecode').filter({visible: true});
  }

  getLogRows() {
    return this.page.getByTestId('log-row');
  }

  /** From Clock: opens the slate, claps and returns. */
  async slateClaps(clapCount = 1) {
    const previousCount = (await this.readEntries()).length;
    await this.tapButton('Clap');
    for (let index = 0; index < clapCount; index++) {
      await this.page.getByTestId('slate').click();
    }
    await expect.poll(() => this.readEntries()).toHaveLength(previousCount + clapCount);
    await this.tapButton('Close');
  }

  /** From Clock. */
  async writeNote(text) {
    await this.tapButton('Note');
    await this.page.getByRole('textbox', {name: 'Note text'}).fill(text);
    await this.closeSheetWith('Save');
  }

  /** From Clock. */
  async setScene(scene) {
    await this.tapButton(/^Scene .*, change$/);
    await this.page.getByRole('textbox', {name: 'Scene'}).fill(scene);
    await this.closeSheetWith('Save');
  }

  /** From Clock. */
  async markGoodTake() {
    await this.tapButton('Marker');
    await this.tapButton('Good Take');
    await expect(this.getButton('Undo')).toBeVisible();
    await this.tapButton('Back');
  }

  async swipeBy(locator: Locator, distanceX, distanceY) {
    await locator.hover();
    const {x, y, width, height} = await locator.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + distanceX, y + height / 2 + distanceY, {steps: 12});
    await this.page.mouse.up();
  }

  /** Resolves to the file that `shareFile` sends to the share sheet. */
  async receiveSharedFile(shareFile) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', {timeout: 60_000}),
      shareFile(),
    ]);
    return {fileName: download.suggestedFilename(), bytes: await readFile(await download.path())};
  }

  /** Resolves to the stored entries of all projects, oldest first within each. */
  async readEntries() {
    const jsonByKey = await this.runDevAction('readRecords', 'entry:');
    return Object.values<string>(jsonByKey)
      .map(json => JSON.parse(json))
      .filter(Boolean)
      .sort((a, b) => a.sequenceNumber - b.sequenceNumber);
  }

  setDevSwitch(name, value) {
    return this.page.evaluate(args => window.clapmarkDev.setDevSwitch(...args), [name, value]);
  }

  runDevAction(...actionArgs) {
    return this.page.evaluate(args => window.clapmarkDev.runDevAction(...args), actionArgs);
  }
}
