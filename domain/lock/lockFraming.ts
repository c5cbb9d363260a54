// Messages are ASCII JSON. A frame is a binary string: one character for each byte.

import {chunk, clamp} from 'es-toolkit';

const LENGTH_PREFIX_BYTES = 2;
const ATT_HEADER_BYTES = 3;
const MIN_FRAME_BYTES = 20;
const MAX_FRAME_BYTES = 512;

/** Prefixes `message` with its big-endian 16-bit length and splits it to fit `mtu`. */
export function encodeFrames(message: string, mtu: number): string[] {
  const frameBytes = clamp(
    mtu - ATT_HEADER_BYTES,
    MIN_FRAME_BYTES,
    MAX_FRAME_BYTES,
  );
  const bytes =
    String.fromCharCode(
      Math.floor(message.length / 256),
      message.length % 256,
    ) + message;
  return chunk(bytes.split(''), frameBytes).map(frame => frame.join(''));
}

/** The message that `frames` carry, or null while frames are missing. */
export function decodeFrames(frames: string[]): string | null {
  const bytes = frames.join('');
  if (bytes.length < LENGTH_PREFIX_BYTES) {
    return null;
  }
  const endIndex =
    LENGTH_PREFIX_BYTES + bytes.charCodeAt(0) * 256 + bytes.charCodeAt(1);
  return bytes.length < endIndex
    ? null
    : bytes.slice(LENGTH_PREFIX_BYTES, endIndex);
}
