import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { Pill } from '@/components/base/Pill';
import { METRIC_EMBLEMS } from '@/components/health/emblems';
import type { Emblem } from '@/components/icons/IconTile';
import { Section } from '@/components/layout/Section';
import { HEALTH_KIND_LABELS } from '@/config/labels';
import { useHealthState } from '@/hooks/useHealth';
import type { Tone } from '@/theme';
import { HEALTH_KINDS, type HealthKind, type KindOutcome } from '@/types/health';

const KIND_EMBLEMS: Record<HealthKind, Emblem> = {
  ...METRIC_EMBLEMS,
  restingHr: METRIC_EMBLEMS.hr,
  averageHr: METRIC_EMBLEMS.hr,
};

const OUTCOME_PILLS: Record<KindOutcome, { label: string; tone: Tone }> = {
  read: { label: 'Up to date', tone: 'green' },
  empty: { label: 'Nothing new', tone: 'neutral' },
  denied: { label: 'Not shared', tone: 'amber' },
  locked: { label: 'Waiting', tone: 'amber' },
  busy: { label: 'Waiting', tone: 'amber' },
  unsaved: { label: 'Not saved', tone: 'red' },
  failed: { label: 'Not read', tone: 'red' },
};

export function KindOutcomeList(): ReactElement {
  const outcomes = useHealthState((state) => state.outcomes);
  return (
    <Section title="What Tumwell reads">
      {HEALTH_KINDS.map((kind) => {
        const outcome = outcomes[kind];
        return (
          <ListRow
            key={kind}
            accessible
            dense
            emblem={KIND_EMBLEMS[kind]}
            title={HEALTH_KIND_LABELS[kind]}
            trailing={outcome && <Pill {...OUTCOME_PILLS[outcome]} />}
          />
        );
      })}
    </Section>
  );
}
