"""No request causes a 5xx or a response outside the OpenAPI document."""

import random

import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.contract.fuzzing import SEED, generate_cases, mix_with_example, send_case

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

pytestmark = pytest.mark.parametrize(
    "user_name", ["author", "manager", "admin", "admin_without_company"]
)


@pytest.fixture(scope="module")
def operations(shared_api):
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    schema = schemathesis.openapi.from_dict(shared_api.openapi(), config=config)
    return [result.ok() for result in schema.get_all_operations()]


@pytest.fixture(scope="module")
def generated_cases(operations):
    return [case for operation in operations for case in generate_cases(operation)]


async def test_responses_to_the_examples_conform(
    scenario, roll_back_changes, operations, user_name
):
    for operation in operations:
        async with roll_back_changes(operation.method):
            response = await scenario.send_example(user_name, operation.label)

        operation.validate_response(response)


async def test_responses_to_generated_requests_conform(
    scenario, roll_back_changes, generated_cases, user_name
):
    random_generator = random.Random(f"{SEED}:{user_name}")
    for generated_case in generated_cases:
        case = mix_with_example(generated_case, scenario.get_ids(user_name), random_generator)
        async with roll_back_changes(case.method):
            response = await send_case(scenario.clients[user_name], case)

        case.validate_response(response, checks=CHECKS)
