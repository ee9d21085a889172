import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/base/Button';
import { FigureTiles } from '@/components/base/FigureTiles';
import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import { Page } from '@/components/layout/Page';
import { Section } from '@/components/layout/Section';
import { SAVE_FAILED } from '@/config/messages';
import { useJobActions } from '@/hooks/useJobs';
import { useMealFormNavigation } from '@/hooks/useMealFormNavigation';
import { useOnUnmount } from '@/hooks/useOnUnmount';
import { useRuntime } from '@/hooks/useRuntime';
import { useTask } from '@/hooks/useTask';
import { highItems } from '@/rules/mealItems';
import { MealRow } from '@/screens/mealForm/MealRow';
import type { JobOf } from '@/types/jobs';
import { formatNumber } from '@/utils/format';
import type { MealAnalysis } from '@tumwell/common/wire';

import { AddFoodSheet } from './AddFoodSheet';
import { DuplicateItemsNotice } from './DuplicateItemsNotice';
import { useReviewList } from './useReviewList';

interface AnalysisReviewProps {
  job: JobOf<'photo'>;
  analysis: MealAnalysis;
  photo: ReactNode;
}

export function AnalysisReview({ job, analysis, photo }: AnalysisReviewProps): ReactElement {
  const { assistant } = useRuntime();
  const { updateJob, removeJob } = useJobActions();
  const { addToMeal } = useMealFormNavigation();
  const addTask = useTask();
  const [isSearchOpen, setSearchOpen] = useState(false);
  const list = useReviewList(analysis.items);
  const { items } = list;

  // Edits are written back to the job, so navigating back does not discard them.
  useOnUnmount(() => {
    if (items.length > 0) updateJob({ ...job, result: { ...analysis, items } });
  });

  async function submitItems(): Promise<void> {
    if (!(await list.validateAmounts())) return;
    const resolvedItems = await assistant.resolveItems(items);
    addToMeal({ ...analysis, items: resolvedItems, photoUri: job.photoUri });
    removeJob(job.id);
  }

  return (
    <Page
      title="Check the foods"
      footer={
        <>
          {!!addTask.error && <Notice tone="red" message={SAVE_FAILED} />}
          <Button label="Add to meal" icon="checkmark" onPress={() => addTask.start(submitItems)} />
        </>
      }
    >
      {photo}
      <FigureTiles
        figures={[
          {
            value: formatNumber(items.length),
            label: items.length === 1 ? 'Food found' : 'Foods found',
          },
          { value: formatNumber(highItems(items).length), label: 'High FODMAP' },
          {
            value: `${formatNumber(analysis.inflammatoryScore)} of 10`,
            label: 'Inflammatory estimate',
          },
        ]}
      />
      <DuplicateItemsNotice photoUri={job.photoUri} items={items} onRemove={list.removeItems} />
      <Section
        title={analysis.name || 'Foods found'}
        action={{ label: 'Add a food', onPress: () => setSearchOpen(true) }}
      >
        <Text variant="note" color="secondary">
          These are an AI’s guesses. A photo cannot show what is in a sauce, or whether a food has
          gluten.
        </Text>
        {items.map((item, index) => (
          <MealRow
            key={list.rowKeys[index]}
            control={list.control}
            index={index}
            item={item}
            onRemove={list.removeItems}
          />
        ))}
      </Section>
      {isSearchOpen && <AddFoodSheet onPick={list.addItems} onClose={() => setSearchOpen(false)} />}
    </Page>
  );
}
