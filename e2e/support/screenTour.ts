import {expect} from '@playwright/test';
import {createTranslation} from '../../translation';
import type {AppDriver} from './appDriver';

/** Opens every screen and sheet in the language of `locale`, and calls `visitScreen` with the name of each. */
export async function tourScreens(app: AppDriver, locale, visitScreen) {
  const {page} = app;
  const {t} = createTranslation([locale]);
  const tapButton = (key, options = {}) => app.getButton(t(key, options)).first().click();
  const openTab = name => app.openTab(t(`common.tabs.${name}`));
  const closeSheet = () => app.closeSheetWith(t('common.close'));
  const goBack = () => tapButton('common.back');

  async function showScreen(name) {
    if (await app.getSheet().isVisible()) {
      // A trial click waits for the sheet's animation to end.
      await app.getButton(t('common.close'), app.getSheet()).click({trial: true});
    }
    await visitScreen(name);
  }

  async function openScreen(name, key, leaveScreen, options = {}) {
    await tapButton(key, options);
    await showScreen(name);
    await leaveScreen?.();
  }

  await app.launchApp({transcriber: 'scripted'});
  await showScreen('onboarding');
  await openScreen('onboarding-error', 'projects.create');
  await app.launchWithSampleShoot();
  await showScreen('clock-free');
  await openScreen('source', 'clock.pill.phone', closeSheet);
  await openScreen('scene', 'clock.editScene', closeSheet, {
    scene: (await app.readEntries()).at(-1).scene,
  });
  await openScreen('note', 'clock.actions.note', closeSheet);
  await openScreen('slate', 'clock.actions.clap');
  await openScreen('slate-options', 'slate.options', closeSheet);
  await tapButton('common.close');

  await openScreen('paywall', 'clock.actions.marker');
  await openScreen('privacy', 'billing.privacy.title', goBack);
  await openScreen('terms', 'billing.terms.title', goBack);
  await tapButton('billing.buy');
  await openScreen('marker', 'log.types.goodTake', goBack);

  await tapButton('clock.actions.voice');
  await expect(
    app.getText(new RegExp(t('voice.preRollHeld', {seconds: '([3-9]|1\\d)', maxSeconds: 15}))),
  ).toBeVisible();
  await tapButton('voice.record');
  await expect(
    app.getText(new RegExp(t('voice.progress', {position: '0:(0[1-9]|1\\d)', duration: '2:00'}))),
  ).toBeVisible();
  await showScreen('voice');
  await tapButton('voice.stopRecording');
  await goBack();

  await openTab('Log');
  await expect(app.getLogRows().first()).toContainText(/\d:\d\d\D+\d+/);
  await showScreen('log');
  await app.getLogRows().first().click();
  await expect(app.getButton(t('voice.play'))).toBeEnabled();
  await showScreen('entry');
  await closeSheet();
  await tapButton('log.export');
  await page.getByRole('radio', {name: 'DaVinci Resolve'}).click();
  await showScreen('export');
  await app
    .getSheet()
    .getByRole('radio', {name: t('export.alignment.clap')})
    .click();
  await showScreen('export-clap');
  await closeSheet();

  await openTab('Projects');
  await showScreen('projects');
  await openScreen('project-create', 'projects.create', closeSheet);
  await openScreen('project-actions', 'projects.actions', null, {name: 'Harbour, Day 1'});
  await openScreen('project-delete', 'common.delete', closeSheet);
  await openTab('Settings');
  await showScreen('settings');

  await openScreen('sync-tools', 'clock.source.syncTools');
  await openScreen('typed-jam', 'sync.methods.jammedTyped', goBack);
  await tapButton('sync.methods.jammedCamera');
  await expect(app.getButton(t('sync.jam'))).toBeEnabled({timeout: 60_000});
  await showScreen('camera-jam');
  await goBack();
  for (const methodKey of ['sync.methods.jammedLtc', 'sync.rejam']) {
    await tapButton(methodKey);
    await expect(app.getButton(t('sync.jam'))).toBeEnabled({timeout: 60_000});
    await showScreen('cable-jam');
    await tapButton('sync.jam');
    await openTab('Settings');
    await app.runDevAction('advanceClock');
    await tapButton('clock.source.syncTools');
  }
  await showScreen('sync-drift');
  await goBack();

  await openTab('Clock');
  await tapButton('clock.actions.ltc');
  await tapButton('ltc.start');
  await expect(app.getText(t('ltc.sending.wired'))).toBeVisible();
  await showScreen('ltc');
  await goBack();
  await showScreen('clock');
  await app.setDevSwitch('audioRoute', 'speaker');
  await showScreen('clock-banner');
}
