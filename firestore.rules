rules_version = '2';

// The Admin SDK in the Cloud Functions bypasses these rules. Whatever is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    match /entitlements/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
    }
  }
}
