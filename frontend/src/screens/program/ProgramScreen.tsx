import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Loaded } from '@/components/base/Loaded';
import { Page } from '@/components/layout/Page';
import { usePremium } from '@/hooks/usePremium';
import { useProgram, useProgramActions } from '@/hooks/useProgram';
import { PremiumOnly } from '@/screens/paywall/PremiumOnly';

import { ProgramIntroHero } from './ProgramHero';
import { ProgramRun } from './ProgramRun';
import { Timeline } from './Timeline';

export function ProgramScreen(): ReactElement {
  const isPremium = usePremium();
  const query = useProgram();
  const { startProgram, resumeProgram } = useProgramActions();
  const program = query.data;

  function renderFooter(): ReactElement | undefined {
    if (program === null) return <Button label="Start the program" onPress={startProgram} />;
    if (program?.state !== 'lapsed') return undefined;
    return <Button label="Resume the program" onPress={() => resumeProgram(program)} />;
  }

  return (
    // The key resets the scroll offset when a new program starts.
    <Page key={program?.startDate} title="Six-week program" footer={isPremium && renderFooter()}>
      <PremiumOnly feature="program" preview={<ProgramIntroHero />}>
        <Loaded query={query}>
          {() => (program ? <ProgramRun program={program} /> : <ProgramIntroHero />)}
        </Loaded>
      </PremiumOnly>
      {(!isPremium || program === null) && <Timeline />}
    </Page>
  );
}
