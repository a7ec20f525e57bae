"""Suggestions that refill a store to its maximum, their review, and the daily low-stock notice."""
