import type {LocalDate} from '../../src/domain/types';
import type {PersistedState} from '../../src/redux/persistence/rowFormat';
import type {PermissionStatuses} from '../../test/fakes/createFakePermissions';
import type {FakePhone} from '../../test/fakes/createFakePhone';

/** A phone in a given state, just before the app is launched. */
export interface Scenario {
  label: string;
  /** Local wall time at launch, `HH:MM`. The default is 21:14. */
  time?: string;
  /** A permission that is absent here is granted. */
  permissions?: PermissionStatuses;
  /** Returns what the app has stored. Without it, storage is empty. */
  buildState?(today: LocalDate): PersistedState;
  /** Runs after storage is seeded. */
  preparePhone?(phone: FakePhone): void;
}
