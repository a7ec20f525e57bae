"""Business units, sites, stores and users, with token verification and the scope predicate."""
