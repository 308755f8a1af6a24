"""Serves the API on a free port and an empty temporary database until standard input closes."""

import json
import sys

from tools.server_process import run_api_server
from tools.temporary_database import create_temporary_database

with create_temporary_database("e2e") as database_url, run_api_server(database_url) as server:
    urls = {
        "apiUrl": server.base_url,
        "databaseUrl": database_url.render_as_string(hide_password=False),
    }
    print(json.dumps(urls), flush=True)
    sys.stdin.read()
