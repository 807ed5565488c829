rules_version = '2';

// Whatever is not allowed here is denied: invite codes, plans, entitlements and every real delete.
// Keep to one condition a line, because test/rules/loosen.ts checks that a test holds each line.
service cloud.firestore {
  match /databases/{database}/documents {
    function isMe(userId) {
      return userId == request.auth.uid;
    }

    function isMember(babyId) {
      return exists(/databases/$(database)/documents/memberships/$(babyId + '_' + request.auth.uid));
    }

    // Ids that can be foreseen name their owner, so that no member can take another's before they do.
    function namesMe(id) {
      return request.auth.uid in id.split('_');
    }

    function isText(value, longest) {
      return value is string
        && value.size() <= longest;
    }

    // The app counts characters, and size() counts an emoji as two.
    function isTyped(value, characters) {
      return isText(value, 2 * characters);
    }

    function isDay(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isIntOrNull(value) {
      return value == null || value is int;
    }

    function isNumberOrNull(value) {
      return value == null || value is number;
    }

    function isMetric(value) {
      return value in ['heartRate', 'skinTemp', 'spo2', 'position'];
    }

    function holdsOnly(data, fields) {
      return data.keys().hasOnly(fields.concat(['id', 'ownerId', 'syncedAt', 'happenedAt']));
    }

    function recordHolds(data, fields) {
      return holdsOnly(data, fields.concat(['babyId', 'updatedAt']));
    }

    function isMine(data, id) {
      return isMe(data.ownerId)
        && (resource == null || isMe(resource.data.ownerId))
        && data.id == id
        && id.matches('[A-Za-z0-9_-]{1,256}')
        && data.syncedAt == request.time
        && data.happenedAt is int;
    }

    // A repeat of the stored version is allowed, since a phone can be killed before it hears the answer.
    function isLatest(data) {
      return data.updatedAt is int
        && (resource == null || data.updatedAt > resource.data.updatedAt || isRepeat(data));
    }

    function isRepeat(data) {
      return data.diff(resource.data).affectedKeys().hasOnly(['syncedAt', 'happenedAt']);
    }

    function isMineUnder(data, babyId, id) {
      return isMine(data, id)
        && data.babyId == babyId
        && (!id.matches('.*_.*') || namesMe(id))
        && isMember(babyId);
    }

    function isTombstone(data) {
      return recordHolds(data, ['deleted'])
        && data.deleted == true;
    }

    function isUser(data) {
      return holdsOnly(data, ['updatedAt', 'email', 'displayName', 'disclaimerAcceptedAt', 'units', 'pushToken'])
        && isText(data.email, 320)
        && isTyped(data.displayName, 60)
        && isIntOrNull(data.disclaimerAcceptedAt)
        && data.units in ['metric', 'imperial']
        && (data.pushToken == null || isText(data.pushToken, 4096));
    }

    function isBaby(data) {
      return recordHolds(data, ['name', 'birthDate', 'dueDate', 'sex', 'createdAt'])
        && data.babyId == data.id
        && isTyped(data.name, 60)
        && isDay(data.birthDate)
        && (data.dueDate == null || isDay(data.dueDate))
        && data.sex in ['female', 'male']
        && data.createdAt is int;
    }

    function isSensor(data) {
      return recordHolds(data, ['kind', 'hardwareId', 'name', 'firmware', 'batteryPct', 'lastSeenAt', 'state'])
        && data.kind in ['body', 'bottle']
        && isText(data.hardwareId, 512)
        && isTyped(data.name, 60)
        && isText(data.firmware, 512)
        && isIntOrNull(data.batteryPct)
        && isIntOrNull(data.lastSeenAt)
        && data.state in ['unpaired', 'connecting', 'connected', 'disconnected'];
    }

    function isAlertRule(data) {
      return recordHolds(data, ['metric', 'enabled', 'low', 'high'])
        && isMetric(data.metric)
        && data.enabled is bool
        && isNumberOrNull(data.low)
        && isNumberOrNull(data.high);
    }

    function isAlertEvent(data) {
      return recordHolds(data, ['sensorId', 'metric', 'side', 'startAt', 'endedAt', 'value', 'extreme', 'limit', 'firings', 'firedAt', 'missed'])
        && isFromMySensor(data)
        && isMetric(data.metric)
        && data.side in ['high', 'low', 'prone']
        && data.startAt is int
        && isIntOrNull(data.endedAt)
        && isNumberOrNull(data.value)
        && isNumberOrNull(data.extreme)
        && isNumberOrNull(data.limit)
        && data.firings is int
        && data.firedAt is int
        && data.missed is bool;
    }

    function isAcknowledgement(data) {
      return recordHolds(data, ['eventId'])
        && data.id == data.eventId + '_' + data.ownerId;
    }

    function isFromMySensor(data) {
      return data.sensorId.size() <= 256
        && namesMe(data.sensorId);
    }

    function isSession(data, fields) {
      return recordHolds(data, fields.concat(['sensorId', 'startAt', 'endAt', 'ongoing']))
        && (data.sensorId == null || isFromMySensor(data))
        && data.startAt is int
        && data.endAt is int
        && data.ongoing is bool;
    }

    function isFeed(data) {
      return isSession(data, ['source', 'initialMl', 'suckedMl', 'avgFlowMlMin', 'peakFlowMlMin', 'liquidTempC', 'score'])
        && data.source in ['bottle', 'breast']
        && isNumberOrNull(data.initialMl)
        && isNumberOrNull(data.suckedMl)
        && isNumberOrNull(data.avgFlowMlMin)
        && isNumberOrNull(data.peakFlowMlMin)
        && isNumberOrNull(data.liquidTempC)
        && isIntOrNull(data.score);
    }

    function isFlow(data) {
      return recordHolds(data, ['sensorId', 'packed'])
        && isFromMySensor(data)
        && isText(data.packed, 900000);
    }

    function isSleep(data) {
      return isSession(data, ['awakeMin', 'lightMin', 'deepMin', 'remMin', 'score', 'stages'])
        && data.awakeMin is int
        && data.lightMin is int
        && data.deepMin is int
        && data.remMin is int
        && data.score is int
        && (data.stages == null || isText(data.stages, 20000));
    }

    function isMeasurement(data) {
      return recordHolds(data, ['date', 'weightKg', 'heightCm', 'headCm'])
        && isDay(data.date)
        && isNumberOrNull(data.weightKg)
        && isNumberOrNull(data.heightCm)
        && isNumberOrNull(data.headCm);
    }

    function isNote(data) {
      return recordHolds(data, ['text', 'photoIds', 'createdAt'])
        && isTyped(data.text, 10000)
        && data.photoIds.size() <= 6
        && data.photoIds.join('').size() <= 1536
        && data.createdAt is int;
    }

    function isPhoto(data) {
      return recordHolds(data, ['noteId', 'width', 'height', 'jpeg'])
        && isText(data.noteId, 256)
        && data.width is int
        && data.height is int
        && data.jpeg is bytes
        && data.jpeg.size() <= 700000;
    }

    function isReport(data) {
      return recordHolds(data, ['from', 'to', 'sections', 'earlierGrowth', 'question', 'fileName', 'createdAt'])
        && isDay(data.from)
        && isDay(data.to)
        && data.sections.hasOnly(['growth', 'feeding', 'sleep', 'vitals'])
        && data.sections.size() <= 4
        && data.earlierGrowth is bool
        && isTyped(data.question, 280)
        && isText(data.fileName, 255)
        && data.createdAt is int;
    }

    // Rules cannot loop, so the keys and the samples are each checked as one string.
    function isSampleBlock(data) {
      return holdsOnly(data, ['babyId', 'sensorId', 'samples', 'progress'])
        && isFromMySensor(data)
        && (data.samples.keys().join(' ') + ' ').matches('([0-9]{1,16} ){1,60}')
        && data.samples.values().join('').matches('[-0-9,]+')
        && data.samples.values().join('').size() <= 2400
        && isText(data.progress, 100000);
    }

    function fits(collection, data) {
      return collection == 'sensors' ? isSensor(data)
        : collection == 'alertRules' ? isAlertRule(data)
        : collection == 'alertEvents' ? isAlertEvent(data)
        : collection == 'feeds' ? isFeed(data)
        : collection == 'flows' ? isFlow(data)
        : collection == 'sleeps' ? isSleep(data)
        : collection == 'measurements' ? isMeasurement(data)
        : collection == 'notes' ? isNote(data)
        : collection == 'photos' ? isPhoto(data)
        : isReport(data);
    }

    function holdsRecords(collection) {
      return collection in ['sensors', 'alertRules', 'alertEvents', 'feeds', 'flows', 'sleeps', 'measurements', 'notes', 'photos', 'reports'];
    }

    match /users/{userId} {
      allow get: if isMe(userId);
      allow create, update: if isMe(userId)
        && isMine(request.resource.data, userId)
        && isLatest(request.resource.data)
        && isUser(request.resource.data);
    }

    match /memberships/{id} {
      allow read: if isMe(resource.data.userId) || isMember(resource.data.babyId);
    }

    match /babies/{babyId} {
      allow get: if isMember(babyId) || isMe(resource.data.ownerId);
      allow create, update: if isMine(request.resource.data, babyId)
        && isLatest(request.resource.data)
        && isBaby(request.resource.data)
        && !exists(/databases/$(database)/documents/deletedBabies/$(babyId));

      match /invites/{id} {
        allow get: if isMember(babyId);
      }

      match /{collection}/{id} {
        allow read: if holdsRecords(collection)
          && isMember(babyId);
        allow create, update: if holdsRecords(collection)
          && isLatest(request.resource.data)
          && (isTombstone(request.resource.data) || fits(collection, request.resource.data))
          && isMineUnder(request.resource.data, babyId, id);
      }

      match /acknowledgements/{id} {
        allow read: if isMember(babyId);
        allow create, update: if isLatest(request.resource.data)
          && isAcknowledgement(request.resource.data)
          && isMineUnder(request.resource.data, babyId, id);
      }

      // Writes to a block are merged, so it has no latest version: it only ever gains samples.
      match /sampleBlocks/{id} {
        allow read: if isMember(babyId);
        allow create, update: if isSampleBlock(request.resource.data)
          && (resource == null || request.resource.data.samples.keys().hasAll(resource.data.samples.keys()))
          && isMineUnder(request.resource.data, babyId, id);
      }
    }
  }
}
