import { COLLECTION_NAMES, type CollectionName } from '@gallwise/core';
import { FieldPath, type DocumentSnapshot, type Query } from 'firebase-admin/firestore';
import { getUserReference, runUserTransaction } from '../account/userDocument';
import type { Dependencies } from '../dependencies';
import type { RecordDocument, RecordStore } from './RecordStore';

function readDocument(collection: CollectionName, snapshot: DocumentSnapshot): RecordDocument {
  return { ...(snapshot.data() as RecordDocument), collection, id: snapshot.id };
}

function readHeadRevision(snapshot: DocumentSnapshot | undefined): number {
  return (snapshot?.get('revision') as number | undefined) ?? 0;
}

async function runQuery(collection: CollectionName, query: Query): Promise<RecordDocument[]> {
  const { docs } = await query.get();
  return docs.map((snapshot) => readDocument(collection, snapshot));
}

export function createFirestoreRecordStore(
  dependencies: Pick<Dependencies, 'auth' | 'firestore'>,
  userId: string,
): RecordStore {
  const user = getUserReference(dependencies.firestore, userId);
  const head = user.collection('sync').doc('head');

  return {
    updateDocuments: (references, update) => {
      const documentReferences = references.map(({ collection, id }) => user.collection(collection).doc(id));
      return runUserTransaction(
        dependencies,
        userId,
        [head, ...documentReferences],
        (transaction, [headSnapshot, ...snapshots]) => {
          const { documents, headRevision, result } = update(
            readHeadRevision(headSnapshot),
            references.map(({ collection }, index) => {
              const snapshot = snapshots[index];
              return snapshot?.exists ? readDocument(collection, snapshot) : undefined;
            }),
          );
          for (const { collection, id, ...data } of documents)
            transaction.set(user.collection(collection).doc(id), data);
          if (documents.length > 0) transaction.set(head, { revision: headRevision });
          return result;
        },
      );
    },

    getHeadRevision: async () => readHeadRevision(await head.get()),

    listByRevision: async (afterRevision, lastRevision) => {
      const lists = await Promise.all(
        COLLECTION_NAMES.map((collection) =>
          runQuery(
            collection,
            user.collection(collection).where('revision', '>', afterRevision).where('revision', '<=', lastRevision),
          ),
        ),
      );
      return lists.flat();
    },

    listNewest: (collection, after, limit) => {
      const query = user.collection(collection).orderBy('sortTime', 'desc').orderBy(FieldPath.documentId(), 'desc');
      return runQuery(collection, (after ? query.startAfter(after.sortTime, after.id) : query).limit(limit));
    },

    countDocuments: async () => {
      const counts = await Promise.all(COLLECTION_NAMES.map((collection) => user.collection(collection).count().get()));
      return counts.reduce((total, snapshot) => total + snapshot.data().count, 0);
    },
  };
}
