"""Administrators' editing of items, their photos and their stock settings."""
