import pluralize from 'pluralize';

import { FODMAP_GROUPS, type FodmapGroup } from '@tumwell/common/fodmap';
import { findFoodByName } from '@tumwell/common/foods/table';
import type { Food } from '@tumwell/common/foods/types';

/** Looks `name` up in the food table as written, then in the plural and the singular. */
export function findTableFood(name: string): Food | undefined {
  return (
    findFoodByName(name) ??
    findFoodByName(pluralize.plural(name)) ??
    findFoodByName(pluralize.singular(name))
  );
}

/** Returns each of `groups` once, in the order of `FODMAP_GROUPS`. */
export function sortUniqueGroups(groups: FodmapGroup[]): FodmapGroup[] {
  return FODMAP_GROUPS.filter((group) => groups.includes(group));
}
