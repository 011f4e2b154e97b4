import type {ReactElement} from 'react';
import type {PermissionStatus} from '../../../src/domain/types';
import type {BillingMode} from '../../../test/fakes/createFakeBilling';
import {SUPPORTED_PERMISSIONS} from '../../../test/fakes/createFakePermissions';
import {SCENARIOS, type ScenarioName} from '../../scenarios/scenarios';
import type {PreviewOptions} from '../options';
import {PERMISSION_LABELS} from '../permissionLabels';
import {Section, Segments, Select, Toggle} from './controls';
import type {SectionProps} from './Panel';

/** The other permissions are settings without a prompt. */
const PROMPTED_PERMISSIONS = ['notifications', 'camera', 'screenTime'];

const STORE_MODE_LABELS: Record<Exclude<BillingMode, 'offline'>, string> = {
  succeed: 'Succeeds',
  cancel: 'Is cancelled',
  fail: 'Fails',
  hang: 'Hangs',
  loading: 'Never loads plans',
  unavailable: 'Is unavailable',
};

export function ScenarioSection({
  options,
  onOptionsChange,
}: SectionProps): ReactElement {
  return (
    <Section title="Scenario">
      <div className="actions">
        <select
          aria-label="Scenario"
          value={options.scenario}
          onChange={({target}) =>
            onOptionsChange({scenario: target.value as ScenarioName})
          }>
          {Object.entries(SCENARIOS).map(([name, {label}]) => (
            <option key={name} value={name}>
              {label}
            </option>
          ))}
        </select>
        <button onClick={() => onOptionsChange({scenario: options.scenario})}>
          Restart
        </button>
      </div>
    </Section>
  );
}

export function DeviceSection({
  simulator,
  options,
  onOptionsChange,
}: SectionProps): ReactElement {
  const {deviceSettings, screenReader} = simulator.phone;
  const lastAnnouncement = screenReader.announcements.at(-1);
  return (
    <Section title="Phone">
      <Segments<PreviewOptions['platform']>
        label="Platform"
        choices={{ios: 'iOS', android: 'Android'}}
        value={options.platform}
        onChange={platform => onOptionsChange({platform})}
      />
      <Segments<PreviewOptions['size']>
        label="Screen width"
        choices={{'320x568': '320', '390x844': '390', '430x932': '430'}}
        value={options.size}
        onChange={size => onOptionsChange({size})}
      />
      <Toggle
        label="Text at 200%"
        value={options.textScale === 2}
        onChange={isLarge => onOptionsChange({textScale: isLarge ? 2 : 1})}
      />
      <Toggle
        label="24-hour clock"
        value={deviceSettings.getLocaleSettings().uses24HourClock}
        onChange={uses24HourClock =>
          simulator.changeSystemSetting(() =>
            deviceSettings.setLocale({uses24HourClock}),
          )
        }
      />
      <Toggle
        label="Screen reader"
        value={screenReader.isEnabledSync()}
        onChange={isEnabled =>
          simulator.changeSystemSetting(() =>
            screenReader.setEnabled(isEnabled),
          )
        }
      />
      {screenReader.isEnabledSync() && lastAnnouncement && (
        <p className="note">“{lastAnnouncement}”</p>
      )}
    </Section>
  );
}

export function PermissionSection({simulator}: SectionProps): ReactElement {
  const {permissions, platform} = simulator.phone;
  return (
    <Section title="Permissions">
      {SUPPORTED_PERMISSIONS[platform].map(kind => (
        <Segments<PermissionStatus>
          key={kind}
          label={PERMISSION_LABELS[kind]}
          choices={{
            ...(PROMPTED_PERMISSIONS.includes(kind) && {undetermined: 'Ask'}),
            denied: 'Off',
            granted: 'On',
          }}
          value={permissions.getStatusSync(kind)}
          onChange={status =>
            simulator.changeSystemSetting(() =>
              permissions.setStatus(kind, status),
            )
          }
        />
      ))}
    </Section>
  );
}

export function FaultSection({simulator}: SectionProps): ReactElement {
  const {connectivity, phone} = simulator;
  const {notifier, storage} = phone;
  return (
    <Section title="Store and faults">
      <Select<BillingMode>
        label="A purchase"
        choices={STORE_MODE_LABELS}
        value={connectivity.getStoreMode()}
        onChange={connectivity.setStoreMode}
      />
      <Toggle
        label="Offline"
        value={connectivity.isOffline()}
        onChange={connectivity.setOffline}
      />
      <Toggle
        label="Storage fails"
        value={storage.failsReads || storage.failsWrites}
        onChange={fails =>
          Object.assign(storage, {failsReads: fails, failsWrites: fails})
        }
      />
      <Toggle
        label="Scheduling fails"
        value={notifier.failsScheduling}
        onChange={failsScheduling => Object.assign(notifier, {failsScheduling})}
      />
    </Section>
  );
}
