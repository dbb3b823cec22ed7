import type { EndpointRequest, EndpointResponse } from '@gallwise/core';
import { applyChanges } from './applyChanges';
import { DEFAULT_PAGE_SIZES, readChangePage, readRecordPage } from './readPages';
import type { RecordStore } from './RecordStore';

/** Applies a device's changes, then returns what the device lacks: later changes and the next page of its restore. */
export async function syncRecords(
  store: RecordStore,
  userId: string,
  { changes, cursor, restorePositions }: EndpointRequest<'syncRecords'>,
  pageSizes = DEFAULT_PAGE_SIZES,
): Promise<EndpointResponse<'syncRecords'>> {
  const { accepted, rejected, previousHeadRevision, headRevision } = await applyChanges(store, userId, changes);

  // A cursor past the head means that the database was restored from a backup.
  if (cursor === null || cursor > previousHeadRevision) {
    const page = headRevision === 0 ? { records: [] } : await readRecordPage(store, undefined, pageSizes);
    const totalCount = 'nextPositions' in page ? await store.countDocuments() : page.records.length;
    const restorePage = { ...page, totalCount };
    return { accepted, rejected, changed: [], cursor: headRevision, hasMoreChanges: false, restorePage };
  }

  const changePage = await readChangePage(store, cursor, previousHeadRevision, pageSizes);
  const hasMoreChanges = changePage.cursor < previousHeadRevision;
  return {
    accepted,
    rejected,
    changed: changePage.changed,
    // The revisions after `previousHeadRevision` are this request's own, and `accepted` carries them.
    cursor: hasMoreChanges ? changePage.cursor : headRevision,
    hasMoreChanges,
    restorePage: restorePositions && (await readRecordPage(store, restorePositions, pageSizes)),
  };
}
