import { executeJob } from '@/services/assistant/executeJob';
import { resolveDetectedItems } from '@/services/assistant/resolveDetectedItems';
import { createSummaryReader, type SummaryReader } from '@/services/assistant/summaryReader';
import type { Core } from '@/store/core';
import type { FoodStore } from '@/store/foodStore';
import type { PremiumStore } from '@/store/premiumStore';
import type { DetectedItem } from '@/types/assistant';
import type { MealItem } from '@/types/entries';
import { inBackground } from '@/utils/background';

import { type ChatStore, createChatStore } from './chatStore';
import { createJobRunner } from './jobRunner';
import { type JobStore, openJobStore } from './jobStore';
import { createMealPhotos, type MealPhotos } from './mealPhotos';
import { createPreconditionStore, type PreconditionStore } from './preconditionStore';
import { syncReportJob } from './syncReportJob';

/** The features that call the API: photo analysis, barcode lookup, chat and weekly reports. */
export interface Assistant {
  jobs: JobStore;
  preconditions: PreconditionStore;
  summaries: SummaryReader;
  chat: ChatStore;
  photos: MealPhotos;
  resolveItems(items: DetectedItem[]): Promise<MealItem[]>;
}

export async function openAssistant(
  core: Core,
  premium: PremiumStore,
  foods: FoodStore
): Promise<Assistant> {
  const { ports, db, settings, time, lifecycle } = core;
  const jobs = await openJobStore(core);
  const preconditions = createPreconditionStore(core, premium);
  const summaries = createSummaryReader(core, () => ({
    conditions: settings.getState().settings.conditions,
    today: time.getState().today,
  }));
  const runner = createJobRunner(jobs, preconditions, (job, signal) =>
    executeJob(job, { ports, db, summaries, signal })
  );

  async function checkForDueReport(): Promise<void> {
    const { isPremium, isApiConfigured } = preconditions.getState();
    if (isPremium && isApiConfigured) await syncReportJob(core, jobs);
  }

  lifecycle.foreground.on(async () => {
    preconditions.setState({ isOnline: await ports.network.isOnline() });
    runner.resumeJobs();
    await checkForDueReport();
  });
  preconditions.subscribe((current, previous) => {
    if (current.isPremium && !previous.isPremium) inBackground(checkForDueReport());
  });

  return {
    jobs,
    preconditions,
    summaries,
    chat: createChatStore(core, jobs),
    photos: createMealPhotos(core, jobs),
    resolveItems: (items) => resolveDetectedItems(items, foods.getState().addOwnFood),
  };
}
