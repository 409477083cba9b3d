"""Names sort by pinyin, followed by Latin names without regard to case."""

from tests.support.responses import get_json

EXPECTED_NAMES = ["陈杰", "李娜", "王芳", "张伟", "xu.jing", "Zhao Min"]


def get_names(records):
    return [record["name"] for record in records]


async def test_staff_are_sorted_by_name(create_user, manager_client):
    for name in sorted(EXPECTED_NAMES):
        await create_user(name=name)

    page = await get_json(manager_client, "/users", role="employee")

    assert get_names(page["items"]) == EXPECTED_NAMES


async def test_departments_are_sorted_by_name(create_department, manager_client):
    for name in sorted(EXPECTED_NAMES):
        await create_department(name=name)

    page = await get_json(manager_client, "/departments")

    assert get_names(page["items"]) == EXPECTED_NAMES


async def test_projects_are_sorted_by_name(create_project, manager, manager_client):
    for name in sorted(EXPECTED_NAMES):
        await create_project(manager=manager, name=name)

    page = await get_json(manager_client, "/projects", sort="name")

    assert get_names(page["items"]) == EXPECTED_NAMES


async def test_members_are_sorted_by_name_after_the_manager(
    create_user, create_project, manager, manager_client
):
    members = [await create_user(name=name) for name in sorted(EXPECTED_NAMES)]
    project = await create_project(manager=manager, members=members)

    details = await get_json(manager_client, f"/projects/{project.id}")

    assert get_names(details["members"]) == [manager.name, *EXPECTED_NAMES]
