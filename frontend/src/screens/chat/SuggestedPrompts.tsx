import type { ReactElement } from 'react';

import { BlankSlate } from '@/components/base/BlankSlate';
import { Chip } from '@/components/base/Chip';
import { ListRow } from '@/components/base/ListRow';
import { Column } from '@/components/layout/Flex';
import { Rail } from '@/components/layout/Rail';
import { JOB_LABELS } from '@/screens/jobs/jobLabels';

import { SUGGESTED_PROMPTS } from './prompts';

interface PromptsProps {
  onSelectPrompt(text: string): void;
}

export function EmptyThread({ onSelectPrompt }: Partial<PromptsProps>): ReactElement {
  return (
    <Column gap="sm">
      <BlankSlate
        emblem={JOB_LABELS.chat.emblem}
        title="Ask about your week"
        message="Each question is answered afresh, from your last 7 days of meals, symptoms, stool, sleep and heart rate."
      />
      {onSelectPrompt &&
        SUGGESTED_PROMPTS.map(({ text, emblem }) => (
          <ListRow
            key={text}
            dense
            emblem={emblem}
            title={text}
            onPress={() => onSelectPrompt(text)}
          />
        ))}
    </Column>
  );
}

export function FollowUpPrompts({
  lastQuestion,
  onSelectPrompt,
}: PromptsProps & { lastQuestion: string }): ReactElement {
  return (
    <Rail>
      {SUGGESTED_PROMPTS.filter(({ text }) => text !== lastQuestion).map(({ text }) => (
        <Chip key={text} label={text} onPress={() => onSelectPrompt(text)} />
      ))}
    </Rail>
  );
}
