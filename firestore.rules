rules_version = '2';

// Denies everything that is not listed. docs/security.md gives the same rules in prose.
// A request reads at most three documents: the caller, the item and the project.
// An evaluation error denies, so reading a field also requires it, and calling a method on it
// also checks its type. A signed-out request fails in the same way, on request.auth.
service cloud.firestore {
  match /databases/{database}/documents {

    // Repeats values of domain/limits.ts. test/rules/limits.test.ts holds them equal.
    function getLimits() {
      return {
        'displayNameLength': 60,
        'nameTermsLength': 12000,
        'commentLength': 2000,
        'messageLength': 1000,
        'mentionsPerMessage': 20,
        'flagsPerUser': 5000,
        'pushTokenLength': 4096
      };
    }

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function getItem(itemId) {
      return get(/databases/$(database)/documents/workItems/$(itemId)).data;
    }

    function getProject(projectId) {
      return get(/databases/$(database)/documents/projects/$(projectId)).data;
    }

    // The server issues custom tokens only to verified, active users.
    // A token holds the user's validAfter at issue. A password reset raises it, which ends the
    // sessions of all earlier tokens, whenever they are redeemed.
    function hasValidSession() {
      return request.auth.token.firebase.sign_in_provider == 'custom'
        && request.auth.token.validAfter >= getCaller().validAfter;
    }

    function isActiveUser() {
      return hasValidSession() && getCaller().active;
    }

    function isOwner(userId) {
      return request.auth.uid == userId && isActiveUser();
    }

    function isInOrganization(orgId) {
      return isActiveUser() && getCaller().orgId != null && orgId == getCaller().orgId;
    }

    // An admin's projectIds holds every project of the organization. Where isAdminOf is also
    // allowed, it grants the same documents to a query that names the organization instead.
    function isInProject(projectId) {
      return isActiveUser() && projectId in getCaller().projectIds;
    }

    function isAdminOf(orgId) {
      return isInOrganization(orgId) && getCaller().role == 'admin';
    }

    function canAccessParentItem(child) {
      return isInProject(child.projectId) && child.projectId == getItem(child.itemId).projectId;
    }

    // Guards every write of a comment or a chat message.
    function canWriteAsAuthor(post) {
      return post.authorId == request.auth.uid
        && canAccessParentItem(post)
        && !getProject(post.projectId).archived;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return !value.matches('\\s*') && value.size() <= maxLength;
    }

    // Repeats idField of domain/fields.ts.
    function isId(value) {
      return value.matches('[A-Za-z0-9][\\w-]{0,199}');
    }

    match /organizations/{orgId} {
      allow get: if isInOrganization(orgId);
    }

    match /users/{userId} {
      function areValidNameTerms(terms) {
        return terms.values().hasOnly([true])
          && terms.keys().join('').size() <= getLimits().nameTermsLength;
      }

      // A deactivated user learns of the deactivation from this document.
      allow get: if request.auth.uid == userId && hasValidSession();
      allow read: if isInOrganization(resource.data.orgId);
      allow update: if isOwner(userId)
        && changesOnly(['displayName', 'nameTerms'])
        && areValidNameTerms(request.resource.data.get('nameTerms', {}))
        && isText(request.resource.data.displayName, getLimits().displayNameLength);
    }

    // Never stored. The app reads it to test the connection.
    match /users/{userId}/private/probe {
      allow get: if isOwner(userId);
    }

    match /users/{userId}/private/settings {
      function areValidToggles(toggles) {
        return toggles.keys().hasOnly(['assigned', 'shared', 'mention', 'rejected', 'chat', 'mail'])
          && toggles.values().hasOnly([true, false]);
      }

      function areValidFlags(flags) {
        return flags.values().hasOnly([true]) && flags.size() <= getLimits().flagsPerUser;
      }

      function isValidPushToken(token) {
        return token == null || isText(token, getLimits().pushTokenLength);
      }

      function areValidSettings(settings) {
        return settings.keys().hasOnly(['toggles', 'mutedItems', 'dismissedShares', 'pushToken'])
          && areValidToggles(settings.get('toggles', {}))
          && areValidFlags(settings.get('mutedItems', {}))
          && areValidFlags(settings.get('dismissedShares', {}))
          && isValidPushToken(settings.get('pushToken', null));
      }

      allow get: if isOwner(userId);
      allow create, update: if isOwner(userId) && areValidSettings(request.resource.data);
    }

    match /invitations/{invitationId} {
      allow read: if isAdminOf(resource.data.orgId);
      // The server wrote this address after verification. The token's address is not used.
      allow read: if isActiveUser() && resource.data.email == getCaller().email;
    }

    match /projects/{projectId} {
      allow read: if isInProject(resource.data.projectId);
      allow list: if isAdminOf(resource.data.orgId);
    }

    match /workItems/{itemId} {
      allow read: if isInProject(resource.data.projectId);
      allow list: if isAdminOf(resource.data.orgId);
    }

    match /routeEvents/{eventId} {
      allow read: if isInProject(resource.data.projectId);
    }

    match /itemChanges/{changeId} {
      allow read: if isInProject(resource.data.projectId);
    }

    match /timeEntries/{entryId} {
      allow read: if isInProject(resource.data.projectId);
      allow list: if isAdminOf(resource.data.orgId);
    }

    match /workItems/{itemId}/chatMessages/{messageId} {
      // An edit keeps earlier mentions of users who have since left the project.
      function hasValidContent(message, earlierMentions) {
        return isText(message.body, getLimits().messageLength)
          && message.mentions.size() <= getLimits().mentionsPerMessage
          && message.mentions.removeAll(earlierMentions)
            .hasOnly(getProject(message.projectId).memberIds);
      }

      function isValidNewMessage(message) {
        return message.keys().hasOnly([
            'itemId', 'projectId', 'clientId', 'authorId', 'body', 'mentions', 'replyToId',
            'deleted', 'sentAt', 'editedAt', 'updatedAt'
          ])
          && isId(messageId)
          && message.clientId == messageId
          && message.itemId == itemId
          && hasValidContent(message, [])
          && (message.replyToId == null || isId(message.replyToId))
          && message.deleted == false
          && message.sentAt == request.time
          && message.editedAt == null
          && message.updatedAt == request.time;
      }

      function isValidEdit(message) {
        return !resource.data.deleted
          && changesOnly(['body', 'mentions', 'editedAt', 'updatedAt'])
          && hasValidContent(message, resource.data.mentions);
      }

      function isValidDeletion(message) {
        return changesOnly(['body', 'mentions', 'deleted', 'editedAt', 'updatedAt'])
          && message.deleted == true
          && message.body == ''
          && message.mentions == [];
      }

      allow read: if isInProject(getItem(itemId).projectId);
      allow create: if canWriteAsAuthor(request.resource.data)
        && isValidNewMessage(request.resource.data);
      allow update: if canWriteAsAuthor(resource.data)
        && request.resource.data.editedAt == request.time
        && request.resource.data.updatedAt == request.time
        && (isValidEdit(request.resource.data) || isValidDeletion(request.resource.data));
    }

    match /comments/{commentId} {
      function isValidNewComment(comment) {
        return comment.keys().hasOnly([
            'itemId', 'projectId', 'authorId', 'kind', 'body', 'createdAt', 'editedAt'
          ])
          && isId(commentId)
          && comment.kind in ['comment', 'status']
          && isText(comment.body, getLimits().commentLength)
          && comment.createdAt == request.time
          && comment.editedAt == null;
      }

      allow read: if isInProject(resource.data.projectId);
      allow create: if canWriteAsAuthor(request.resource.data)
        && isValidNewComment(request.resource.data);
      allow update: if canWriteAsAuthor(resource.data)
        && changesOnly(['body', 'editedAt'])
        && isText(request.resource.data.body, getLimits().commentLength)
        && request.resource.data.editedAt == request.time;
      allow delete: if canWriteAsAuthor(resource.data);
      // After a lost acknowledgement, the outbox repeats a deletion or reads a comment back.
      allow get, delete: if resource == null && isActiveUser();
    }

    match /readMarks/{markId} {
      function getStoredValue(field, fallback) {
        return resource == null ? fallback : resource.data.get(field, fallback);
      }

      // The margin covers times that came from the functions' clock.
      function isValidSeenTime(mark, field) {
        let epoch = timestamp.value(0);
        return mark.get(field, epoch) >= getStoredValue(field, epoch)
          && mark.get(field, epoch) <= request.time + duration.value(5, 'm');
      }

      function isValidMark(mark) {
        return mark.keys().hasOnly([
            'itemId', 'projectId', 'userId', 'seenAssignedAt', 'seenThroughAt', 'typingAt',
            'updatedAt'
          ])
          && mark.userId == request.auth.uid
          && markId == mark.userId + '_' + mark.itemId
          && isValidSeenTime(mark, 'seenAssignedAt')
          && isValidSeenTime(mark, 'seenThroughAt')
          && mark.get('typingAt', null) in [null, request.time, getStoredValue('typingAt', null)]
          && mark.updatedAt == request.time;
      }

      allow read: if isOwner(resource.data.userId);
      allow read: if isInProject(resource.data.projectId);
      allow create, update: if canAccessParentItem(request.resource.data)
        && isValidMark(request.resource.data);
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /pins/{pinId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /shares/{shareId} {
      // A share outlives its sender's membership. A removed recipient is taken off toUserIds.
      allow read: if isInProject(resource.data.projectId)
        && request.auth.uid == resource.data.fromUserId;
      allow read: if isActiveUser() && request.auth.uid in resource.data.toUserIds;
    }
  }
}
