import { randomUUID } from 'node:crypto';
import { InMemoryMediaStorage } from '../support/inMemoryMedia';
import { InMemoryPushSender } from '../support/inMemoryPush';
import { ManualClock } from '../support/manualClock';
import { RecordingGuide, RecordingSmsSender } from '../support/recordingProviders';
import { describeGuideContract } from './guideContract';
import { describeMediaStorageContract } from './mediaStorageContract';
import { describeMediaStoreContract } from './mediaStoreContract';
import { describePushContract } from './pushContract';
import { describeSmsContract } from './smsContract';

const pushSender = new InMemoryPushSender();
pushSender.invalidTokens.add('unknown');

function createMediaSubject() {
  const clock = new ManualClock();
  const storage = new InMemoryMediaStorage(clock);
  return { storage, clock, fetchUrl: storage.fetchUrl, createMediaStore: storage.createMediaStore };
}

describeMediaStorageContract('in memory', createMediaSubject);
describeMediaStoreContract('in memory', createMediaSubject);
describeGuideContract('in memory', () => new RecordingGuide());

describePushContract('in memory', () => ({
  sender: pushSender,
  gateway: pushSender.createGateway(randomUUID()),
  unknownToken: 'unknown',
}));

describeSmsContract('in memory', () => {
  const sender = new RecordingSmsSender();
  return {
    sender,
    phoneNumber: '+12025550100',
    readTexts: async () => sender.sent.map(({ text }) => text),
  };
});
