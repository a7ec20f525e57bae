import { ApiError } from './api-error';

export const MAX_IMPORT_MEGABYTES = 50;
const PHOTO_LIMITS = { maxMegabytes: 10, maxMegapixels: 50 };
const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface PickedFile {
  uri: string;
  byteCount: number;
  /** The value that this platform's FormData uploads as a file. */
  formValue: Blob;
}

export function countMegabytes(file: PickedFile): number {
  return Math.ceil(file.byteCount / BYTES_PER_MEGABYTE);
}

function validateFileSize(
  file: PickedFile,
  code: 'photo_too_large' | 'import_file_too_large',
  limits: { maxMegabytes: number },
): void {
  if (countMegabytes(file) <= limits.maxMegabytes) return;
  throw new ApiError(code, `byteCount=${file.byteCount} exceeds maxMegabytes=${limits.maxMegabytes}`, limits);
}

/** Throws the error that the server would return for an oversized photo. */
export function validatePhotoSize(photo: PickedFile): void {
  validateFileSize(photo, 'photo_too_large', PHOTO_LIMITS);
}

/** Throws the error that the server would return for an oversized import file. */
export function validateImportSize(file: PickedFile): void {
  validateFileSize(file, 'import_file_too_large', { maxMegabytes: MAX_IMPORT_MEGABYTES });
}
