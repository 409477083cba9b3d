import pytest

from tests.contract import rights

ACTION_OPERATION = "POST /requests/{request_id}/actions"


@pytest.fixture
def find_deviations(scenario, roll_back_changes):
    """Send each operation as each user, and describe every outcome that is not the expected one."""

    async def find_deviations(expected_outcomes_by_operation):
        deviations = []
        for operation_label, expected_outcomes in expected_outcomes_by_operation.items():
            for user_name, expected in sorted(expected_outcomes.items()):
                async with roll_back_changes(http_method=operation_label.split()[0]):
                    response = await scenario.send_example(user_name, operation_label)
                outcome = rights.ALLOWED if response.is_success else response.status_code
                if outcome != expected:
                    deviations.append(f"{operation_label} as {user_name}: {outcome} != {expected}")
        return deviations

    return find_deviations


async def test_rights_on_every_operation(shared_api, find_deviations):
    operation_labels = [
        f"{method.upper()} {path}"
        for path, operations in shared_api.openapi()["paths"].items()
        for method in operations
    ]
    expected_outcomes = dict.fromkeys(operation_labels, rights.ANY_USER) | rights.RIGHTS

    assert await find_deviations(expected_outcomes) == []


async def test_rights_on_a_task_without_a_project(scenario, find_deviations):
    await scenario.seed_task(projectId=None)

    assert await find_deviations(rights.PERSONAL_TASK_RIGHTS) == []


async def test_rights_inside_an_archived_project(scenario, find_deviations):
    await scenario.run_example("manager", "POST /projects/{project_id}/archive")

    assert await find_deviations(rights.ARCHIVED_PROJECT_RIGHTS) == []


async def test_removed_member_loses_the_rights_of_a_task_creator(scenario, find_deviations):
    await scenario.clients["manager"].delete(
        f"/projects/{scenario.ids['project']}/members/{scenario.ids['author']}"
    )
    expected_outcomes = {label: {"author": 404} for label in rights.PROJECT_TASK_RIGHTS}

    assert await find_deviations(expected_outcomes) == []


@pytest.mark.parametrize(
    ("action", "expected_outcomes"),
    [("reject", rights.CURRENT_APPROVER), ("withdraw", rights.SUBMITTER)],
)
async def test_rights_on_a_request_action(scenario, find_deviations, action, expected_outcomes):
    scenario.ids["action"] = action

    assert await find_deviations({ACTION_OPERATION: expected_outcomes}) == []


@pytest.mark.parametrize(
    ("url", "record_name", "expected_viewers"),
    [
        ("/projects", "project", rights.PROJECT_VIEWERS),
        ("/tasks", "task", rights.PROJECT_VIEWERS),
        ("/search?query=Office", "project", rights.PROJECT_VIEWERS),
        ("/search?query=chairs", "task", rights.PROJECT_VIEWERS),
        ("/requests?segment=toMe", "request", {"manager"}),
        ("/requests?segment=submitted", "request", {"author"}),
        ("/requests?segment=cc", "request", {"cc_user"}),
    ],
)
async def test_list_shows_a_record_only_to_its_viewers(
    scenario, url, record_name, expected_viewers
):
    viewers = {
        user_name
        for user_name, client in scenario.clients.items()
        if scenario.ids[record_name] in (await client.get(url)).text
    }

    assert viewers == expected_viewers
