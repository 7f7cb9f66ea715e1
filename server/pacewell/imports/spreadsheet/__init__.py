"""Reads CSV and XLSX files. Nothing in this package uses the database."""
