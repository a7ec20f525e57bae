"""Development entry point, seed data and mock servers. The wheel contains none of it."""
