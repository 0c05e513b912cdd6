const HTTP2_HEADER_SIZE = 9;
const HTTP2_DATA_TYPE = 0;
const GRPC_HEADER_SIZE = 5;
/** Twice Firestore's largest document. */
const MAX_MESSAGE_SIZE = 2 ** 21;
const NO_BYTES: Buffer = Buffer.alloc(0);

const getFrameSize = (bytes: Buffer) =>
  bytes.length < HTTP2_HEADER_SIZE ? Infinity : HTTP2_HEADER_SIZE + bytes.readUIntBE(0, 3);

/** Includes the compression flag, which is 0 in a valid header. */
const getMessageSize = (bytes: Buffer) =>
  bytes.length < GRPC_HEADER_SIZE ? GRPC_HEADER_SIZE : GRPC_HEADER_SIZE + bytes.readUIntBE(0, 5);

function skipCompleteMessages(bytes: Buffer): Buffer {
  let remainder = bytes;
  while (remainder.length >= getMessageSize(remainder)) {
    remainder = remainder.subarray(getMessageSize(remainder));
  }
  return remainder;
}

/** Returns a function that takes each chunk from a gRPC server, and classifies its last messages. */
export function createFramingParser() {
  const remaindersByStreamId = new Map<number, Buffer>();
  let bytes = NO_BYTES;

  return function parseChunk(chunk: Buffer): 'complete' | 'incomplete' | 'corrupt' {
    bytes = Buffer.concat([bytes, chunk]);
    while (bytes.length >= getFrameSize(bytes)) {
      const frame = bytes.subarray(0, getFrameSize(bytes));
      bytes = bytes.subarray(frame.length);
      if (frame[3] === HTTP2_DATA_TYPE) {
        const streamId = frame.readUInt32BE(5);
        const remainder = remaindersByStreamId.get(streamId) ?? NO_BYTES;
        const payload = Buffer.concat([remainder, frame.subarray(HTTP2_HEADER_SIZE)]);
        remaindersByStreamId.set(streamId, skipCompleteMessages(payload));
      }
    }

    const remainders = [...remaindersByStreamId.values()];
    if (remainders.some(remainder => getMessageSize(remainder) > MAX_MESSAGE_SIZE)) {
      return 'corrupt';
    }
    return remainders.some(remainder => remainder.length > 0) ? 'incomplete' : 'complete';
  };
}
