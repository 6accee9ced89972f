"""Generates the recordings and sound effects that the app bundles."""
