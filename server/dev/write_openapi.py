"""Writes openapi.json: `python -m dev.write_openapi`."""

import json

from dev.databases import SERVER_DIRECTORY
from kinlog.main import create_api

if __name__ == "__main__":
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
