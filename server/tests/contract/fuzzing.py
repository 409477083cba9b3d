"""Schemathesis cases, mixed with the examples and ids of the scenario.

A purely random request almost always ends at a 404 or 422, before the code that is worth testing.
"""

import os
import re

import hypothesis
import requests
from schemathesis import GenerationMode

from tests.contract.examples import build_body, build_path_parameters, build_query
from tests.contract.scenario import ROLES_BY_USER_NAME

SEED = int(os.environ.get("FUZZ_SEED", "1"))
CASE_COUNT = int(os.environ.get("FUZZ_CASE_COUNT", "5"))
REAL_PATH_PROBABILITY = 0.8
EXAMPLE_FIELD_PROBABILITY = 0.6

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
USER_NAMES = [*ROLES_BY_USER_NAME, "invitee", "other_company_admin"]
RECORD_NAMES_BY_FIELD = {
    "departmentId": ["department"],
    "projectId": ["project"],
    "taskIds": ["task"],
    "templateId": ["template", "unused_template"],
}


def generate_cases(operation):
    """Return requests that conform to the schema of `operation`, and requests that violate it."""
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=CASE_COUNT,
        phases=[hypothesis.Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(
        operation.as_strategy(GenerationMode.POSITIVE)
        | operation.as_strategy(GenerationMode.NEGATIVE)
    )
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def mix_with_example(case, ids, random_generator):
    """Return a copy of `case` with real ids, and with some values of the operation's example."""
    operation = case.operation

    def mix_values(generated, example, probability=EXAMPLE_FIELD_PROBABILITY):
        if not isinstance(generated, dict):
            return generated
        return generated | {
            name: value
            for name, value in example.items()
            if random_generator.random() < probability
        }

    return operation.Case(
        path_parameters=mix_values(
            case.path_parameters, build_path_parameters(operation.path, ids), REAL_PATH_PROBABILITY
        ),
        query=mix_values(
            _replace_uuids(case.query, ids, random_generator), build_query(operation.label, ids)
        ),
        body=mix_values(
            _replace_uuids(case.body, ids, random_generator), build_body(operation.label, ids)
        ),
        media_type=case.media_type,
    )


async def send_case(client, case):
    """Send `case` through `client`, serialized as Schemathesis's own transport would."""
    request = requests.Request(**case.as_transport_kwargs(str(client.base_url))).prepare()
    return await client.request(
        request.method, request.url, headers=request.headers, content=request.body
    )


def _replace_uuids(value, ids, random_generator, field_name=None):
    if isinstance(value, dict):
        return {
            name: _replace_uuids(item, ids, random_generator, name) for name, item in value.items()
        }
    if isinstance(value, list):
        return [_replace_uuids(item, ids, random_generator, field_name) for item in value]
    # `id` is the client-generated id of a new record.
    if field_name != "id" and isinstance(value, str) and UUID_PATTERN.fullmatch(value):
        return ids[random_generator.choice(RECORD_NAMES_BY_FIELD.get(field_name, USER_NAMES))]
    return value
