"""The figures of the Home screen."""
