import json

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from tests.support.database import DatabaseFixture
from tests.support.factories import build_corpus, build_topic
from tools.server_process import run_api_server
from tools.temporary_database import create_temporary_database
from versweise_server.paths import OPENAPI_FILE

schema = schemathesis.openapi.from_path(OPENAPI_FILE)


@pytest.fixture(scope="module")
def server():
    with create_temporary_database("test") as database_url:
        database = DatabaseFixture(database_url)
        database.import_corpus(build_corpus())
        database.import_topics(build_topic(publishedWeek="2020-W01"))
        with run_api_server(database_url) as running_server:
            running_server.wait_for_search_index()
            yield running_server


def test_committed_document_is_current(run_command, tmp_path):
    output_file = tmp_path / "openapi.json"

    run_command("export-openapi", output_file)

    assert json.loads(output_file.read_text()) == json.loads(OPENAPI_FILE.read_text())


@schema.parametrize()
@settings(max_examples=50, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, server):
    checks = [not_a_server_error, status_code_conformance, response_schema_conformance]

    case.call_and_validate(base_url=server.base_url, checks=checks)
