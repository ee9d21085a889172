import { memo, type ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { ListRow } from '@/components/base/ListRow';
import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import { IconTile } from '@/components/icons/IconTile';
import { Column, Row } from '@/components/layout/Flex';
import { useSettings } from '@/hooks/useSettings';
import type { RestorePlan } from '@/types/diaryFile';
import { formatNumber } from '@/utils/format';

import { changesAnything, findingsOf, notesOn, formatFilePeriod } from './describePlan';

interface RestorePreviewProps {
  fileName: string;
  plan: RestorePlan;
}

function tally(found: number, added: number): string {
  if (added === 0) return `${formatNumber(found)} already here`;
  return `${formatNumber(added)} new${added < found ? ` of ${formatNumber(found)}` : ''}`;
}

/** Memoised, so that a long diary is not counted again at each step of the progress bar. */
export const RestorePreview = memo(function RestorePreview({
  fileName,
  plan,
}: RestorePreviewProps): ReactElement {
  const { dayStartHour } = useSettings();
  const findings = findingsOf(plan);
  return (
    <>
      <ListRow
        emblem={{ icon: 'archive-outline', tone: 'blue' }}
        title={fileName}
        subtitle={formatFilePeriod(plan.file)}
      />
      <Notice
        title={changesAnything(plan) ? undefined : 'Nothing new in this backup'}
        message={notesOn(plan, dayStartHour)}
      />
      {findings.length > 0 && (
        <Card role="list">
          {findings.map(({ label, emblem, found, added }) => (
            <Row key={label} role="listitem" accessible>
              <IconTile {...emblem} size={28} />
              <Column grow>
                <Text variant="note">{label}</Text>
              </Column>
              <Text variant={added ? 'label' : 'note'} color={added ? 'text' : 'secondary'}>
                {tally(found, added)}
              </Text>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
});
