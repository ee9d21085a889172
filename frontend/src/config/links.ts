import { ENTRY_KINDS, type EntryKind, type Supplement } from '@/types/entries';

const SCHEME = 'tumwell://';

type SupplementChoice = Pick<Supplement, 'name' | 'dose'>;

export type LinkTarget = 'privacy' | { kind: EntryKind; filledWith?: SupplementChoice };

export function formLink(kind: EntryKind): string {
  return `${SCHEME}log/${kind}`;
}

export function supplementLink({ name, dose }: SupplementChoice): string {
  return `${formLink('supplement')}?${new URLSearchParams({ name, dose })}`;
}

/** Any app can send a link, so one can open a form but never save anything. */
export function targetOf(link: string): LinkTarget | null {
  const [address, query] = link.split('?');
  if (address === `${SCHEME}privacy`) return 'privacy';
  const kind = ENTRY_KINDS.find((one) => formLink(one) === address);
  if (!kind) return null;
  const values = new URLSearchParams(query);
  const name = values.get('name');
  return name ? { kind, filledWith: { name, dose: values.get('dose') ?? '' } } : { kind };
}
