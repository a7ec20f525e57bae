import { countMegabytes, type PickedFile } from '@/lib/picked-file';

const BASE_TIMEOUT_MS = 60_000;
// Allows an uplink as slow as 400 kbit/s.
const TIMEOUT_MS_PER_MEGABYTE = 20_000;

// The generated serializer would send React Native's file object as JSON, because it is not a Blob.
function serializeMultipartBody(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as Record<string, string | Blob>)) {
    formData.append(name, value);
  }
  return formData;
}

/** Options for a generated request function whose body contains `file.formValue`. */
export function createUploadOptions(file: PickedFile): {
  bodySerializer: typeof serializeMultipartBody;
  timeout: number;
} {
  return {
    bodySerializer: serializeMultipartBody,
    timeout: BASE_TIMEOUT_MS + countMegabytes(file) * TIMEOUT_MS_PER_MEGABYTE,
  };
}
