rules_version = '2';

// docs/security.md explains these rules. A path that is not matched here is closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Comparing `sectionId` rejects another section and user whose ids join to the same path.
    function hasRole(sectionId, roles) {
      let membership = getMembership(sectionId);
      return membership.sectionId == sectionId
        && membership.status == 'active'
        && membership.role in roles;
    }

    // Fails, which denies the request, if the caller is signed out or has no membership.
    function getMembership(sectionId) {
      let membershipId = sectionId + '_' + request.auth.uid;
      return get(/databases/$(database)/documents/memberships/$(membershipId)).data;
    }

    function isMember(sectionId) {
      return hasRole(sectionId, ['coordinator', 'leader', 'youth']);
    }

    function isAdult(sectionId) {
      return hasRole(sectionId, ['coordinator', 'leader']);
    }

    function isCoordinator(sectionId) {
      return hasRole(sectionId, ['coordinator']);
    }

    function isYouth(sectionId, youthId) {
      return hasRole(sectionId, ['youth']) && getMembership(sectionId).youthId == youthId;
    }

    function hasExactFields(data, fieldNames) {
      return data.keys().toSet() == fieldNames.toSet();
    }

    function isId(value) {
      return value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    // The lengths that callers pass are those of MAX_LENGTH in domain/fields.ts.
    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isDate(value) {
      let parts = value.split('-');
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(parts[0]), int(parts[1]), int(parts[2])).day() == int(parts[2]);
    }

    function isTimeOfDay(value) {
      return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    // The bound on `updatedAt` admits any wrong device clock. It moves with the server time, so a
    // later revision can always be ordered after the highest stored value.
    function hasWriteTimes(data) {
      return data.syncedAt == request.time
        && data.updatedAt is int
        && data.updatedAt >= 0
        && data.updatedAt <= (request.time + duration.value(36500, 'd')).toMillis();
    }

    // An edit raises `updatedAt` with a `maximum` transform. A lower value is therefore a creation
    // that is repeated after a lost acknowledgement, and it would erase the later edits.
    function isNotOutdated(data) {
      return resource == null || data.updatedAt >= resource.data.updatedAt;
    }

    function isUnchanged(fieldName) {
      return resource == null || request.resource.data[fieldName] == resource.data[fieldName];
    }

    // A history entry is immutable. Its author may repeat the write after a lost acknowledgement.
    function isOwnHistoryEntry(data) {
      return data.authorId == request.auth.uid
        && isId(data.youthId)
        && (data.undoneId == null || isId(data.undoneId))
        && hasWriteTimes(data)
        && (resource == null || data.diff(resource.data).affectedKeys().hasOnly(['syncedAt']));
    }

    match /users/{userId} {
      allow get: if isUser(userId);

      match /favorites/{youthId} {
        function isValidFavorite(data) {
          return hasExactFields(data, ['sectionId', 'youthId'])
            && isId(youthId)
            && data.youthId == youthId
            && isId(data.sectionId);
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId)
          && isValidFavorite(request.resource.data)
          && isAdult(request.resource.data.sectionId);
      }

      match /reminderSettings/{sectionId} {
        function isValidReminderSetting(data) {
          return hasExactFields(data, ['intervalDays', 'quietStart', 'quietEnd', 'enabled', 'timeZone'])
            && data.intervalDays is int
            && data.intervalDays >= 1
            && data.intervalDays <= 60
            && isTimeOfDay(data.quietStart)
            && isTimeOfDay(data.quietEnd)
            && data.enabled is bool
            && data.timeZone.matches('[A-Za-z0-9_+:/-]{1,64}');
        }

        allow read: if isUser(userId);
        allow create, update: if isUser(userId)
          && isAdult(sectionId)
          && isValidReminderSetting(request.resource.data);
      }

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
      }
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId)
        || isAdult(resource.data.sectionId)
        || (isMember(resource.data.sectionId) && resource.data.role in ['coordinator', 'leader']);
    }

    match /inviteCodes/{code} {
      allow read: if isCoordinator(resource.data.sectionId);
    }

    match /sections/{sectionId} {
      allow get: if isMember(sectionId);

      match /youth/{youthId} {
        function isValidYouth(data) {
          return hasExactFields(data, [
              'firstName', 'lastName', 'birthDate', 'startingRankId', 'patrolName', 'archived',
              'updatedAt', 'syncedAt'
            ])
            && isText(data.firstName, 1, 60)
            && isText(data.lastName, 1, 60)
            && isDate(data.birthDate)
            && isId(data.startingRankId)
            && isText(data.patrolName, 0, 40)
            && data.archived is bool
            && hasWriteTimes(data);
        }

        allow read: if isAdult(sectionId) || isYouth(sectionId, youthId);
        allow create, update: if isCoordinator(sectionId)
          && isId(youthId)
          && isValidYouth(request.resource.data)
          && isNotOutdated(request.resource.data)
          && isUnchanged('startingRankId');
      }

      match /ranks/{rankId} {
        function isValidRank(data) {
          return hasExactFields(data, ['name', 'order', 'archived', 'updatedAt', 'syncedAt'])
            && isText(data.name, 1, 60)
            && data.order is int
            && data.archived is bool
            && hasWriteTimes(data);
        }

        allow read: if isMember(sectionId);
        allow create, update: if isCoordinator(sectionId)
          && isId(rankId)
          && isValidRank(request.resource.data)
          && isNotOutdated(request.resource.data);
      }

      match /requirements/{requirementId} {
        function isValidRequirement(data) {
          return hasExactFields(data, ['rankId', 'title', 'order', 'archived', 'updatedAt', 'syncedAt'])
            && isId(data.rankId)
            && isText(data.title, 1, 120)
            && data.order is int
            && data.archived is bool
            && hasWriteTimes(data);
        }

        allow read: if isMember(sectionId);
        allow create, update: if isCoordinator(sectionId)
          && isId(requirementId)
          && isValidRequirement(request.resource.data)
          && isNotOutdated(request.resource.data)
          && isUnchanged('rankId');
      }

      match /progressRecords/{revisionId} {
        function isValidRevision(data) {
          let changesNothing = data.state == null && data.date == null && data.note == null;
          return hasExactFields(data, [
              'youthId', 'requirementId', 'state', 'date', 'note', 'authorId',
              'isCoordinatorOverride', 'recordGroupId', 'undoneId', 'updatedAt', 'syncedAt'
            ])
            && isId(data.requirementId)
            && data.state in [null, 'not_started', 'in_progress', 'done']
            && (data.date == null ? data.state == null : isDate(data.date))
            && (data.note == null || isText(data.note, 0, 500))
            && data.isCoordinatorOverride is bool
            && (data.recordGroupId == null || isId(data.recordGroupId))
            && changesNothing == (data.undoneId != null);
        }

        allow read: if isAdult(sectionId) || isYouth(sectionId, resource.data.youthId);
        allow create, update: if isAdult(sectionId)
          && isId(revisionId)
          && isValidRevision(request.resource.data)
          && isOwnHistoryEntry(request.resource.data)
          && (!request.resource.data.isCoordinatorOverride || isCoordinator(sectionId));
      }

      match /rankChanges/{rankChangeId} {
        function isValidRankChange(data) {
          return hasExactFields(data, [
              'youthId', 'fromRankId', 'toRankId', 'changeType', 'date', 'note', 'authorId',
              'undoneId', 'updatedAt', 'syncedAt'
            ])
            && isId(data.fromRankId)
            && isId(data.toRankId)
            && data.changeType in ['promotion', 'undo', 'correction']
            && isDate(data.date)
            && isText(data.note, 0, 500)
            && (data.changeType == 'undo') == (data.undoneId != null);
        }

        allow read: if isAdult(sectionId) || isYouth(sectionId, resource.data.youthId);
        allow create, update: if isAdult(sectionId)
          && isId(rankChangeId)
          && isValidRankChange(request.resource.data)
          && isOwnHistoryEntry(request.resource.data)
          && (request.resource.data.changeType != 'correction' || isCoordinator(sectionId));
      }
    }
  }
}
