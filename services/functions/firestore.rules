rules_version = '2';

// A path without a rule is closed to every client. That includes driveTokens/{uid}, which only
// the functions access, through the Admin SDK.
service cloud.firestore {
  match /databases/{database}/documents {
    match /accounts/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      function isBoundedString(value, maximumLength) {
        return value is string && value.size() <= maximumLength;
      }

      // Every other field, including role and plan, is written only by the server.
      function isValidProfileWrite(writtenKeys) {
        return writtenKeys.hasOnly(['email', 'displayName'])
          && isBoundedString(request.resource.data.email, 320)
          && isBoundedString(request.resource.data.displayName, 256);
      }

      allow get: if isOwner();
      allow create: if isOwner() && isValidProfileWrite(request.resource.data.keys());
      allow update: if isOwner()
        && isValidProfileWrite(request.resource.data.diff(resource.data).affectedKeys());
    }
  }
}
