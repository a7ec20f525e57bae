"""Items and suppliers. The organization has one catalog and one supplier list per currency."""
