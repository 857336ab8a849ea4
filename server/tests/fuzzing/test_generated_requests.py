import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error

from dev.databases import SERVER_DIRECTORY

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


@schema.parametrize()
@settings(max_examples=20, suppress_health_check=list(HealthCheck))
def test_generated_request_causes_no_server_error(case, api, owner_client):
    headers = {"Authorization": owner_client.headers["Authorization"]}

    case.call_and_validate(app=api, base_url="http://testserver", headers=headers, checks=[not_a_server_error])
