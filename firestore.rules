rules_version = '2';

// No rule allows a write. Every write goes through a Cloud Function, which takes the owner from
// the verified ID token. A path with no rule here (sign-in codes, quota counters, store purchase
// tokens) is unreadable too.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // A custom claim, which only the Admin SDK can set.
    function isSupportAgent() {
      return request.auth != null && request.auth.token.get('support', false) == true;
    }

    match /users/{userId} {
      allow read: if isOwner(userId);

      match /records/{recordKey} {
        allow read: if isOwner(userId);
      }

      match /routes/{runId} {
        allow read: if isOwner(userId);
      }
    }

    match /{accountPath=**}/records/{recordKey} {
      allow read: if isSupportAgent() && resource.data.collection in ['ticket', 'claim'];
    }
  }
}
