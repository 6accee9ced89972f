"""Spellcomb's HTTP API: studio voice and definition suggestions."""
