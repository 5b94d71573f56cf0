import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {devActions, devSwitches} from '../devControls';

function SwitchControl({name}: {name: string}): ReactNode {
  const {label, options, store} = devSwitches.get(name)!;
  return (
    <label>
      {label}
      <select value={useStore(store)} onChange={event => store.setState(event.target.value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function DeveloperPanel(): ReactNode {
  return (
    <>
      <h2>Developer panel</h2>
      {[...devSwitches.keys()].map(name => (
        <SwitchControl key={name} name={name} />
      ))}
      {[...devActions.values()].map(
        ({label, runAction}) =>
          label && (
            <button key={label} onClick={() => runAction()}>
              {label}
            </button>
          ),
      )}
    </>
  );
}
