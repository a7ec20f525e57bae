"""Conversion of a CSV or XLSX file to validated rows. Nothing here uses the database or settings."""
