import type {ReactElement} from 'react';
import {SUPPORTED_PERMISSIONS} from '../../../test/fakes/createFakePermissions';
import {PERMISSION_LABELS} from '../permissionLabels';
import type {Simulator} from '../phone/createSimulator';

export function SettingsScreen({
  simulator,
}: {
  simulator: Simulator;
}): ReactElement {
  const {permissions, platform} = simulator.phone;
  return (
    <section className="system-screen" aria-label="System settings">
      <header className="system-header">
        <h1>Settings</h1>
        <button onClick={simulator.openApp}>Back to Bedward</button>
      </header>
      <h2 className="group-title">Allow Bedward to use</h2>
      <div className="group">
        {SUPPORTED_PERMISSIONS[platform].map(kind => (
          <label key={kind}>
            {PERMISSION_LABELS[kind]}
            <input
              type="checkbox"
              role="switch"
              checked={permissions.getStatusSync(kind) === 'granted'}
              onChange={({target}) =>
                simulator.changeSystemSetting(() =>
                  permissions.setStatus(
                    kind,
                    target.checked ? 'granted' : 'denied',
                  ),
                )
              }
            />
          </label>
        ))}
      </div>
    </section>
  );
}
