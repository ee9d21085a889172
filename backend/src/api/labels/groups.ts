import { FODMAP_GROUPS, type FodmapGroup } from '@tumwell/common/fodmap';

/** Returns each of `groups` once, in the order of `FODMAP_GROUPS`. */
export function sortUniqueGroups(groups: FodmapGroup[]): FodmapGroup[] {
  return FODMAP_GROUPS.filter((group) => groups.includes(group));
}
