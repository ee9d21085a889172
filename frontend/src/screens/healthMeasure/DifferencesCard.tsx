import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Meter } from '@/components/base/Meter';
import { Text } from '@/components/base/Text';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { Column } from '@/components/layout/Flex';
import { Section } from '@/components/layout/Section';
import { BRISTOL_LABELS, SYMPTOM_LABELS } from '@/config/labels';
import { findStoolDifferences, findSymptomDifferences } from '@/rules/health/differences';
import { getOppositeSide } from '@/rules/health/groups';
import { createPairing } from '@/rules/health/pairs';
import { TrendPart } from '@/screens/trends/TrendPanel';
import type { HealthAnalysis, HealthLink } from '@/types/health';
import { getGroupLabel } from '@/utils/describeHealthLink';
import { formatShare } from '@/utils/describePeriod';

interface DifferencesCardProps {
  analysis: HealthAnalysis;
  link: HealthLink;
}

function describeDifferences(differenceCount: number, { verdict }: HealthLink): string {
  if (differenceCount === 0)
    return 'No one symptom or stool type stands out on either kind of day.';
  const caveat = verdict === 'clear' ? '' : ' Without a clear link, this may be chance.';
  return `The share of days on which you logged each.${caveat}`;
}

export function DifferencesCard({ analysis, link }: DifferencesCardProps): ReactElement | null {
  if (!link.groups) return null;
  const { threshold } = link.groups;
  const pairDays = createPairing(analysis.days, analysis.healthDays, analysis.today);
  const pairs = pairDays(link);
  const symptomRows = findSymptomDifferences(pairs, threshold).map((difference) => ({
    ...difference,
    title: SYMPTOM_LABELS[difference.type],
    tone: ENTRY_EMBLEMS.symptom.tone,
  }));
  const stoolRows = findStoolDifferences(pairs, threshold).map((difference) => ({
    ...difference,
    title: `Stool type ${difference.type}, ${BRISTOL_LABELS[difference.type].name}`,
    tone: ENTRY_EMBLEMS.stool.tone,
  }));
  const rows = [...symptomRows, ...stoolRows];

  return (
    <Section title="What differs">
      <Card>
        <Column gap="lg">
          <Text variant="note" color="secondary">
            {describeDifferences(rows.length, link)}
          </Text>
          {rows.map((row) => (
            <TrendPart key={row.title} title={row.title}>
              {[link.worseWhen, getOppositeSide(link.worseWhen)].map((side) => (
                <Meter
                  key={side}
                  label={getGroupLabel(link, side)}
                  value={formatShare(row[side], 1)}
                  share={row[side]}
                  tone={row.tone}
                  faint={side !== link.worseWhen}
                />
              ))}
            </TrendPart>
          ))}
        </Column>
      </Card>
    </Section>
  );
}
