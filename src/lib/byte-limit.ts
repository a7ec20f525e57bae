const textEncoder = new TextEncoder();

/** Returns the size of `value` as UTF-8 JSON. */
export function countJsonBytes(value: unknown): number {
  return textEncoder.encode(JSON.stringify(value)).length;
}

/** Returns the elements of `values` that fit in a JSON array of `maxBytes`. Earlier ones take precedence. */
export function takeWithinByteLimit<Value>(values: Value[], maxBytes: number): Value[] {
  if (countJsonBytes(values) <= maxBytes) return values;

  let remainingBytes = maxBytes;
  return values.filter((value) => {
    const byteCount = countJsonBytes([value]);
    if (byteCount > remainingBytes) return false;
    remainingBytes -= byteCount;
    return true;
  });
}
