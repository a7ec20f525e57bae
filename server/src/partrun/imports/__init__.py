"""Spreadsheet import and export of items, stock levels and users."""
