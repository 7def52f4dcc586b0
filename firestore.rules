rules_version = '2';

// Everything that no rule allows is denied: sign-in codes, rate limits, reports, pending deletions
// and billing records have no rule, and no rule allows a create or a delete.
service cloud.firestore {
  match /databases/{database}/documents {
    // A deleted account's ID token stays valid for an hour, so users/{uid} is the proof of an account.
    function hasAccount() {
      return request.auth != null
        && exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId && hasAccount();
    }

    function ownsCouncil(councilId) {
      return isOwner(get(/databases/$(database)/documents/councils/$(councilId)).data.userId);
    }

    function changesOnly(field) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly([field]);
    }

    // The limits repeat MAX_OPTION_LENGTH and MAX_NOTE_LENGTH. They are patterns because "." matches
    // one code point, while size() counts UTF-16 code units.
    function isDecisionRecord(record) {
      let fields = ['chosenOption', 'decidedAt', 'reviewAt', 'outcomeRating', 'outcomeNote'];
      return record is map
        && record.keys().hasAll(fields)
        && record.keys().hasOnly(fields)
        && record.chosenOption is string
        && record.chosenOption.matches('(?s).{1,120}')
        && record.decidedAt is timestamp
        && (record.reviewAt == null || record.reviewAt is timestamp)
        && record.outcomeRating in [null, 'positive', 'neutral', 'negative']
        && (record.outcomeNote == null
          || (record.outcomeNote is string && record.outcomeNote.matches('(?s).{0,500}')));
    }

    match /users/{userId} {
      allow get: if isOwner(userId);
      allow update: if isOwner(userId)
        && changesOnly('aiConsentAt')
        && request.resource.data.aiConsentAt in [null, request.time];
    }

    match /councils/{councilId} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId)
        && resource.data.status in ['complete', 'partial']
        && changesOnly('decisionRecord')
        && (request.resource.data.decisionRecord == null
          || isDecisionRecord(request.resource.data.decisionRecord));

      match /runs/{advisor} {
        allow read: if ownsCouncil(councilId);
      }

      match /instinct/{documentId} {
        allow read: if ownsCouncil(councilId);
      }

      match /verdict/{documentId} {
        allow read: if ownsCouncil(councilId);
      }
    }

    match /shareLinks/{token} {
      allow read: if isOwner(resource.data.userId);
    }

    match /subscriptions/{userId} {
      allow get: if isOwner(userId);
    }

    match /config/flags {
      allow get: if hasAccount();
    }
  }
}
