/* Fields draw their own focus border, as they do on a phone. */
input,
textarea {
  outline: none;
}
