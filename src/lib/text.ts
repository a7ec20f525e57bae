/** Joins the non-empty parts with a middle dot: "WO-48213 · Today". */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(fullName: string): string {
  return fullName.split(' ')[0] ?? fullName;
}

export function getInitials(fullName: string): string {
  const [firstInitial, ...otherInitials] = fullName.split(/\s+/).map(([initial]) => initial);
  return [firstInitial, otherInitials.at(-1)].join('').toUpperCase();
}

/** Inserts a zero-width space, so that a long email wraps at its @ and not inside the domain. */
export function addEmailWrapPoint(email: string): string {
  return email.replace('@', '\u200B@');
}

/** Replaces each space with a no-break space, so that a short `text` wraps as one unit. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
