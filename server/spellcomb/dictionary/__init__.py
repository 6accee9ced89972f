"""Builds, imports and queries the dictionary."""
