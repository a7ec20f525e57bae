"""Management of business units, sites, stores and users, and the audit list."""
