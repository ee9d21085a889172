import type { ReactElement } from 'react';

import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import type { HealthLink } from '@/types/health';
import { getMeasureName } from '@/utils/describeHealth';
import { inSentence } from '@/utils/format';

export function FindingCaveats({ link }: { link: HealthLink }): ReactElement {
  return (
    <>
      {link.verdict === 'possible' && (
        <Text variant="note" color="secondary">
          This could still be chance. More days will tell.
        </Text>
      )}
      {link.sameFindingAs && (
        <Notice
          icon="link-outline"
          message={`Your ${inSentence(getMeasureName(link))} and ${inSentence(getMeasureName(link.sameFindingAs))} tend to move together, so they are really one finding.`}
        />
      )}
    </>
  );
}
