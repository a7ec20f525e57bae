"""Infrastructure that every package uses: settings, database, errors, pagination and money."""
