/** A form's valid output. An update sends only `changes`, so it keeps what others changed meanwhile. */
export interface FormSubmission<Output> {
  values: Output;
  changes: Partial<Output>;
}
