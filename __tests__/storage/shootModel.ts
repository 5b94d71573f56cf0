// A reference model of what the user was told, checked against the services under storage faults.
import {createDevFilePicker} from '../../dev/fakes/filePicker';
import {createRandom} from '../../dev/random';
import {MARKER_TYPES} from '../../services/log';
import {selectProjects} from '../../services/projects';
import {launchApp} from '../support/testDevice';

export const FAULT_KINDS = ['failBefore', 'failAfter', 'killBefore', 'killAfter', 'fullDisk'];
const ABSENT = 'absent';
const PRESENT = 'present';

function describeEntry({type, tcFrames, clapNumber, text, durationSec}) {
  // A transcript arrives by itself, so the text of a voice note is not part of the model.
  return JSON.stringify([type, tcFrames, clapNumber, type === 'voice' ? durationSec : text]);
}

export async function createShootModel(seed) {
  const random = createRandom(seed);
  let app = await launchApp();
  await app.settings.updateSettings({preRollSec: 1});
  const {device} = app;
  /** The states that each project ID and entry ID may have. A confirmed action leaves exactly one. */
  const allowedStates = new Map();
  const confirmedClaps = new Set();
  let fault = null;

  device.interceptMutation = async (kind, runMutation) => {
    if (fault?.isKilled) {
      return new Promise(() => undefined);
    }
    const remainingCount = fault ? fault.remainingCount-- : Infinity;
    if (
      fault?.kind === 'fullDisk' ? remainingCount > 0 || kind === 'remove' : remainingCount !== 0
    ) {
      return runMutation();
    }
    const current = Object.assign(fault, {hasFired: true, isKilled: fault.kind.startsWith('kill')});
    if (current.kind.endsWith('After')) {
      await runMutation();
    }
    return current.isKilled
      ? new Promise(() => undefined)
      : Promise.reject(new Error('injected fault'));
  };

  /** Runs all work that does not wait for a later timer. Resolves to null unless `promise` resolved. */
  async function settleTask(promise) {
    let outcome = null;
    let unexpectedError = null;
    promise.then(
      value => (outcome = {value}),
      error => (unexpectedError = fault?.hasFired ? null : error),
    );
    await jest.advanceTimersByTimeAsync(1);
    if (unexpectedError || (!outcome && !fault?.hasFired)) {
      throw unexpectedError ?? new Error('a task did not settle although no fault fired');
    }
    return outcome;
  }

  /** An unconfirmed change may or may not have been stored. */
  function recordChange(id, state, isConfirmed) {
    allowedStates.set(id, isConfirmed ? [state] : [...allowedStates.get(id), state]);
  }

  function recordEntry(entry) {
    if (entry) {
      expect(allowedStates.has(entry.id)).toBe(false);
      recordChange(entry.id, describeEntry(entry), true);
    }
    if (entry?.clapNumber) {
      expect(confirmedClaps).not.toContain(`${entry.projectId}/${entry.clapNumber}`);
      confirmedClaps.add(`${entry.projectId}/${entry.clapNumber}`);
    }
  }

  async function pickEntry(projectId) {
    return random.pickItem(
      (await app.log.readEntries(projectId)).filter(entry => allowedStates.has(entry.id)),
    );
  }

  async function restartApp() {
    jest.clearAllTimers();
    app = await launchApp(device, {
      filePicker: createDevFilePicker(
        device.fileSystem,
        async () => device.sharedFiles.pop().bytes,
      ),
    });
    await jest.advanceTimersByTimeAsync(1);
  }

  const actions = {
    async createProject() {
      const outcome = await settleTask(
        app.projects.createProject({name: String(random.getUniform()), fps: 25, dropFrame: false}),
      );
      if (outcome) {
        recordChange(outcome.value.id, PRESENT, true);
      }
    },
    async logClap(projectId) {
      recordEntry(
        (await settleTask(app.log.logClap(projectId, app.clock.createTimestamp('25'))))?.value,
      );
    },
    async logNote(projectId) {
      const input = {text: String(random.getUniform()), scene: '1', take: '1'};
      recordEntry(
        (await settleTask(app.log.logNote(projectId, app.clock.createTimestamp('25'), input)))
          ?.value,
      );
    },
    async logMarker(projectId) {
      const marker = (await settleTask(app.log.logMarker(projectId, random.pickItem(MARKER_TYPES))))
        ?.value;
      recordEntry(marker?.entry);
      if (marker && random.getUniform() < 0.3) {
        await settleTask(app.log.undoMarker(marker));
        recordChange(marker.entry.id, ABSENT, !fault?.hasFired);
      }
    },
    async recordVoice() {
      const {recorder, store} = app.voice;
      const previousEntry = store.getState().savedEntry;
      const stopListening = recorder.startListening();
      for (const runStep of [
        () => recorder.startRecording(app.getProject()),
        recorder.stopRecording,
        stopListening,
      ]) {
        await jest.advanceTimersByTimeAsync(150);
        runStep();
      }
      await jest.advanceTimersByTimeAsync(1);
      const isSaved = store.getState().savedEntry !== previousEntry;
      expect(isSaved || fault?.hasFired).toBe(true);
      recordEntry(isSaved ? store.getState().savedEntry : null);
    },
    setScene: projectId =>
      settleTask(app.projects.setScene(projectId, String(random.getInteger(1, 4)))),
    async editEntry(projectId) {
      const entry = await pickEntry(projectId);
      const text = String(random.getUniform());
      if (entry) {
        const outcome = await settleTask(app.log.editEntry(entry.id, {text}));
        recordChange(entry.id, describeEntry({...entry, text}), outcome);
      }
    },
    async copyThroughBackup(projectId) {
      const outcome =
        (await settleTask(app.backup.shareBackup(projectId))) &&
        (await settleTask(app.backup.restoreBackup()));
      if (outcome) {
        recordChange(outcome.value.id, PRESENT, true);
        const entries = await app.log.readEntries(outcome.value.id);
        expect(entries).toHaveLength((await app.log.readEntries(projectId)).length);
        entries.forEach(recordEntry);
      }
    },
    async deleteEntry(projectId) {
      const entry = await pickEntry(projectId);
      if (!entry) {
        return;
      }
      const presentStates = allowedStates.get(entry.id).filter(state => state !== ABSENT);
      const outcome = await settleTask(app.log.deleteEntry(entry));
      // A deletion that could not be recorded is reverted by a kill during its undo period.
      recordChange(entry.id, ABSENT, !fault?.hasFired);
      if (outcome && random.getUniform() < 0.4) {
        const isRestored = await settleTask(app.log.restoreEntry(entry));
        allowedStates.set(entry.id, isRestored ? presentStates : [...presentStates, ABSENT]);
      }
    },
    waitForTimers: () => jest.advanceTimersByTimeAsync(6000),
    selectProject: () =>
      settleTask(
        app.projects.selectProject(
          random.pickItem(selectProjects(app.projects.store.getState())).id,
        ),
      ),
    restartApp,
    async deleteProject(projectId) {
      recordChange(projectId, ABSENT, await settleTask(app.projects.deleteProject(projectId)));
    },
  };

  async function verifyAfterRestart() {
    await restartApp();
    const projects = selectProjects(app.projects.store.getState());
    const entries = (await Promise.all(projects.map(({id}) => app.log.readEntries(id)))).flat();
    const actualStates = new Map([
      ...projects.map(({id}) => [id, PRESENT]),
      ...entries.map(entry => [entry.id, describeEntry(entry)]),
    ]);
    const isInDeletedProject = id =>
      id.includes('/') && allowedStates.get(id.split('/')[0]).includes(ABSENT);
    const violations = [...allowedStates].filter(
      ([id, states]) => !isInDeletedProject(id) && !states.includes(actualStates.get(id) ?? ABSENT),
    );
    const files = await device.fileSystem.listFiles('/data');
    const getFile = entry => `/data/${entry.audioPath}`;
    expect({
      violations,
      orphanFiles: files.filter(file => !entries.some(entry => getFile(entry) === file)),
      orphanKeys: [...device.storedValues.keys()].filter(
        key => key.startsWith('entry:') && !actualStates.has(key.slice('entry:'.length)),
      ),
      entriesWithoutAudio: entries.filter(
        entry =>
          entry.audioPath &&
          allowedStates.has(entry.id) &&
          !isInDeletedProject(entry.id) &&
          !files.includes(getFile(entry)),
      ),
    }).toEqual({violations: [], orphanFiles: [], orphanKeys: [], entriesWithoutAudio: []});
  }

  await restartApp();
  return {
    random,
    actionNames: Object.keys(actions),
    verifyAfterRestart,
    /** Injects `faultKind` at the action's mutation with `mutationIndex`. Resolves to whether the fault fired. */
    async runAction(name, faultKind, mutationIndex) {
      const projectId = app.getProject()?.id;
      if (projectId && !allowedStates.has(projectId)) {
        recordChange(projectId, PRESENT, true);
      }
      fault = faultKind && {kind: faultKind, remainingCount: mutationIndex};
      await actions[projectId ? name : 'createProject'](projectId);
      const {hasFired = false, isKilled} = fault ?? {};
      fault = null;
      if (isKilled) {
        await verifyAfterRestart();
      }
      return hasFired;
    },
  };
}
