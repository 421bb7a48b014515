/** A gRPC frame is a compression flag, a 32-bit length and one protocol buffer. */
const HEADER_LENGTH = 5;

const TARGET_CHANGE_TAG = 0x12;
const RESUME_TOKEN_TAG = 0x22;

/** Returns a function that takes a stream's chunks in order, and returns the frames they complete. */
export function createFrameSplitter() {
  let buffered = Buffer.alloc(0);
  return (chunk: Buffer) => {
    buffered = Buffer.concat([buffered, chunk]);
    const frames = [];
    while (buffered.length >= HEADER_LENGTH) {
      const frameLength = HEADER_LENGTH + buffered.readUInt32BE(1);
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
