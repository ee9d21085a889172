import { millisecondsInDay, millisecondsInHour, minutesInHour } from 'date-fns/constants';

import type { DayKey, DayRange, Moment } from '@/types/time';

import { wallMs } from './moments';

/** Days since 1970, for arithmetic that no time zone can disturb. */
export function dayNumber(day: DayKey): number {
  return Date.parse(day) / millisecondsInDay;
}

/** `toISOString` is slow, and an analysis asks for the same few days thousands of times. */
const dayKeysByNumber = new Map<number, DayKey>();

function getDayKey(wallTimeMs: number): DayKey {
  const number = Math.floor(wallTimeMs / millisecondsInDay);
  let dayKey = dayKeysByNumber.get(number);
  if (!dayKey) {
    dayKey = new Date(number * millisecondsInDay).toISOString().slice(0, 10);
    dayKeysByNumber.set(number, dayKey);
  }
  return dayKey;
}

/** The diary day of a moment. Every screen, chart, report and rule gets its days from here. */
export function dayOf(moment: Moment, dayStartHour: number): DayKey {
  return getDayKey(wallMs(moment) - dayStartHour * millisecondsInHour);
}

export function calendarDateOf(moment: Moment): DayKey {
  return dayOf(moment, 0);
}

/** The first wall-clock time that `dayOf` puts on this day. */
export function dayStartWallMs(day: DayKey, dayStartHour: number): number {
  return Date.parse(day) + dayStartHour * millisecondsInHour;
}

/** The calendar date on which a diary day reaches this clock time. */
export function calendarDateWithin(day: DayKey, minutes: number, dayStartHour: number): DayKey {
  return minutes < dayStartHour * minutesInHour ? shiftDay(day, 1) : day;
}

export function shiftDay(day: DayKey, days: number): DayKey {
  return getDayKey(Date.parse(day) + days * millisecondsInDay);
}

export function daysBetween(from: DayKey, to: DayKey): number {
  return dayNumber(to) - dayNumber(from);
}

export function daysIn({ from, to }: DayRange): DayKey[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDay(from, index));
}

export function rangeEnding(to: DayKey, length: number): DayRange {
  return { from: shiftDay(to, 1 - length), to };
}

export function monthOf(day: DayKey): DayRange {
  const firstOf = (inMonth: DayKey): DayKey => `${inMonth.slice(0, 8)}01`;
  const from = firstOf(day);
  return { from, to: shiftDay(firstOf(shiftDay(from, 31)), -1) };
}

/** Consecutive ranges of at most `length` days that together cover the range. */
export function splitRange(range: DayRange, length: number): DayRange[] {
  const pieces: DayRange[] = [];
  for (let from = range.from; from <= range.to; from = shiftDay(from, length)) {
    const to = shiftDay(from, length - 1);
    pieces.push({ from, to: to < range.to ? to : range.to });
  }
  return pieces;
}
