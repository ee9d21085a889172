import type { ReactElement } from 'react';

import { Meter } from '@/components/base/Meter';
import { Column } from '@/components/layout/Flex';
import { getOppositeSide } from '@/rules/health/groups';
import { isFinding } from '@/rules/health/sameFinding';
import type { HealthLink } from '@/types/health';
import { getGroupLabel } from '@/utils/describeHealthLink';
import { countOf } from '@/utils/format';

import { METRIC_EMBLEMS } from './emblems';

/** The mean symptom load of the link's two groups. Only a finding highlights one of them. */
export function GroupComparison({ link }: { link: HealthLink }): ReactElement | null {
  const { groups, worseWhen } = link;
  if (!groups) return null;
  const maxLoad = Math.max(1, groups.lower.meanLoad, groups.higher.meanLoad);
  return (
    <Column gap="sm">
      {[worseWhen, getOppositeSide(worseWhen)].map((side) => (
        <Meter
          key={side}
          label={`${getGroupLabel(link, side)} · ${countOf(groups[side].days, 'day')}`}
          value={groups[side].meanLoad.toFixed(1)}
          share={groups[side].meanLoad / maxLoad}
          tone={METRIC_EMBLEMS[link.metric].tone}
          faint={!isFinding(link) || side !== worseWhen}
        />
      ))}
    </Column>
  );
}
