import type { ReactElement } from 'react';

import { useProgram } from '@/hooks/useProgram';
import { useStack } from '@/hooks/useStack';
import { PROGRAM_DAYS } from '@/rules/program/progress';
import { PremiumRow } from '@/screens/paywall/PremiumRow';
import type { Program } from '@/types/program';
import { countOf } from '@/utils/format';

function describeProgram({ state, days, daysLogged }: Program): string {
  if (state === 'lapsed') return `Lapsed on day ${days.length} · ready to resume`;
  const progress = state === 'completed' ? 'Complete' : `Day ${days.length} of ${PROGRAM_DAYS}`;
  return `${progress} · ${countOf(daysLogged, 'day')} logged`;
}

export function ProgramRow(): ReactElement {
  const stack = useStack();
  const { data: program } = useProgram();
  return (
    <PremiumRow
      feature="program"
      description="A focus for each week"
      status={program ? describeProgram(program) : undefined}
      onPress={() => stack.navigate('Program')}
    />
  );
}
