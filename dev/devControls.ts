// Switches and actions for development. Each appears in the developer panel and on `window.clapmarkDev`;
// a switch can also be set by a URL query parameter of the same name.
import {createStore, type StoreApi} from 'zustand/vanilla';

interface DevSwitch {
  label: string;
  options: readonly string[];
  store: StoreApi<string>;
}

interface DevAction {
  /** Null keeps the action out of the panel. */
  label: string | null;
  runAction(...args: never[]): unknown;
}

export const devSwitches = new Map<string, DevSwitch>();
export const devActions = new Map<string, DevAction>();

/** Declares a switch that persists across reloads. The first option is the default. */
export function defineDevSwitch<const Value extends string>(
  name: string,
  label: string,
  options: readonly Value[],
): StoreApi<Value> {
  const storageKey = `clapmarkDev.${name}`;
  const requestedValue =
    new URLSearchParams(window.location.search).get(name) ?? localStorage.getItem(storageKey);
  const store = createStore<Value>(
    () => options.find(option => option === requestedValue) ?? options[0],
  );
  localStorage.setItem(storageKey, store.getState());
  store.subscribe(value => localStorage.setItem(storageKey, value));
  devSwitches.set(name, {label, options, store: store as StoreApi<string>});
  return store;
}

/** Declares an action. The panel calls it without arguments. */
export function defineDevAction(
  name: string,
  label: string | null,
  runAction: DevAction['runAction'],
): void {
  devActions.set(name, {label, runAction});
}

function setDevSwitch(name: string, value: string): void {
  const devSwitch = devSwitches.get(name);
  if (!devSwitch?.options.includes(value)) {
    throw new Error(`name and value must identify a switch option, received ${name}=${value}`);
  }
  devSwitch.store.setState(value);
}

function runDevAction(name: string, ...args: unknown[]): unknown {
  const action = devActions.get(name);
  if (!action) {
    throw new Error(`name must identify an action, received ${name}`);
  }
  return action.runAction(...(args as never[]));
}

declare global {
  interface Window {
    clapmarkDev: {setDevSwitch: typeof setDevSwitch; runDevAction: typeof runDevAction};
  }
}

window.clapmarkDev = {setDevSwitch, runDevAction};
