"""Sample data for the dev database. All people, companies and part numbers are fictional."""
