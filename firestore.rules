rules_version = '2';

// Everything not allowed here is denied. docs/data-and-rules.md lists every collection.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only the e-mailed-code flow issues custom tokens. Other Auth users get nothing.
    function isSignedIn() {
      return request.auth != null && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // Reads the user document, not a token claim, so that a suspension applies at once.
    function isActive() {
      return isSignedIn()
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.status == 'active';
    }

    function isActiveMemberOf(document) {
      return isActive() && request.auth.uid in document.member_ids;
    }

    function hasExactFields(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function isText(value, maxSize) {
      return value is string && value.size() > 0 && value.size() <= maxSize;
    }

    function isDocumentId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    match /users/{userId} {
      function isValidPreferences(preferences) {
        return hasExactFields(preferences, ['notify_messages', 'notify_matches', 'notify_friends', 'share_activity'])
          && preferences.values().hasOnly([true, false]);
      }

      // A suspended member reads this document to learn the reason.
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && resource.data.status == 'active'
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['preferences'])
        && isValidPreferences(request.resource.data.preferences);
    }

    match /read_positions/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isUser(userId)
        && hasExactFields(request.resource.data, ['positions'])
        && request.resource.data.positions is map
        && isActive();
    }

    match /devices/{deviceId} {
      function isDeviceOwner() {
        return isUser(deviceId.split('_')[0]);
      }

      function isValidDevice(device) {
        return hasExactFields(device, ['user_id', 'push_token', 'voip_token', 'platform', 'updated_at'])
          && device.user_id == request.auth.uid
          && isText(device.push_token, 1024)
          && (device.voip_token == null || isText(device.voip_token, 1024))
          && device.platform in ['android', 'ios']
          && device.updated_at == request.time;
      }

      // A suspended member can still sign out, which deletes the registration.
      allow get, delete: if isDeviceOwner();
      allow create, update: if isDeviceOwner() && isValidDevice(request.resource.data) && isActive();
    }

    match /match_requests/{userId} {
      allow get: if isUser(userId);
    }

    match /blocks/{blockId} {
      allow read: if isUser(resource.data.blocker_id);
    }

    match /friendships/{friendshipId} {
      allow read: if isActiveMemberOf(resource.data);
    }

    match /conversations/{conversationId} {
      function getConversation() {
        return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
      }

      function canWriteInConversation() {
        let conversation = getConversation();
        return conversation.kind == 'human'
          && conversation.accepted
          && conversation.closed_at == null
          && isActiveMemberOf(conversation);
      }

      allow read: if isActiveMemberOf(resource.data);

      match /messages/{messageId} {
        // size() counts UTF-16 code units: 4,000 grapheme clusters of up to 16 units each.
        function isTextMessage(message) {
          return message.type == 'text'
            && isText(message.body, 64000)
            && message.media_key == null
            && message.duration_s == null
            && message.waveform == null
            && (message.corrects_id == null || isDocumentId(message.corrects_id));
        }

        function isVoiceMessage(message) {
          return message.type == 'voice'
            && message.body == ''
            && message.media_key == 'members/' + request.auth.uid + '/' + conversationId + '/voice/' + messageId
            && message.duration_s is int
            && message.duration_s >= 1
            && message.duration_s <= 120
            && message.waveform is string
            && message.waveform.matches('[0-9a-f]{32}')
            && message.corrects_id == null;
        }

        function isValidMessage(message) {
          return hasExactFields(message, [
              'conversation_id', 'sender_id', 'type', 'body', 'media_key', 'duration_s', 'waveform',
              'reply_to_id', 'corrects_id', 'event', 'deleted', 'created_at'
            ])
            && message.conversation_id == conversationId
            && message.sender_id == request.auth.uid
            && message.created_at == request.time
            && message.event == null
            && message.deleted == false
            && (message.reply_to_id == null || isDocumentId(message.reply_to_id))
            && (isTextMessage(message) || isVoiceMessage(message));
        }

        allow read: if isSignedIn() && isActiveMemberOf(getConversation());
        // Ids of system messages contain "_", so a member cannot occupy one in advance.
        allow create: if isSignedIn()
          && messageId.matches('[A-Za-z0-9][A-Za-z0-9-]{0,63}')
          && isValidMessage(request.resource.data)
          && canWriteInConversation();
      }

      match /activity/{userId} {
        function isValidActivity(activity) {
          let previous = resource == null ? {} : resource.data;
          return activity.keys().hasOnly(['read_at', 'typing_at'])
            && activity.get('read_at', request.time) <= request.time
            && activity.get('typing_at', null) in [null, request.time, previous.get('typing_at', null)];
        }

        allow get: if isSignedIn() && isActiveMemberOf(getConversation());
        allow create, update: if isUser(userId)
          && isValidActivity(request.resource.data)
          && canWriteInConversation();
      }
    }

    match /calls/{callId} {
      function getCall() {
        return get(/databases/$(database)/documents/calls/$(callId)).data;
      }

      allow read: if isActiveMemberOf(resource.data);

      match /signals/{signalId} {
        function isValidSignal(signal) {
          return hasExactFields(signal, ['sender_id', 'sequence', 'type', 'payload', 'created_at'])
            && signal.sender_id == request.auth.uid
            && signal.sequence is int
            && signal.type in ['offer', 'answer', 'candidate', 'restart']
            && signal.payload is string
            && signal.payload.size() <= 20000
            && signal.created_at == request.time;
        }

        allow read: if isSignedIn() && isActiveMemberOf(getCall());
        allow create: if isSignedIn()
          && isValidSignal(request.resource.data)
          && getCall().state in ['ringing', 'active']
          && isActiveMemberOf(getCall());
      }
    }

    match /guide_usage/{userId} {
      allow get: if isUser(userId);
    }

    match /news_items/{itemId} {
      allow read: if isActive();
    }

    match /news_sections/{category} {
      allow read: if isActive();
    }
  }
}
