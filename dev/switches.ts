import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Switch<Position extends string = string> {
  name: string;
  label: string;
  positions: readonly [Position, ...Position[]];
  get(): Position;
  set(position: Position): void;
}

export const SWITCHES_KEY = 'dev.switches';

export const usePositions = create<Record<string, string>>()(
  persist(() => ({}), { name: SWITCHES_KEY, storage: createJSONStorage(() => AsyncStorage) })
);

export const SWITCHES: Switch[] = [];

/** Adds a switch to the development panel. It starts at its first position. */
export function defineSwitch<const Position extends string>(
  name: string,
  label: string,
  positions: readonly [Position, ...Position[]]
): Switch<Position> {
  const defined: Switch<Position> = {
    name,
    label,
    positions,
    get: () => positions.find((one) => one === usePositions.getState()[name]) ?? positions[0],
    set: (position) => void usePositions.setState({ [name]: position }),
  };
  SWITCHES.push(defined);
  return defined;
}

export function resetSwitches(): void {
  for (const one of SWITCHES) one.set(one.positions[0]);
}
