import type { Supplement } from '@/types/entries';

export function isSameSupplement(name: string, other: string): boolean {
  return name.trim().toLowerCase() === other.trim().toLowerCase();
}

/** The first entry of each supplement, however its name was capitalised. */
export function distinctSupplements(entries: Supplement[]): Supplement[] {
  return entries.filter(
    (entry) => entries.find((other) => isSameSupplement(entry.name, other.name)) === entry
  );
}
