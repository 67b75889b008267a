import { Clock } from '@wantaem/backend';
import {
  addMilliseconds,
  DAY_MS,
  getVanuatuDate,
  MINUTE_MS,
  VANUATU_UTC_OFFSET_MS,
} from '@wantaem/domain';

/** A stopped clock that the seed moves through the past days. */
export class SeedClock extends Clock {
  private readonly startTime = new Date();
  private time = this.startTime;

  override now(): Date {
    return this.time;
  }

  /** `dayOffset` counts from today, and `timeOfDay` is HH:MM. Both are in Vanuatu time. */
  resolveTime(dayOffset: number, timeOfDay: string): Date {
    const date = getVanuatuDate(addMilliseconds(this.startTime, dayOffset * DAY_MS));
    return addMilliseconds(`${date}T${timeOfDay}Z`, -VANUATU_UTC_OFFSET_MS);
  }

  setTime(dayOffset: number, timeOfDay: string): void {
    this.time = this.resolveTime(dayOffset, timeOfDay);
  }

  advanceMinutes(minutes: number): void {
    this.time = addMilliseconds(this.time, minutes * MINUTE_MS);
  }
}
