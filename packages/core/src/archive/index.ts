export { countRecords, createRecordSet, MAX_ARCHIVE_BYTE_COUNT, type DiaryRecordSet } from './archiveFormat';
export * from './parseArchive';
export * from './planImport';
export * from './serializeArchive';
