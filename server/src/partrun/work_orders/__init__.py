"""Lookups in the external work order system."""
