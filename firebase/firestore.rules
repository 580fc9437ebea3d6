rules_version = '2';

// Anything that is not allowed here is denied. Clients write only documents that they own and that
// involve nobody else; every other write goes through a callable.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null && hasMailboxProof(request.auth.token) && !isRevoked(
        /databases/$(database)/documents/sessionRevocations/$(hashing.sha256(request.auth.uid).toHexString().lower())
      );
    }

    // The claims reach every token of the user, so they name the address and the time of the proof.
    function hasMailboxProof(token) {
      return token.provedEmail == token.email && token.auth_time * 1000 >= token.provedAt;
    }

    // An ID token stays valid for up to an hour after its session is revoked.
    function isRevoked(revocationPath) {
      return exists(revocationPath)
        && request.auth.token.auth_time * 1000 < get(revocationPath).data.validFrom;
    }

    function isUser(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    function isListed(uids) {
      return isSignedIn() && request.auth.uid in uids;
    }

    // Every rule that allows a list starts with this. The number is `MAX_LIST_LIMIT`.
    function isBounded() {
      return isBoundedBy(2000);
    }

    function isBoundedBy(maxLimit) {
      return request.method == 'get' || request.query.limit <= maxLimit;
    }

    function hasBlocked(blockerId, blockedId) {
      return exists(/databases/$(database)/documents/blocks/$(blockerId + '_' + blockedId));
    }

    // The block's path needs a known `ownerId`, so a query that does not fix it is denied.
    function isReachedThroughOwner() {
      return isUser(resource.data.ownerId)
        || (isSignedIn() && !hasBlocked(resource.data.ownerId, request.auth.uid));
    }

    // Lets a listener wait for a document, and a retried deletion succeed.
    function isAbsent() {
      return isSignedIn() && resource == null;
    }

    // For ids built from uids, where absence itself is private.
    function isOwnAbsentRecord(compositeId) {
      return isAbsent() && request.auth.uid in compositeId.split('_');
    }

    function isCircleMember(circleId) {
      return isSignedIn() && get(
        /databases/$(database)/documents/circleMemberships/$(circleId + '_' + request.auth.uid)
      ).data.status == 'member';
    }

    function isCircleAdmin(circleId) {
      return isUser(get(/databases/$(database)/documents/circles/$(circleId)).data.adminId);
    }

    function isInAudience(circleId) {
      return isSignedIn() && (circleId == null || isCircleMember(circleId));
    }

    function isOwnDog(dogId) {
      return isUser(get(/databases/$(database)/documents/dogs/$(dogId)).data.ownerId);
    }

    // `dogKey` is `<ownerId>_<dogId>`.
    function canReadCare(dogKey) {
      return isUser(dogKey.split('_')[0]) || (isSignedIn() && get(
        /databases/$(database)/documents/careGrants/$(dogKey + '_' + request.auth.uid)
      ).data.endAt > request.time.toMillis());
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Leaves one code point of each emoji, as `isWithinLength` in the domain package does.
    function reduceEmoji(text) {
      return text.replace('[\\x{1F1E6}-\\x{1F1FF}]{2}', 'F').replace(
        '[\\x{FE0F}\\x{20E3}\\x{1F3FB}-\\x{1F3FF}\\x{E0020}-\\x{E007F}]|\\x{200D}[\\x{2190}-\\x{2BFF}\\x{1F000}-\\x{1FAFF}]',
        ''
      );
    }

    // The pattern counts code points; `size()` counts UTF-16 code units.
    function isText(value, minLength, maxLength) {
      return value is string
        && value.trim().size() >= minLength
        && (value.size() <= maxLength || (
          value.size() <= 8 * maxLength
            && reduceEmoji(value).matches('(?s).{0,' + string(maxLength) + '}')
        ));
    }

    // A name of only invisible characters is refused, unless the document already has it.
    function isName(field, maxLength) {
      let name = request.resource.data[field];
      return isText(name, 1, maxLength) && (
        !name.matches('[\\p{Z}\\p{Cc}\\p{Cf}\\p{M}\\x{115F}\\x{1160}\\x{2800}\\x{3164}\\x{FFA0}]*')
          || (resource != null && resource.data[field] == name)
      );
    }

    // The bounds of `timestampSchema`.
    function isTimestamp(value) {
      return value is int && value >= 0 && value <= 9999999999999;
    }

    function isCalendarDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isUrl(value) {
      return isText(value, 1, 500) && value.matches('https?://[^ ]+');
    }

    function isNumberBetween(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isIntegerBetween(value, min, max) {
      return value is int && isNumberBetween(value, min, max);
    }

    // The writer owns the document both before and after the write.
    function isOwnerWrite(id) {
      let data = request.resource.data;
      return isUser(data.ownerId)
        && (resource == null || resource.data.ownerId == data.ownerId)
        && data.id == id
        && id.matches('[A-Za-z0-9-]{1,64}')
        && isTimestamp(data.createdAt);
    }

    function isOwnerOrAbsent() {
      return isAbsent() || isUser(resource.data.ownerId);
    }

    // Written by their owner.

    match /profiles/{uid} {
      function isValid(data) {
        return hasExactFields(data, ['id', 'displayName', 'avatarUrl', 'districtName', 'createdAt'])
          && data.id == uid
          && isName('displayName', 40)
          && (data.avatarUrl == null || isUrl(data.avatarUrl))
          && isTimestamp(data.createdAt);
      }

      allow get: if isSignedIn();
      allow create: if isUser(uid) && isValid(request.resource.data)
        && request.resource.data.districtName == null;
      allow update: if isUser(uid) && isValid(request.resource.data)
        && changesOnly(['displayName', 'avatarUrl']);
    }

    match /settings/{uid} {
      function isValid(data) {
        return hasExactFields(data, [
            'id', 'homeArea', 'shareLocation', 'radiusKm', 'mutedCategories', 'language',
            'timeZone', 'dateLocale', 'termsAcceptedAt'
          ])
          && data.id == uid
          && data.radiusKm in [1, 3, 5]
          && data.mutedCategories.size() <= 10
          && data.mutedCategories.hasOnly([
            'chat', 'friends', 'planned-walks', 'events', 'lost-dogs', 'circles', 'posts',
            'sit-requests', 'adoption', 'health'
          ])
          && data.language in ['en', 'es']
          && data.timeZone.matches('[A-Za-z0-9_/:+-]{1,64}')
          && (data.dateLocale == null || data.dateLocale.matches('(en-GB|en-US|es)-u-hc-h(12|23)'))
          && isTimestamp(data.termsAcceptedAt);
      }

      allow get: if isUser(uid);
      allow create: if isUser(uid) && isValid(request.resource.data)
        && request.resource.data.homeArea == null
        && request.resource.data.shareLocation == false;
      allow update: if isUser(uid) && isValid(request.resource.data)
        && changesOnly(['radiusKm', 'mutedCategories', 'language', 'timeZone', 'dateLocale']);
    }

    match /dogs/{id} {
      function isValid(data) {
        let hasGoal = 'dailyGoalMin' in data;
        return hasExactFields(data, [
            'id', 'ownerId', 'createdAt', 'name', 'photoUrl', 'breed', 'birthDate', 'size', 'sex',
            'temperament', 'bio'
          ].concat(hasGoal ? ['dailyGoalMin'] : []))
          && (!hasGoal || isIntegerBetween(data.dailyGoalMin, 5, 300))
          && isName('name', 30)
          && (data.photoUrl == null || isUrl(data.photoUrl))
          && isText(data.breed, 0, 60)
          && (data.birthDate == null || isCalendarDate(data.birthDate))
          && data.size in ['small', 'medium', 'large']
          && data.sex in ['m', 'f']
          && data.temperament.size() <= 6
          && data.temperament.hasOnly(['friendly', 'playful', 'calm', 'shy', 'reactive', 'not-with-dogs'])
          && isText(data.bio, 0, 300);
      }

      allow read: if isBounded() && isReachedThroughOwner();
      allow get: if isAbsent();
      allow create, update: if isOwnerWrite(id) && isValid(request.resource.data);
    }

    match /savedPlaces/{id} {
      function isValid(data) {
        return hasExactFields(data, ['id', 'ownerId', 'createdAt', 'name', 'lat', 'lng'])
          && isName('name', 60)
          && isNumberBetween(data.lat, -90, 90)
          && isNumberBetween(data.lng, -180, 180);
      }

      allow read: if isBounded() && isOwnerOrAbsent();
      allow delete: if isOwnerOrAbsent();
      allow create, update: if isOwnerWrite(id) && isValid(request.resource.data);
    }

    // No field can hold a coordinate. A walk may arrive after one of its dogs was deleted.
    match /walkRecords/{id} {
      function isIdList(value, maxCount) {
        return value is list && value.size() <= maxCount
          && value.join(',').matches('([A-Za-z0-9-]{1,64}(,[A-Za-z0-9-]{1,64})*)?');
      }

      function isLoop(loop) {
        return hasExactFields(loop, ['lengthM', 'variant'])
          && loop.lengthM is number && loop.variant is int;
      }

      function isValid(data) {
        return hasExactFields(data, [
            'id', 'ownerId', 'createdAt', 'dogIds', 'startedAt', 'durationS', 'distanceM',
            'paceMPerS', 'destinationName', 'loop', 'passedDogIds'
          ])
          && isIdList(data.dogIds, 20)
          && isTimestamp(data.startedAt)
          && data.durationS is int && data.durationS >= 60
          && data.distanceM is int && data.distanceM >= 0
          && (data.paceMPerS == null || isNumberBetween(data.paceMPerS, 0, 100))
          && (data.destinationName == null || isText(data.destinationName, 0, 100))
          && (data.loop == null || isLoop(data.loop))
          && isIdList(data.passedDogIds, 200);
      }

      allow read: if isBounded() && isOwnerOrAbsent();
      allow delete: if isOwnerOrAbsent();
      allow create: if isOwnerWrite(id) && isValid(request.resource.data);
    }

    match /photos/{id} {
      function isValid(data) {
        return hasExactFields(data, ['id', 'ownerId', 'createdAt', 'dogId', 'url'])
          && isOwnDog(data.dogId)
          && isUrl(data.url);
      }

      allow read: if isBounded() && isReachedThroughOwner();
      allow get: if isAbsent();
      allow create, update: if isOwnerWrite(id) && isValid(request.resource.data);
      allow delete: if isOwnerOrAbsent();
    }

    match /healthRecords/{id} {
      function isValid(data) {
        return hasExactFields(data, [
            'id', 'ownerId', 'createdAt', 'dogId', 'kind', 'date', 'note', 'weightKg', 'attachmentUrl'
          ])
          && isOwnDog(data.dogId)
          && data.kind in ['visit', 'medication', 'weight']
          && isCalendarDate(data.date)
          && isText(data.note, 0, 1000)
          && (data.kind == 'weight' ? isNumberBetween(data.weightKg, 0.1, 150) : data.weightKg == null)
          && (data.attachmentUrl == null || isUrl(data.attachmentUrl));
      }

      allow read: if isBounded() && isOwnerOrAbsent();
      allow delete: if isOwnerOrAbsent();
      allow create, update: if isOwnerWrite(id) && isValid(request.resource.data);
    }

    match /vaccinations/{id} {
      function isValid(data) {
        return hasExactFields(data, ['id', 'ownerId', 'createdAt', 'dogId', 'vaccine', 'givenAt', 'dueAt'])
          && isOwnDog(data.dogId)
          && isName('vaccine', 60)
          && isCalendarDate(data.givenAt)
          && (data.dueAt == null || (isCalendarDate(data.dueAt) && data.dueAt >= data.givenAt));
      }

      allow read: if isBounded() && isOwnerOrAbsent();
      allow delete: if isOwnerOrAbsent();
      allow create, update: if isOwnerWrite(id) && isValid(request.resource.data);
    }

    match /medications/{id} {
      // Rules cannot loop, so the size of the joined text shows that each item is one time.
      function areTimesOfDay(times) {
        return times is list && times.size() <= 6
          && times.join(',').size() == 6 * times.size() - 1
          && (times.join(',') + ',').matches('(([01][0-9]|2[0-3]):[0-5][0-9],)+');
      }

      function isDaily(schedule) {
        return schedule.type == 'daily'
          && hasExactFields(schedule, ['type', 'times', 'startDate', 'endDate'])
          && areTimesOfDay(schedule.times)
          && (schedule.endDate == null
            || (isCalendarDate(schedule.endDate) && schedule.endDate >= schedule.startDate));
      }

      function isInterval(schedule) {
        return schedule.type in ['weeks', 'months']
          && hasExactFields(schedule, ['type', 'intervalCount', 'time', 'startDate'])
          && schedule.intervalCount is int && isNumberBetween(schedule.intervalCount, 1, 52)
          && areTimesOfDay([schedule.time]);
      }

      function isValid(data) {
        return hasExactFields(data, [
            'id', 'ownerId', 'createdAt', 'dogId', 'name', 'dose', 'schedule', 'givenDoses'
          ])
          && isOwnDog(data.dogId)
          && isName('name', 60)
          && isText(data.dose, 0, 60)
          && (data.schedule == null || (
            isCalendarDate(data.schedule.startDate) && (isDaily(data.schedule) || isInterval(data.schedule))
          ));
      }

      allow read: if isBounded() && isOwnerOrAbsent();
      allow read: if isBounded() && canReadCare(resource.data.ownerId + '_' + resource.data.dogId);
      allow delete: if isOwnerOrAbsent();
      allow create: if isOwnerWrite(id) && isValid(request.resource.data)
        && request.resource.data.givenDoses == [];
      allow update: if isOwnerWrite(id) && isValid(request.resource.data)
        && changesOnly(['name', 'dose', 'schedule']);
    }

    match /writeReceipts/{id} {
      function isValid(data) {
        return hasExactFields(data, ['id', 'ownerId', 'deleteAt'])
          && data.id == id
          && id.size() <= 200
          && data.ownerId == request.auth.uid
          && data.deleteAt is timestamp;
      }

      allow get: if isUser(id.split('_')[0]);
      allow create: if isUser(id.split('_')[0]) && isValid(request.resource.data);
    }

    // Written only by the server.

    // A block replaces the id, so no snapshot needs a block lookup. A document without `ownerId`
    // is from version 1, under a uid.
    match /presence/{id} {
      allow get: if isAbsent();
      allow get: if isSignedIn() && resource.data.ownerId is string
        && resource.data.expiresAt > request.time.toMillis();
    }

    match /friendships/{id} {
      allow read: if isBounded() && isListed(resource.data.memberIds);
      allow get: if isOwnAbsentRecord(id);
    }

    match /blocks/{id} {
      allow read: if isBounded() && isListed(resource.data.memberIds);
    }

    match /reportReceipts/{id} {
      allow read: if isBounded() && isUser(resource.data.reporterId);
    }

    // A walk or an event names its guests, so only its members read it. Others read its summary
    // by id: a list rule could not forbid a filter on `hostId`.

    function isUnfinished() {
      return isSignedIn() && resource.data.endAt > request.time.toMillis();
    }

    function hasBlockWithHost() {
      return hasBlocked(resource.data.hostId, request.auth.uid)
        || hasBlocked(request.auth.uid, resource.data.hostId);
    }

    match /plannedWalks/{id} {
      allow read: if isBounded() && isListed(resource.data.participantIds);
      allow get: if isAbsent();
    }

    match /walkSummaries/{id} {
      // A block ends the friendship in the same commit.
      function isFriendOf(hostId) {
        let uid = request.auth.uid;
        let pairId = uid < hostId ? uid + '_' + hostId : hostId + '_' + uid;
        return get(/databases/$(database)/documents/friendships/$(pairId)).data.status == 'accepted';
      }

      function isInvited() {
        return exists(/databases/$(database)/documents/walkInvitations/$(id + '_' + request.auth.uid));
      }

      function isInWalkAudience(walk) {
        return walk.visibility == 'public'
          ? !hasBlockWithHost()
          : isFriendOf(walk.hostId) && (walk.visibility == 'friends' || isInvited());
      }

      allow get: if isAbsent();
      allow get: if isUnfinished() && (isUser(resource.data.hostId) || isInWalkAudience(resource.data));
    }

    match /walkInvitations/{id} {
      allow read: if isBounded() && (isUser(resource.data.hostId) || isUser(resource.data.inviteeId));
    }

    match /events/{id} {
      allow read: if isBounded() && isListed(resource.data.memberIds);
    }

    match /eventSummaries/{id} {
      allow get: if isAbsent() || (isUnfinished() && (isUser(resource.data.hostId) || !hasBlockWithHost()));
    }

    match /agendaRevisions/{id} {
      function isOwnOrArea(revisionId) {
        return isUser(revisionId) || (isSignedIn() && revisionId.matches('(walk|event|missing|reunited|found)_[0-3]+'));
      }

      allow get: if isOwnOrArea(id);
      allow list: if isBounded() && isOwnOrArea(resource.data.id);
    }

    match /conversations/{id} {
      allow read: if isBounded() && isListed(resource.data.memberIds);
      allow get: if isOwnAbsentRecord(id);
    }

    match /messages/{id} {
      // `MAX_MESSAGE_LIMIT`.
      allow read: if isBoundedBy(50000) && isListed(
        get(/databases/$(database)/documents/conversations/$(resource.data.conversationId)).data.memberIds
      );
    }

    match /notifications/{id} {
      allow read: if isBounded() && isUser(resource.data.recipientId);
    }

    // A report says where its owner was, so others reach it only by an id from `listNearbyReports`,
    // and only while it is listed: 7 days after the reunion, and one more for lists that stay open.
    function isReportReadable(report) {
      return isUser(report.ownerId) || (isSignedIn() && !hasBlocked(report.ownerId, request.auth.uid) && (
        report.status == 'missing'
          || report.resolvedAt > (request.time - duration.value(8, 'd')).toMillis()
      ));
    }

    match /lostReports/{id} {
      allow get: if isAbsent() || isReportReadable(resource.data);
      allow list: if isBounded() && isUser(resource.data.ownerId);
    }

    match /sightings/{id} {
      function hasReadableReport(reportPath) {
        return isSignedIn() && (!exists(reportPath) || isReportReadable(get(reportPath).data));
      }

      allow read: if isBounded() && hasReadableReport(
        /databases/$(database)/documents/lostReports/$(resource.data.reportId)
      );
    }

    // Who reported a sighting, kept apart because the sighting is an exact position.
    match /sightingReporters/{id} {
      allow read: if isBounded() && (isUser(resource.data.ownerId) || isUser(resource.data.reporterId));
      allow get: if isAbsent();
    }

    match /foundDogs/{id} {
      function isPostPublic(post) {
        return isSignedIn() && !hasBlocked(post.finderId, request.auth.uid) && (
          post.status == 'open' || post.resolvedAt > (request.time - duration.value(7, 'd')).toMillis()
        );
      }

      allow read: if isBounded() && isUser(resource.data.finderId);
      allow get: if isAbsent() || isPostPublic(resource.data);
    }

    match /circles/{id} {
      allow read: if isBounded() && isSignedIn();
    }

    match /circleMemberships/{id} {
      allow read: if isBounded() && isUser(resource.data.userId);
      allow read: if isBounded() && resource.data.status == 'member' && isCircleMember(resource.data.circleId);
      allow read: if isBounded() && isCircleAdmin(resource.data.circleId);
      allow get: if isOwnAbsentRecord(id);
    }

    match /posts/{id} {
      allow read: if isBounded() && (isUser(resource.data.authorId) || isInAudience(resource.data.circleId));
      allow get: if isAbsent();
    }

    match /comments/{id} {
      allow read: if isBounded() && (isUser(resource.data.authorId) || isInAudience(resource.data.circleId));
    }

    match /careCards/{id} {
      allow get: if canReadCare(id);
    }

    match /careGrants/{id} {
      allow read: if isBounded() && (isUser(resource.data.ownerId) || isUser(resource.data.sitterId));
    }

    match /sitRequests/{id} {
      allow read: if isBounded() && (isUser(resource.data.ownerId) || isInAudience(resource.data.circleId));
      allow get: if isAbsent();
      // A sitter keeps the sitting after leaving its circle.
      allow get: if isSignedIn()
        && get(/databases/$(database)/documents/sitOffers/$(id + '_' + request.auth.uid)).data.status != 'offered';
    }

    match /sitOffers/{id} {
      allow read: if isBounded() && (isUser(resource.data.ownerId) || isUser(resource.data.helperId));
      allow get: if isOwnAbsentRecord(id);
    }

    match /adoptionListings/{id} {
      allow read: if isBounded() && isSignedIn();
    }

    match /applications/{id} {
      allow read: if isBounded() && (isUser(resource.data.listerId) || isUser(resource.data.applicantId));
      allow get: if isOwnAbsentRecord(id);
    }
  }
}
