"""PDF documents: fonts, the table document and the HTTP response."""
