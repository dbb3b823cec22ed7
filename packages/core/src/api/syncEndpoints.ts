import { z } from 'zod';
import { collectionNameSchema, entitlementSchema } from '../schemas';
import { getRecordKey, MAX_PENDING_EDIT_COUNT, recordEditSchema, recordIdSchema } from '../sync';

export const MAX_SYNC_CHANGE_COUNT = 200;

const revisionSchema = z.int().min(0);
const recordReferenceSchema = z.object({ collection: collectionNameSchema, id: recordIdSchema });
export type RecordReference = z.infer<typeof recordReferenceSchema>;

/** `record` is null for a tombstone. The receiver validates each record alone, so that one blocks no other. */
const recordSnapshotSchema = recordReferenceSchema.extend({ record: z.unknown() });
export type RecordSnapshot = z.infer<typeof recordSnapshotSchema>;

const recordChangeSchema = recordSnapshotSchema.extend({
  edits: z.array(recordEditSchema).min(1).max(MAX_PENDING_EDIT_COUNT),
});
export type RecordChange = z.infer<typeof recordChangeSchema>;

/** For each collection with records left to download, the last one received. */
export const pagePositionsSchema = z.partialRecord(
  collectionNameSchema,
  z.object({ sortTime: z.number(), id: recordIdSchema }),
);
export type PagePositions = z.infer<typeof pagePositionsSchema>;

const accountExportSchema = z.object({
  /** One counter per day or month key. */
  usageCounters: z.array(
    z.object({ period: z.string(), photoScans: z.int(), barcodeScans: z.int(), modifications: z.int() }),
  ),
  entitlement: entitlementSchema,
});
export type AccountExport = z.infer<typeof accountExportSchema>;

export const syncEndpoints = {
  syncRecords: {
    request: z.object({
      changes: z
        .array(recordChangeSchema)
        .max(MAX_SYNC_CHANGE_COUNT)
        .refine((changes) => new Set(changes.map(getRecordKey)).size === changes.length, {
          error: 'changes must name each record at most once',
        }),
      /** The last revision that the device has received. Null starts a restore. */
      cursor: revisionSchema.nullable(),
      /** Continues a restore. */
      restorePositions: pagePositionsSchema.optional(),
    }),
    response: z.object({
      /** The server's version of each change that it has applied, now or before. */
      accepted: z.array(recordSnapshotSchema),
      rejected: z.array(recordReferenceSchema.extend({ reason: z.string() })),
      /** Records that changed after the request's cursor. */
      changed: z.array(recordSnapshotSchema),
      cursor: revisionSchema,
      hasMoreChanges: z.boolean(),
      restorePage: z
        .object({
          records: z.array(recordSnapshotSchema),
          /** Absent on the last page. */
          nextPositions: pagePositionsSchema.optional(),
          /** Present on the first page. */
          totalCount: z.int().min(0).optional(),
        })
        .optional(),
    }),
  },
  exportData: {
    request: z.object({
      /** Absent for the first page. `{}` requests no records, for a device whose copy is complete. */
      positions: pagePositionsSchema.optional(),
    }),
    response: accountExportSchema.extend({
      records: z.array(recordSnapshotSchema),
      /** Absent on the last page. */
      nextPositions: pagePositionsSchema.optional(),
    }),
  },
};
