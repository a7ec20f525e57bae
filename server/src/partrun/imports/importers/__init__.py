"""Comparison of parsed rows with the database, and the writes that follow from it."""
