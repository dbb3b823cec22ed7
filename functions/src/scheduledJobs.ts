import { resumeAccountDeletions } from './account/deleteAccount';
import { recheckDuePurchases } from './billing/recheckPurchases';
import type { Dependencies } from './dependencies';
import { removeUnattachedPhotos, UNATTACHED_PHOTO_LIFETIME_MS } from './photos/removeUnattachedPhotos';

/** `schedule` is a cron expression in UTC. */
export type ScheduledJob = { schedule: string; run: (dependencies: Dependencies) => Promise<void> };

export const SCHEDULED_JOBS = {
  recheckDuePurchases: { schedule: '5 * * * *', run: recheckDuePurchases },
  resumeAccountDeletions: { schedule: '25 * * * *', run: resumeAccountDeletions },
  removeUnattachedUploads: {
    schedule: '45 * * * *',
    run: (dependencies) => removeUnattachedPhotos(dependencies, 2 * UNATTACHED_PHOTO_LIFETIME_MS),
  },
  // Weekly, because it costs one Firestore read per photo. It covers a phone that deleted a meal but not its photo.
  removeOrphanedPhotos: {
    schedule: '15 3 * * 0',
    run: (dependencies) => removeUnattachedPhotos(dependencies, Infinity),
  },
} satisfies Record<string, ScheduledJob>;
