"""Sign-in and account credentials."""
