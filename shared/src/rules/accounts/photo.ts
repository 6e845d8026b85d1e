import { MAX_PHOTO_BYTES } from '../../domain/limits.ts';
import { refusal } from '../../schemas/errors.ts';

const JPEG = [0xff, 0xd8, 0xff];
const PNG = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

/** Judges an upload by its content, whatever name and type it came with. */
export function ensurePhoto(bytes: Uint8Array): void {
  if (bytes.length > MAX_PHOTO_BYTES) throw refusal('photoTooLarge');
  const opens = (signature: number[]) => signature.every((byte, at) => bytes[at] === byte);
  if (!opens(JPEG) && !opens(PNG)) throw refusal('notAPhoto');
}
