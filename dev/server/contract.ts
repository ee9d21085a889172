/** What the development server and the app's stand-in for it agree on. */
export const SERVER_POSITIONS = ['working', 'timeout', 'error'] as const;
export type ServerPosition = (typeof SERVER_POSITIONS)[number];

/** A fault is chosen by the address called, so one browser's switch never touches another's. */
export function pathOf(position: ServerPosition): string {
  return position === 'working' ? '' : `/dev/${position}`;
}

export const STATUS_PATH = '/dev/status';

export interface DevServerStatus {
  model: string;
  catalogue: string;
  samples: { code: string; name?: string }[];
}
