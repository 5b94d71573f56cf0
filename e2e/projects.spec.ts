import {expect, test} from './support/test';

async function openActions(app, name) {
  await app.openTab('Projects');
  await app.getButton(`Options for ${name}`).last().click();
}

test('onboarding reports an empty or over-long name', async ({app, page}) => {
  await app.launchApp();
  await app.submitProjectForm('  ');
  await expect(page.getByRole('alert')).toHaveText('Enter a project name.');
  await app.submitProjectForm('x'.repeat(81));
  await expect(page.getByRole('alert')).toHaveText('Too long. Use at most 80 characters.');
});

test('projects are created from the defaults, switched, archived and renamed under unique names', async ({
  app,
  page,
}) => {
  await app.launchWithProject();
  await app.openTab('Settings');
  await page.getByRole('combobox', {name: 'Default frame rate'}).selectOption('29.97');
  await page.getByRole('switch', {name: 'Drop-frame'}).click();
  await expect(page.getByRole('switch', {name: 'Drop-frame'})).toBeChecked();
  await app.openTab('Projects');
  await app.tapButton('Create project');
  const nameField = page.getByRole('textbox', {name: 'Project name'});
  await nameField.fill(' day 1 ');
  await app.tapButton('Create project', app.getSheet());
  await expect(page.getByRole('alert')).toHaveText('Another project already has this name.');
  await nameField.fill('Day 2');
  await app.closeSheetWith('Create project');
  await expect(app.getText('29.97 DF')).toBeVisible();

  await app.openTab('Projects');
  await app.tapButton(/^Day 1/);
  await expect(app.getText('25 fps')).toBeVisible();
  await openActions(app, 'Day 1');
  await app.closeSheetWith('Archive');
  await openActions(app, 'Day 2');
  await app.tapButton('Rename');
  await nameField.fill('Day 1');
  await app.closeSheetWith('Save');
  await openActions(app, 'Day 1');
  await app.tapButton('Unarchive');
  await expect(page.getByRole('alert')).toContainText('already has this name');
});

test('deleting needs the typed name, and leaves Clock without a project', async ({app}) => {
  await app.launchWithProject();
  await app.writeNote('Plane');
  await openActions(app, 'Day 1');
  await app.tapButton('Delete');
  await expect(app.getButton('Delete')).toBeDisabled();
  await app.getSheet().getByRole('textbox').fill('day 1 ');
  await app.closeSheetWith('Delete');
  await app.launchApp();
  await expect(app.getText('Create a project to log')).toBeVisible();
  for (const name of ['Clap', 'Note', 'Voice', 'Marker', 'LTC out']) {
    await expect(app.getButton(name)).toBeDisabled();
  }
  expect(await app.readEntries()).toEqual([]);
});

test('while LTC runs, a change of project asks first if it changes the rate', async ({app}) => {
  await app.launchWithProject({tier: 'pro'});
  await app.tapButton('LTC out');
  await app.tapButton('Start');
  await app.tapButton('Back');
  await app.openTab('Projects');
  await app.tapButton('Create project');
  await app.submitProjectForm('Day 2', '24', app.getSheet());
  await expect(app.getSheet()).toContainText('LTC is running at 25 fps and will change to 24 fps.');
  await app.closeSheetWith('Continue');

  await openActions(app, 'Day 2');
  await app.tapButton('Archive');
  await expect(app.getSheet()).toContainText('LTC is running at 24 fps and will change to 25 fps.');
  await app.closeSheetWith('Close');

  for (const [answer, expectedRate] of [
    ['Cancel', '24 fps'],
    ['Continue', '25 fps'],
  ]) {
    await app.openTab('Projects');
    await app.tapButton(/^Day 1/);
    await app.closeSheetWith(answer);
    await app.openTab('Clock');
    await expect(app.getText(expectedRate)).toBeVisible();
    await expect(app.getButton('LTC running')).toBeVisible();
  }
});
