/** A gRPC frame is a compression flag, a 32-bit length and one protocol buffer. */
const HEADER_LENGTH = 5;
/** A response to a client holds at most one document, whose limit is 1 MiB. */
const MAX_MESSAGE_LENGTH = 2 * 1024 * 1024;

const TARGET_CHANGE_TAG = 0x12;
const RESUME_TOKEN_TAG = 0x22;

/**
 * Returns a function that takes a stream's chunks in order, and returns the frames they complete.
 * It returns null at an invalid header, because the frames before that may be corrupt too.
 */
export function createFrameSplitter() {
  let buffered = Buffer.alloc(0);
  return (chunk: Buffer) => {
    buffered = Buffer.concat([buffered, chunk]);
    const frames = [];
    while (buffered.length >= HEADER_LENGTH) {
      const isCompressed = buffered[0] !== 0;
      const messageLength = buffered.readUInt32BE(1);
      if (isCompressed || messageLength > MAX_MESSAGE_LENGTH) {
        return null;
      }
      const frameLength = HEADER_LENGTH + messageLength;
      if (buffered.length < frameLength) {
        break;
      }
      frames.push(buffered.subarray(0, frameLength));
      buffered = buffered.subarray(frameLength);
    }
    return frames;
  };
}

/**
 * True for the ListenResponse that ends a consistent snapshot: a target_change with no type and no
 * target ids, whose first field is therefore resume_token.
 */
export function isSnapshotMarker(frame: Buffer) {
  const [fieldTag, , nestedFieldTag] = frame.subarray(HEADER_LENGTH);
  return fieldTag === TARGET_CHANGE_TAG && nestedFieldTag === RESUME_TOKEN_TAG;
}
