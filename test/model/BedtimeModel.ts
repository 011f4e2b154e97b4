import type {Night, Pause} from '../../src/domain/types';

export const MINUTE_MS = 60_000;
export const RING_WINDOW_MS = 180 * MINUTE_MS;

interface ModelSchedule {
  id: string;
  time: string;
  days: number[];
  lockMinutes: number;
}

export interface ExpectedBedtime {
  startMs: number;
  lockEndMs: number;
}

function formatDate(date: Date): string {
  const utcMs = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(utcMs).toISOString().slice(0, 10);
}

/** What the user asked for, and the bedtimes that follow. It shares no code with the app. */
export class BedtimeModel {
  /** In creation order. */
  schedules: ModelSchedule[] = [];
  skippedIds = new Set<string>();
  shiftMinutesById = new Map<string, number>();
  pause: Pause | null = null;
  premiumEndMs = 0;

  /** Returns the bedtimes of the next 250 days that must ring, in time order. */
  listBedtimes(now: Date, recordedNights: Night[]): ExpectedBedtime[] {
    const bedtimes: ExpectedBedtime[] = [];
    for (let dayOffset = -2; dayOffset < 250; dayOffset += 1) {
      const day = new Date(now);
      day.setHours(12);
      day.setDate(day.getDate() + dayOffset);
      this.schedules.forEach((schedule, index) => {
        const id = `${schedule.id}:${formatDate(day)}`;
        const startMs = this.getStartMs(schedule, day, id);
        const isRinging =
          schedule.days.includes(day.getDay()) &&
          startMs > now.getTime() &&
          (index === 0 || startMs < this.premiumEndMs) &&
          !this.skippedIds.has(id) &&
          !this.isPaused(formatDate(day)) &&
          !recordedNights.some(
            night =>
              night.id === id ||
              Math.abs(Date.parse(night.scheduledAt) - startMs) <
                RING_WINDOW_MS,
          );
        if (isRinging) {
          const lockEndMs = startMs + schedule.lockMinutes * MINUTE_MS;
          bedtimes.push({startMs, lockEndMs});
        }
      });
    }
    return bedtimes.sort((a, b) => a.startMs - b.startMs);
  }

  private getStartMs(schedule: ModelSchedule, day: Date, id: string): number {
    const [hour, minute] = schedule.time.split(':').map(Number);
    const start = new Date(
      day.getFullYear(),
      day.getMonth(),
      day.getDate() + (hour < 6 ? 1 : 0),
      hour,
      minute,
    );
    return start.getTime() + (this.shiftMinutesById.get(id) ?? 0) * MINUTE_MS;
  }

  private isPaused(date: string): boolean {
    const {pause} = this;
    return pause !== null && pause.firstDate <= date && date <= pause.lastDate;
  }
}
