import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Loaded } from '@/components/base/Loaded';
import { useDayCounts } from '@/hooks/useDiary';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { useTriggers } from '@/hooks/useTriggers';
import { CALIBRATION_DAYS } from '@/rules/triggers/limits';
import { PremiumOnly } from '@/screens/paywall/PremiumOnly';

import { CalibrationHero } from './CalibrationHero';
import { LockedPreview } from './LockedPreview';
import { TransitCard } from './TransitCard';
import { TriggerResults } from './TriggerResults';

interface StageProps {
  loggedDayCount: number;
}

function PremiumTransit(): ReactElement {
  return (
    <Loaded query={useTriggers()}>{({ transit }) => <TransitCard transit={transit} />}</Loaded>
  );
}

function PremiumResults({ loggedDayCount }: StageProps): ReactElement {
  return (
    <Loaded query={useTriggers()}>
      {(analysis) => <TriggerResults analysis={analysis} loggedDayCount={loggedDayCount} />}
    </Loaded>
  );
}

function Calibration({ loggedDayCount }: StageProps): ReactElement {
  const entryForms = useOpenEntryForm();
  return (
    <>
      <CalibrationHero loggedDayCount={loggedDayCount} />
      <Button
        variant="tinted"
        icon="add"
        label="Log a meal"
        onPress={() => entryForms.add('meal')}
      />
      <PremiumOnly feature="triggers">
        <PremiumTransit />
      </PremiumOnly>
    </>
  );
}

export function TriggersSection(): ReactElement {
  return (
    <Loaded query={useDayCounts()}>
      {({ logged }) =>
        logged < CALIBRATION_DAYS ? (
          <Calibration loggedDayCount={logged} />
        ) : (
          <PremiumOnly feature="triggers" preview={<LockedPreview />}>
            <PremiumResults loggedDayCount={logged} />
          </PremiumOnly>
        )
      }
    </Loaded>
  );
}
