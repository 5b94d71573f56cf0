// The browser tests load each library's web build. This test loads the builds that a phone uses.
import 'react-native-gesture-handler/jestSetup';
import {act, create} from 'react-test-renderer';
import App from '../../App';
import {createFakeDevice} from '../../dev/fakes/device';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

let renderer;

function advanceTime() {
  return act(() => jest.advanceTimersByTimeAsync(500));
}

function listTexts(element) {
  return element.findAllByType('Text').flatMap(text => text.props.children);
}

function getAccessibleName(element) {
  return element.props['aria-label'] ?? listTexts(element).join('');
}

/** Calls a handler of the last mounted control that has the accessible name `label`. */
async function dispatchEvent(label, handlerName, value?) {
  const control = renderer.root
    .findAll(element => element.props[handlerName] && getAccessibleName(element) === label)
    .at(-1);
  if (!control) {
    throw new Error(`no control has the label ${label} and the handler ${handlerName}`);
  }
  await act(async () => {
    control.props[handlerName](value);
  });
  await advanceTime();
}

test('a new user creates a project, writes a note and finds it in the log', async () => {
  // react-native-modal uses the deprecated InteractionManager.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const logError = jest.spyOn(console, 'error');
  await act(async () => {
    renderer = create(<App adapters={createFakeDevice().createAdapters()} />);
  });
  await advanceTime();

  await dispatchEvent('Project name', 'onChangeText', 'Day 1');
  await dispatchEvent('Create project', 'onPress');
  await dispatchEvent('Clap', 'onPress');
  await dispatchEvent('Close', 'onPress');
  await dispatchEvent('Note', 'onPress');
  await dispatchEvent('Note text', 'onChangeText', 'Wind on the microphone');
  await dispatchEvent('Save', 'onPress');
  await dispatchEvent('Log', 'onPress');

  expect(listTexts(renderer.root)).toEqual(
    expect.arrayContaining(['Wind on the microphone', 'Export']),
  );
  expect(logError).not.toHaveBeenCalled();
  await act(async () => renderer.unmount());
});
