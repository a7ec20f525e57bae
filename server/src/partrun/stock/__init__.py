"""Stock levels, reservations and the movement ledger."""
