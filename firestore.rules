rules_version = '2';

// The app writes through the syncRecords function. An owner may also write directly, by the same protocol:
// see "Direct writes" in docs/data-formats.md.
service cloud.firestore {
  match /databases/{database}/documents/users/{userId} {
    function isOwner() {
      return request.auth != null && request.auth.uid == userId;
    }

    function canWrite() {
      let userPath = /databases/$(database)/documents/users/$(userId);
      // An ID token outlives its account by up to an hour. Only the server creates the head, and deletion removes it.
      return isOwner() && exists(getHeadPath()) && !(exists(userPath) && 'deletionStartedAt' in get(userPath).data);
    }

    function getHeadPath() {
      return /databases/$(database)/documents/users/$(userId)/sync/head;
    }

    function hasFields(data, required, optional) {
      return data.keys().hasAll(required) && data.keys().hasOnly(required.concat(optional));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isInRange(value, min, max) {
      return value >= min && value <= max;
    }

    function isUuid(value) {
      return value.matches('(?i)[0-9a-f]{8}-[0-9a-f]{4}-[1-8][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}');
    }

    function isTimestamp(value) {
      return value.matches('\\d{4}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:\\d\\d(\\.\\d+)?(Z|[+-]\\d\\d:\\d\\d)');
    }

    function isBarcode(value) {
      return value.matches('\\d{13}');
    }

    function isScore(value) {
      return value is int && isInRange(value, 0, 100);
    }

    function isProfile(data) {
      return hasFields(data, ['id', 'diagnosisStatus', 'disclaimerAcceptedAt', 'createdAt'], ['aiConsentAt'])
        && data.diagnosisStatus in ['new', 'awaitingSurgery', 'dietManaged']
        && isTimestamp(data.disclaimerAcceptedAt)
        && (!('aiConsentAt' in data) || isTimestamp(data.aiConsentAt));
    }

    function isTrigger(data) {
      return hasFields(data, ['id', 'name', 'weight', 'createdAt'], [])
        && isText(data.name, 1, 60)
        && isInRange(data.weight, 0, 1);
    }

    function isDismissal(data) {
      return hasFields(data, ['id', 'name', 'createdAt'], []) && isText(data.name, 1, 60);
    }

    function isAttack(data) {
      return hasFields(data,
          ['id', 'startedAt', 'isOngoing', 'pain', 'location', 'symptoms', 'impacts', 'createdAt'],
          ['endedAt', 'note', 'medicine'])
        && isTimestamp(data.startedAt)
        && (!('endedAt' in data) || isTimestamp(data.endedAt))
        && data.isOngoing is bool
        && data.pain is int && isInRange(data.pain, 1, 10)
        && data.location in ['upperRight', 'upperMiddle', 'back', 'shoulder']
        && data.symptoms.hasOnly(['nausea', 'vomiting', 'bloating', 'fever', 'yellowingSkin',
          'chestPainOrBreathlessness', 'shivering', 'persistentVomiting', 'darkUrineOrPaleStool'])
        && data.impacts.hasOnly(['lostSleep', 'missedWork', 'urgentCareVisit'])
        && isText(data.get('note', ''), 0, 500)
        && isText(data.get('medicine', ''), 0, 200);
    }

    function hasLabelValues(data) {
      return isText(data.ingredientsText, 0, 20000)
        && isInRange(data.get('fatPer100g', 0), 0, 100)
        && isInRange(data.get('servingGrams', 0), 0, 5000);
    }

    function isLabel(data) {
      return hasFields(data, ['ingredientsText'], ['fatPer100g', 'servingGrams']) && hasLabelValues(data);
    }

    function isProduct(data) {
      return hasFields(data,
          ['id', 'barcode', 'name', 'source', 'ingredientsText', 'createdAt'], ['fatPer100g', 'servingGrams'])
        && isBarcode(data.barcode)
        && isText(data.name, 1, 200)
        && data.source == 'userLabel'
        && hasLabelValues(data);
    }

    function hasIngredientValues(data) {
      return data.name is string
        && data.fatLevel in ['low', 'medium', 'high']
        && data.get('portionGrams', 0) is number
        && data.get('sharePercent', 0) is number
        && data.get('isFatLevelDerived', false) is bool
        && data.get('isLabelTrace', false) is bool;
    }

    function isIngredient(data) {
      return hasFields(data, ['name', 'fatLevel'], ['portionGrams', 'sharePercent', 'isFatLevelDerived', 'isLabelTrace'])
        && hasIngredientValues(data);
    }

    function isMealIngredient(data) {
      return hasFields(data, ['name', 'fatLevel', 'flagged'],
          ['portionGrams', 'sharePercent', 'isFatLevelDerived', 'isLabelTrace', 'reason', 'flagSource'])
        && hasIngredientValues(data)
        && data.flagged is bool
        && data.get('reason', '') is string
        && data.get('flagSource', 'general') in ['general', 'personal'];
    }

    function isSwap(data) {
      return hasFields(data, ['from', 'to', 'reason'], ['hint', 'orderingHint'])
        && data.from is string && data.to is string && data.reason is string
        && data.get('hint', '') is string && data.get('orderingHint', '') is string;
    }

    // Rules have no loops and evaluate at most 1,000 expressions, so a direct write holds at most 3 items per list.
    function isIngredientList(items) {
      return items is list && items.size() <= 3
        && (items.size() < 1 || isIngredient(items[0]))
        && (items.size() < 2 || isIngredient(items[1]))
        && (items.size() < 3 || isIngredient(items[2]));
    }

    function isMealIngredientList(items) {
      return items is list && items.size() <= 3
        && (items.size() < 1 || isMealIngredient(items[0]))
        && (items.size() < 2 || isMealIngredient(items[1]))
        && (items.size() < 3 || isMealIngredient(items[2]));
    }

    function isSwapList(items) {
      return items is list && items.size() <= 3
        && (items.size() < 1 || isSwap(items[0]))
        && (items.size() < 2 || isSwap(items[1]))
        && (items.size() < 3 || isSwap(items[2]));
    }

    function hasFoodValues(data) {
      return isText(data.title, 1, 200)
        && data.portionCount > 0 && data.portionCount <= 20
        && (!('label' in data) || isLabel(data.label));
    }

    function isFood(data) {
      return hasFields(data, ['title', 'ingredients', 'portionCount'], ['label'])
        && hasFoodValues(data)
        && isIngredientList(data.ingredients);
    }

    function isMeal(data) {
      return hasFields(data,
          ['id', 'kind', 'title', 'ingredients', 'portionCount', 'score', 'band', 'fatGrams', 'createdAt'],
          ['label', 'photoKey', 'barcode', 'eatenAt'])
        && hasFoodValues(data)
        && isMealIngredientList(data.ingredients)
        && data.kind in ['photo', 'barcode', 'typed']
        && (data.score == null || isScore(data.score))
        && data.band in [null, 'safe', 'caution', 'risky']
        && (data.fatGrams == null || data.fatGrams >= 0)
        && (!('photoKey' in data) || data.photoKey.split('/')[0] == userId)
        && (!('barcode' in data) || isBarcode(data.barcode))
        && (!('eatenAt' in data) || isTimestamp(data.eatenAt));
    }

    function isRecipe(data) {
      return hasFields(data, ['id', 'mealId', 'food', 'swaps', 'newScore', 'createdAt'], [])
        && isUuid(data.mealId)
        && isFood(data.food)
        && isSwapList(data.swaps)
        && isScore(data.newScore);
    }

    function isRecord(collection, id, data) {
      return data.id == id && isTimestamp(data.createdAt) && (
        collection == 'recipes' ? isRecipe(data)
        : collection == 'meals' ? isMeal(data)
        : collection == 'attacks' ? isAttack(data)
        : collection == 'products' ? isProduct(data)
        : collection == 'triggers' ? isTrigger(data)
        : collection == 'dismissals' ? isDismissal(data)
        : isProfile(data));
    }

    function isSyncedCollection(collection) {
      return collection in ['profile', 'triggers', 'dismissals', 'meals', 'attacks', 'products', 'recipes'];
    }

    // The same commit advances the head for this document alone, so no device's cursor can skip the write.
    function takesNextRevision(collection, id, data) {
      let head = getAfter(getHeadPath()).data;
      return data.revision == get(getHeadPath()).data.revision + 1
        && head.revision == data.revision
        && head.lastRecordKey == collection + '/' + id;
    }

    function isRecordDocument(collection, id, data) {
      return hasFields(data, ['revision', 'sortTime', 'editIds', 'record'], [])
        && isSyncedCollection(collection)
        && (collection == 'profile' ? id == 'profile' : isUuid(id))
        && takesNextRevision(collection, id, data)
        && data.sortTime is int && math.abs(data.sortTime) <= 8640000000000000
        && (data.record == null || isRecord(collection, id, data.record));
    }

    // Nobody deletes a document: other devices learn of a deletion from its tombstone, a null record.
    match /{collection}/{id} {
      allow read: if isOwner() && (isSyncedCollection(collection) || collection in ['entitlements', 'usage']);
      allow create: if canWrite()
        && isRecordDocument(collection, id, request.resource.data)
        && request.resource.data.editIds == [];
      allow update: if canWrite()
        && isRecordDocument(collection, id, request.resource.data)
        && request.resource.data.editIds == resource.data.editIds;
    }

    match /sync/head {
      allow get: if isOwner();
      allow update: if canWrite()
        && hasFields(request.resource.data, ['revision', 'lastRecordKey'], [])
        && request.resource.data.revision is int
        && request.resource.data.revision == resource.data.revision + 1
        && isText(request.resource.data.lastRecordKey, 1, 60);
    }
  }
}
