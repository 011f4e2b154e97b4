import {selectNightDate} from '../../src/redux/selectors/device';
import type {AppStore} from '../../src/redux/types';
import {buildPersistedState} from '../builders';
import {createTestPhone, getStoredNights} from '../createTestPhone';
import type {FakePhone} from '../fakes/createFakePhone';
import {launchStore} from '../launchStore';
import {
  BedtimeModel,
  type ExpectedBedtime,
  MINUTE_MS,
  RING_WINDOW_MS,
} from './BedtimeModel';

const PLANNED_NIGHT_COUNT = 14;
const MAX_PENDING_COUNT = 60;

/** The monitor extension evaluates the windows with this tolerance. */
const LOCK_TOLERANCE_MS = MINUTE_MS;

/** Runs the real store and reconciler on a fake phone, beside the model. */
export class Simulation {
  model = new BedtimeModel();
  phone: FakePhone;
  store: AppStore;

  /** What must ring, as of the last time that the user had the app open. */
  private bedtimes: ExpectedBedtime[] = [];
  private ringingStartMs: number | null = null;
  private resolvedIds = new Set<string>();

  constructor(options: {platform: 'ios' | 'android'; now: string}) {
    const state = buildPersistedState({schedules: []});
    this.phone = createTestPhone({...options, state});
    this.phone.onLaunchRequest(async launchOptions => {
      this.store = await launchStore(this.phone, launchOptions);
    });
  }

  get nowMs() {
    return this.phone.clock.now().getTime();
  }

  get nightDate() {
    return selectNightDate(this.store.getState());
  }

  /** Opens the app, runs `action` in it, and updates what is expected. */
  async useApp(action: () => unknown = () => {}) {
    const {phone} = this;
    if (phone.getProcess()) {
      phone.lifecycle.setForeground(false);
      phone.lifecycle.setForeground(true);
    } else {
      this.store = await launchStore(phone);
    }
    await phone.clock.advanceBy(0);
    await action();
    await phone.clock.advanceBy(0);

    const nights = getStoredNights(phone);
    const ringingNight = nights.find(night => night.state === 'ringing');
    this.ringingStartMs = ringingNight
      ? Date.parse(ringingNight.scheduledAt)
      : null;
    this.bedtimes = this.model.listBedtimes(phone.clock.now(), nights);
    await this.expectIdempotentReconcile();
  }

  /** Lets time pass, and checks every ring that was delivered or due. */
  async wait(durationMs: number) {
    const {clock, notifier} = this.phone;
    const startMs = this.nowMs;
    notifier.deliveries.length = 0;
    await clock.advanceBy(durationMs);

    const ringTimes = notifier.deliveries
      .filter(({alert}) => alert !== 'notice')
      .map(({deliveredAt}) => deliveredAt.getTime());
    const dueTimes = this.bedtimes
      .slice(0, PLANNED_NIGHT_COUNT)
      .map(bedtime => bedtime.startMs)
      .filter(timeMs => timeMs > startMs && timeMs <= this.nowMs);
    const silentTimes = dueTimes.filter(timeMs => !ringTimes.includes(timeMs));
    const strayTimes = ringTimes.filter(timeMs => !this.mayRing(timeMs));
    expect({
      silentBedtimes: silentTimes.map(timeMs => new Date(timeMs)),
      strayRings: strayTimes.map(timeMs => new Date(timeMs)),
      duplicateRingCount: ringTimes.length - new Set(ringTimes).size,
    }).toEqual({silentBedtimes: [], strayRings: [], duplicateRingCount: 0});
  }

  /** Waits until `offsetMinutes` after the next bedtime, with the app in the background. */
  async waitForBedtime(offsetMinutes: number) {
    const bedtime = this.bedtimes.find(({startMs}) => startMs > this.nowMs);
    const targetMs = (bedtime?.startMs ?? 0) + offsetMinutes * MINUTE_MS;
    this.phone.lifecycle.setForeground(false);
    await this.wait(Math.max(0, targetMs - this.nowMs));
  }

  /** Missed, skipped and paused nights that the clock has moved back over are dropped by design. */
  forgetNightsAfter(timeMs: number) {
    for (const night of getStoredNights(this.phone)) {
      if (night.inBedAt === null && Date.parse(night.scheduledAt) > timeMs) {
        this.resolvedIds.delete(night.id);
      }
    }
  }

  expectInvariants() {
    const {notifier, appLocker, crashReporter} = this.phone;
    const nights = getStoredNights(this.phone);
    const ids = nights.map(night => night.id);

    expect(crashReporter.errors).toEqual([]);
    expect(notifier.getPending().length).toBeLessThanOrEqual(MAX_PENDING_COUNT);
    expect(ids).toEqual([...new Set(ids)]);
    expect([...this.resolvedIds].filter(id => !ids.includes(id))).toEqual([]);
    expect(
      nights.filter(night => night.state === 'ringing').length,
    ).toBeLessThanOrEqual(1);
    if (!this.mayLock()) {
      expect(appLocker.getShieldTitle()).toBeNull();
    }
    nights
      .filter(night => night.state !== 'ringing')
      .forEach(night => this.resolvedIds.add(night.id));
  }

  private mayRing(timeMs: number) {
    return [
      this.ringingStartMs,
      ...this.bedtimes.map(({startMs}) => startMs),
    ].some(
      startMs =>
        startMs !== null &&
        timeMs >= startMs &&
        timeMs < startMs + RING_WINDOW_MS,
    );
  }

  private mayLock() {
    const recordedWindows = getStoredNights(this.phone).map(night => ({
      startMs: Date.parse(night.lockStart),
      lockEndMs: Date.parse(night.lockEnd),
    }));
    const plannedWindows = this.bedtimes.filter(
      ({startMs}) => startMs < this.model.premiumEndMs,
    );
    return [...recordedWindows, ...plannedWindows].some(
      ({startMs, lockEndMs}) =>
        this.nowMs >= startMs - LOCK_TOLERANCE_MS &&
        this.nowMs <= lockEndMs + LOCK_TOLERANCE_MS,
    );
  }

  private async expectIdempotentReconcile() {
    const {notifier, appLocker} = this.phone;
    notifier.calls.length = 0;
    appLocker.calls.length = 0;

    await this.store.dispatch((_dispatch, _getState, {reconciler}) =>
      reconciler.reconcileDevice(),
    );

    expect([...notifier.calls, ...appLocker.calls]).toEqual([]);
  }
}
