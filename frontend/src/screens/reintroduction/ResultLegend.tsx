import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/layout/Section';
import type { ChallengeResult } from '@/types/program';
import { RESULT_LABELS } from '@/utils/describeChallenge';

import { RESULT_EMBLEMS } from './emblems';

const RESULTS: { result: ChallengeResult; description: string }[] = [
  { result: 'tolerated', description: 'A full portion gave little or no trouble.' },
  { result: 'partial', description: 'A smaller portion may suit you.' },
  { result: 'not_tolerated', description: 'A strong symptom followed it.' },
];

export function ResultLegend(): ReactElement {
  return (
    <Section title="Three possible answers">
      {RESULTS.map(({ result, description }) => (
        <ListRow
          key={result}
          emblem={RESULT_EMBLEMS[result]}
          title={RESULT_LABELS[result]}
          subtitle={description}
        />
      ))}
    </Section>
  );
}
