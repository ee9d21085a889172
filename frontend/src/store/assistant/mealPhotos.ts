import { getJobId } from '@/rules/assistant/jobs';
import {
  deletePhoto,
  insertPhoto,
  selectMealByPhoto,
  selectOrphanedPhotos,
} from '@/services/database/photoRepository';
import type { Core } from '@/store/core';
import type { Meal } from '@/types/entries';

import type { JobStore } from './jobStore';

/** A meal's `photoUri` is the file name that `savePhoto` returns. */
export interface MealPhotos {
  /** Stores a resized copy of the image at `sourceUri`. */
  savePhoto(sourceUri: string): Promise<string>;
  findMeal(photoUri: string): Promise<Meal | null>;
  /** Removes the analysis job for `photoUri`, unless a saved meal references the photo. */
  cancelOrphanedJob(photoUri: string): Promise<void>;
}

export function createMealPhotos({ ports, db, lifecycle }: Core, jobStore: JobStore): MealPhotos {
  const savedSinceLaunch = new Set<string>();

  function findMeal(photoUri: string): Promise<Meal | null> {
    return db.read((sql) => selectMealByPhoto(sql, photoUri));
  }

  function hasJob(photoUri: string): boolean {
    const { jobs } = jobStore.getState();
    return jobs.some((job) => job.kind === 'photo' && job.photoUri === photoUri);
  }

  async function deleteOrphanedPhotos(): Promise<void> {
    for (const fileName of await db.read(selectOrphanedPhotos)) {
      if (savedSinceLaunch.has(fileName) || hasJob(fileName)) continue;
      await ports.photos.deleteFile(fileName);
      await db.write([], (sql) => deletePhoto(sql, fileName));
    }
  }

  // Runs once per launch. Later, an open form or Undo may still reference an orphaned photo.
  const unsubscribe = lifecycle.foreground.on(() => {
    unsubscribe();
    return deleteOrphanedPhotos();
  });
  lifecycle.erase.on(() => ports.photos.deleteAllFiles());

  return {
    async savePhoto(sourceUri) {
      const fileName = `${ports.newId()}.jpg`;
      savedSinceLaunch.add(fileName);
      // The row is written first, so a crash cannot leave a file that cleanup does not know of.
      await db.write([], (sql) => insertPhoto(sql, fileName));
      await ports.photos.saveResizedCopy(sourceUri, fileName);
      return fileName;
    },
    findMeal,
    async cancelOrphanedJob(photoUri) {
      if (await findMeal(photoUri)) return;
      jobStore.getState().removeJob(getJobId({ kind: 'photo', photoUri }));
    },
  };
}
