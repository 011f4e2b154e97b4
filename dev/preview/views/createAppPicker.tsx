import {type ComponentType, type ReactElement, useState} from 'react';
import type {LockSelection} from '../../../src/domain/types';
import type {AppPickerProps} from '../../../src/services/types';
import {buildLockSelection} from '../../../test/builders';
import type {FakeAppLocker} from '../../../test/fakes/createFakeAppLocker';
import {PickerSheet} from './PickerSheet';

/** An entry with an `appCount` of 0 is a category. */
const ENTRIES = [
  {name: 'Games', appCount: 0, hue: 265},
  {name: 'Entertainment', appCount: 0, hue: 350},
  {name: 'Social', appCount: 1, hue: 335},
  {name: 'Videos', appCount: 1, hue: 5},
  {name: 'News', appCount: 1, hue: 210},
  {name: 'Shopping', appCount: 1, hue: 35},
  {name: '51 other apps', appCount: 51, hue: 160},
];
const GROUPS = {
  Categories: ENTRIES.filter(entry => entry.appCount === 0),
  Apps: ENTRIES.filter(entry => entry.appCount > 0),
};

/** The token, which is opaque to the app, lists the selected names. */
function selectEntries(names: string[]): LockSelection | null {
  const entries = ENTRIES.filter(entry => names.includes(entry.name));
  const appCount = entries.reduce((sum, entry) => sum + entry.appCount, 0);
  const categoryCount = entries.filter(entry => entry.appCount === 0).length;
  return entries.length > 0
    ? buildLockSelection({appCount, categoryCount, token: names.join(',')})
    : null;
}

export function createAppPicker(
  appLocker: FakeAppLocker,
): ComponentType<AppPickerProps> {
  return function AppPicker({onChange, onClose}): ReactElement {
    const [names, setNames] = useState(
      () => appLocker.getSelection()?.token.split(',') ?? [],
    );

    function toggleEntry(name: string): void {
      setNames(
        names.includes(name)
          ? names.filter(other => other !== name)
          : [...names, name],
      );
    }

    function saveSelection(): void {
      const selection = selectEntries(names);
      appLocker.setSelection(selection);
      onChange(selection);
      onClose();
    }

    return (
      <PickerSheet
        label="App picker"
        cancelLabel="Cancel"
        confirmLabel="Done"
        onCancel={onClose}
        onConfirm={saveSelection}>
        {Object.entries(GROUPS).map(([title, entries]) => (
          <section key={title}>
            <h2 className="group-title">{title}</h2>
            <div className="group">
              {entries.map(({name, hue}) => (
                <label key={name} className="app-entry">
                  <span
                    className="app-icon"
                    style={{color: `hsl(${hue} 75% 60%)`}}
                  />
                  {name}
                  <input
                    type="checkbox"
                    checked={names.includes(name)}
                    onChange={() => toggleEntry(name)}
                  />
                </label>
              ))}
            </div>
          </section>
        ))}
      </PickerSheet>
    );
  };
}
