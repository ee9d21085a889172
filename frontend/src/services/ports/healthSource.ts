import type { HealthFault, HealthKind, HealthReading } from '@/types/health';
import type { DayRange } from '@/types/time';

export interface HealthAccess {
  store: 'ready' | 'missing' | 'outdated';
  /** Apple Health keeps refusals secret, so there every kind counts as granted. */
  granted: readonly HealthKind[];
}

/** The phone's health store, which is only ever read. */
export interface HealthSource {
  /** As the user knows it. */
  name: string;
  /** Where in the store the user changes what Tumwell may read. */
  accessPath: string;
  checkAccess(): Promise<HealthAccess>;
  /** Shows the system's dialog, if the system still will. */
  requestAccess(): Promise<HealthAccess>;
  /** What starts on these local dates. Sleep and workouts may overlap; steps never do. */
  read(kind: HealthKind, range: DayRange): Promise<HealthReading[]>;
  /** Maps a rejection of `read` to a fault. */
  classifyError(error: unknown): HealthFault;
  openSettings(): Promise<void>;
  /** Absent where the store is part of the system. */
  openInstallPage?(): Promise<void>;
}
