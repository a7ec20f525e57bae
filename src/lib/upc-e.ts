const UPC_E_PATTERN = /^[01]\d{7}$/;

/** Restores the zeros that the last of the six `digits` stands for. */
function insertSuppressedZeros(digits: string): string {
  const lastDigit = Number(digits[5]);
  if (lastDigit <= 2) return `${digits.slice(0, 2)}${lastDigit}0000${digits.slice(2, 5)}`;
  if (lastDigit <= 4) return `${digits.slice(0, lastDigit)}00000${digits.slice(lastDigit, 5)}`;
  return `${digits.slice(0, 5)}0000${lastDigit}`;
}

/** Returns the GTIN-12 of a zero-suppressed UPC-E `code`, or undefined when `code` has another format. */
export function expandUpcE(code: string): string | undefined {
  if (!UPC_E_PATTERN.test(code)) return undefined;
  return `${code[0]}${insertSuppressedZeros(code.slice(1, 7))}${code[7]}`;
}
