"""Prints the OpenAPI document. Opens no database connection."""

import json

from dev.app import create_dev_app

print(json.dumps(create_dev_app().openapi(), indent=2))
