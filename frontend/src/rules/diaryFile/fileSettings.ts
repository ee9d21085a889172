import { z } from 'zod';

import { APPEARANCES, type Condition, CONDITIONS, VOLUME_UNITS } from '@/types/settings';

import { FIELDS } from '../fields';
import { settingsSchema } from '../settings';
import { lettersOf, looseEnum } from './spelling';

/** Matched against a name's letters alone, so "IBS-D" and "Crohn’s disease" are found. */
const CONDITION_NAMES: Record<Condition, RegExp> = {
  ibs: /^ibs|irritablebowel/,
  coeliac: /^c(o?e)?liac/,
  sibo: /^sibo|bacterialovergrowth/,
  crohns: /crohn/,
  gerd: /^g[eo]rd$|reflux|heartburn/,
  sensitivities: /sensitivit|intoleran/,
};

function conditionNamed(name: string): Condition | undefined {
  return CONDITIONS.find((condition) => CONDITION_NAMES[condition].test(lettersOf(name)));
}

/** Premium, permissions and consent belong to a phone, and are never read from a file. */
export const fileSettingsSchema = settingsSchema
  .pick({ waterGoalMl: true, dayStartHour: true })
  .extend({
    conditions: z.array(FIELDS.name).default([]),
    volumeUnit: looseEnum(VOLUME_UNITS).optional(),
    appearance: looseEnum(APPEARANCES).optional(),
  })
  .transform(({ conditions: names, ...settings }) => ({
    ...settings,
    conditions: CONDITIONS.filter((one) => names.some((name) => conditionNamed(name) === one)),
    unknownConditions: names.filter((name) => name && !conditionNamed(name)),
  }));

export const pastWaterGoalSchema = z.object({ untilDay: z.iso.date(), ml: FIELDS.waterGoalMl });
