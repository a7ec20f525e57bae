"""The callers that each route accepts. `entries/` has one module per area, each with an ENTRIES list."""
