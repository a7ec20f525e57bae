/* Fields draw their own focus border, as they do on a phone. */
input,
textarea {
  outline: none;
}

/* A browser scrolls a sheet's container to a field that takes focus while the sheet slides in. A phone does not. */
div[style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}
