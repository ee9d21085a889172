import type { ReactElement } from 'react';

import { HeroCard } from '@/components/base/HeroCard';
import { Text } from '@/components/base/Text';
import { Column, Row } from '@/components/layout/Flex';
import { getCurrentWeekIndex } from '@/rules/program/weeks';
import type { Program } from '@/types/program';

import { ProgramDial } from './ProgramDial';
import { WEEKS } from './weeks';

interface ProgramHeroProps {
  program: Program;
  /** Undefined until the trigger analysis has loaded. */
  triggerCount?: number;
}

function formatTitle({ state, days }: Program): string {
  if (state === 'completed') return 'Program complete';
  const week = `Week ${getCurrentWeekIndex(days) + 1} of ${WEEKS.length}`;
  return state === 'lapsed' ? `${week}, paused` : week;
}

/** One text node, so that a screen reader announces `count` and `caption` together. */
function Counter({ count, caption }: { count?: number; caption: string }): ReactElement {
  return (
    <Text variant="note" color="onFill">
      <Text variant="title" color="onFill">
        {count ?? '—'}
      </Text>
      {`\n${caption}`}
    </Text>
  );
}

export function ProgramHero({ program, triggerCount }: ProgramHeroProps): ReactElement {
  const { state, days, daysLogged } = program;
  const subtitle = state === 'active' ? WEEKS[getCurrentWeekIndex(days)]?.title : undefined;
  return (
    <HeroCard titleVariant="strong" title={formatTitle(program)} subtitle={subtitle}>
      <Row gap="xl">
        <ProgramDial days={days} />
        <Column grow>
          <Counter count={daysLogged} caption={daysLogged === 1 ? 'day logged' : 'days logged'} />
          <Counter
            count={triggerCount}
            caption={triggerCount === 1 ? 'trigger found' : 'triggers found'}
          />
        </Column>
      </Row>
    </HeroCard>
  );
}

export function ProgramIntroHero(): ReactElement {
  return (
    <HeroCard titleVariant="strong" title="Six weeks to know your gut">
      <Row gap="lg">
        <ProgramDial days={[]} />
        <Text variant="note" color="onFill">
          Log your meals and how you feel each day. The aim is to find at least one food trigger.
        </Text>
      </Row>
    </HeroCard>
  );
}
