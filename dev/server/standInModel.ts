import type { Model } from '@tumwell/backend/api/ports';
import type { MealReply } from '@tumwell/backend/api/prompts/meal';
import type { ChatRequest } from '@tumwell/common/wire';

/** It cannot see, so every photo shows this meal. */
export const SAMPLE_MEAL: MealReply = {
  name: 'Spaghetti with tomato sauce',
  items: [
    { label: 'Spaghetti', grams: 180, fodmapGroups: ['fructans'], level: 'high' },
    { label: 'Tomato', grams: 60, fodmapGroups: [], level: 'low' },
    { label: 'Onion', grams: 40, fodmapGroups: ['fructans'], level: 'high' },
    { label: 'Garlic', grams: 4, fodmapGroups: ['fructans'], level: 'high' },
    { label: 'Parmesan', grams: 15, fodmapGroups: [], level: 'low' },
    { label: 'Olive oil', grams: 10, fodmapGroups: [], level: 'low' },
  ],
  inflammatoryScore: 4,
};

/** Answers in a model's place. */
export const standInModel: Model = {
  async complete({ task, input }) {
    if (task === 'meal') return JSON.stringify(SAMPLE_MEAL);
    const { summary } = JSON.parse(input) as ChatRequest;
    const bloating = summary.match(/bloating/gi)?.length ?? 0;
    return `You logged bloating ${bloating} times this week.\n\nKeep logging meals and symptoms, and any pattern will get clearer.`;
  },
};
