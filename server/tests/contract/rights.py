"""The expected outcome of every operation for every user of the scenario."""

from tests.contract.scenario import ROLES_BY_USER_NAME

ALLOWED = "2xx"

STAFF = set(ROLES_BY_USER_NAME)
EVERYONE = STAFF | {"other_company_admin"}
ADMINS = {"admin", "other_company_admin"}
MANAGER_ROLES = {"manager", "member_with_manager_role", "colleague_with_manager_role"}
PROJECT_OWNERS = {"admin", "manager"}
PROJECT_VIEWERS = PROJECT_OWNERS | {"author", "assignee", "member", "member_with_manager_role"}
REQUEST_VIEWERS = {"admin", "author", "manager", "next_approver", "cc_user"}


def allow_users(allowed_users, viewers=(), *, status=ALLOWED):
    """Expect `status` for `allowed_users`, 403 for other `viewers` and 404 for the rest."""
    return (
        dict.fromkeys(EVERYONE, 404)
        | dict.fromkeys(viewers, 403)
        | dict.fromkeys(allowed_users, status)
    )


ANY_USER = allow_users(EVERYONE)
ANY_ADMIN = allow_users(ADMINS, EVERYONE)
COMPANY_ADMIN = allow_users({"admin"}, STAFF)


def build_task_rights(*, owners, viewers):
    can_view = allow_users(viewers)
    can_edit = allow_users(owners | {"assignee"}, viewers)
    can_delete = allow_users(owners, viewers)
    return {
        "GET /tasks/{task_id}": can_view,
        "GET /tasks/{task_id}/activity": can_view,
        "POST /tasks/{task_id}/read": can_view,
        "GET /tasks/{parent_id}/comments": can_view,
        "GET /tasks/{parent_id}/mentionable-users": can_view,
        "POST /tasks/{parent_id}/comments": can_view,
        "DELETE /tasks/{parent_id}/comments/{comment_id}": allow_users({"author"}, viewers),
        "PATCH /tasks/{task_id}": can_edit,
        "POST /tasks/bulk-update": can_edit,
        "POST /tasks/{task_id}/attachments": can_edit,
        "POST /tasks/{task_id}/checklist-items": can_edit,
        "PATCH /tasks/{task_id}/checklist-items/{item_id}": can_edit,
        "DELETE /tasks/{task_id}/checklist-items/{item_id}": can_edit,
        "DELETE /tasks/{task_id}": can_delete,
        "POST /tasks/bulk-delete": can_delete,
    }


PROJECT_TASK_RIGHTS = build_task_rights(owners=PROJECT_OWNERS | {"author"}, viewers=PROJECT_VIEWERS)
PERSONAL_TASK_RIGHTS = build_task_rights(
    owners={"admin", "author"}, viewers={"admin", "author", "assignee"}
)

PROJECT_VIEWER = allow_users(PROJECT_VIEWERS)
PROJECT_OWNER = allow_users(PROJECT_OWNERS, PROJECT_VIEWERS)
PROJECT_OWNER_CONFLICT = allow_users(PROJECT_OWNERS, PROJECT_VIEWERS, status=409)
PROJECT_RIGHTS = {
    "POST /projects/{project_id}/duplicate": allow_users(
        PROJECT_OWNERS | {"member_with_manager_role"}, PROJECT_VIEWERS
    ),
    # The members of the example belong to another company than `other_company_admin`.
    "POST /projects": allow_users(MANAGER_ROLES | {"admin"}, STAFF) | {"other_company_admin": 422},
    "GET /projects/{project_id}": PROJECT_VIEWER,
    "GET /projects/{project_id}/activity": PROJECT_VIEWER,
    "GET /projects/{project_id}/overview": PROJECT_VIEWER,
    "GET /projects/{project_id}/export": PROJECT_VIEWER,
    "POST /tasks": PROJECT_VIEWER,
    "POST /tasks/bulk-create": PROJECT_VIEWER,
    "PATCH /projects/{project_id}": PROJECT_OWNER,
    "POST /projects/{project_id}/members": PROJECT_OWNER,
    "DELETE /projects/{project_id}/members/{user_id}": PROJECT_OWNER,
    "POST /projects/{project_id}/archive": PROJECT_OWNER,
    "POST /projects/{project_id}/unarchive": PROJECT_OWNER_CONFLICT,
    "DELETE /projects/{project_id}": PROJECT_OWNER,
}

TASK_WRITES = [
    "POST /tasks",
    "POST /tasks/bulk-create",
    *(label for label in PROJECT_TASK_RIGHTS if not label.startswith("GET")),
]
ARCHIVED_PROJECT_RIGHTS = {
    **PROJECT_RIGHTS,
    **PROJECT_TASK_RIGHTS,
    **dict.fromkeys(TASK_WRITES, allow_users(PROJECT_VIEWERS, status=409)),
    "POST /tasks/{task_id}/read": PROJECT_VIEWER,
    "PATCH /projects/{project_id}": PROJECT_OWNER_CONFLICT,
    "POST /projects/{project_id}/members": PROJECT_OWNER_CONFLICT,
    "DELETE /projects/{project_id}/members/{user_id}": PROJECT_OWNER_CONFLICT,
    "POST /projects/{project_id}/archive": PROJECT_OWNER_CONFLICT,
    "POST /projects/{project_id}/unarchive": PROJECT_OWNER,
}

REQUEST_VIEWER = allow_users(REQUEST_VIEWERS)
SUBMITTER = allow_users({"author"}, REQUEST_VIEWERS)
CURRENT_APPROVER = allow_users({"manager"}, REQUEST_VIEWERS)
APPROVAL_RIGHTS = {
    "GET /templates/{template_id}": allow_users(STAFF),
    "GET /templates/counts": ANY_ADMIN,
    "POST /templates": COMPANY_ADMIN | {"other_company_admin": 422},
    "PATCH /templates/{template_id}": COMPANY_ADMIN,
    "DELETE /templates/{template_id}": COMPANY_ADMIN,
    "POST /requests": allow_users(STAFF),
    "GET /requests/{request_id}": REQUEST_VIEWER,
    "POST /requests/{request_id}/read": REQUEST_VIEWER,
    "GET /requests/{parent_id}/comments": REQUEST_VIEWER,
    "GET /requests/{parent_id}/mentionable-users": REQUEST_VIEWER,
    "POST /requests/{parent_id}/comments": REQUEST_VIEWER,
    "DELETE /requests/{parent_id}/comments/{comment_id}": SUBMITTER,
    "POST /requests/{request_id}/remind": SUBMITTER,
    "POST /requests/{request_id}/actions": CURRENT_APPROVER,
    "POST /requests/{request_id}/reassign": COMPANY_ADMIN,
}

ATTENDANCE_RIGHTS = {
    # The other company has no attendance rule.
    "POST /attendance": ANY_USER | {"other_company_admin": 409},
    "PUT /attendance/calendar/{date}": ANY_ADMIN | {"other_company_admin": 409},
    "GET /attendance": allow_users({"admin", "author"}),
    "GET /attendance/rule": allow_users(STAFF),
    "GET /attendance/calendar": ANY_USER,
    "GET /attendance/workdays": ANY_USER,
    "PUT /attendance/rule": ANY_ADMIN,
    "GET /attendance/reports/day": ANY_ADMIN,
    "GET /attendance/reports/month": ANY_ADMIN,
    "GET /attendance/export": ANY_ADMIN,
}

STAFF_RIGHTS = {
    "GET /users/{user_id}": allow_users(STAFF),
    "GET /users/{user_id}/open-work": COMPANY_ADMIN,
    "PATCH /users/{user_id}": COMPANY_ADMIN,
    "POST /invitations/preview": ANY_ADMIN,
    "POST /invitations": ANY_ADMIN,
    "POST /invitations/{user_id}/resend": COMPANY_ADMIN,
    "DELETE /invitations/{user_id}": COMPANY_ADMIN,
    "POST /departments": ANY_ADMIN,
    "PATCH /departments/{department_id}": COMPANY_ADMIN,
    "DELETE /departments/{department_id}": COMPANY_ADMIN,
    "POST /companies": allow_users(ADMINS, EVERYONE, status=409),
}

GENERAL_RIGHTS = {
    "GET /media/{key}": allow_users(STAFF),
    "GET /media/{key}/thumbnail": allow_users(STAFF),
    "POST /notifications/{notification_id}/read": allow_users({"assignee"}),
    "POST /auth/password": allow_users(EVERYONE, status=401),
    # An example has no multipart body.
    "POST /media": allow_users(EVERYONE, status=422),
}

# An operation that is not listed acts on the caller's own data, and is open to `ANY_USER`.
RIGHTS = (
    PROJECT_RIGHTS
    | PROJECT_TASK_RIGHTS
    | APPROVAL_RIGHTS
    | ATTENDANCE_RIGHTS
    | STAFF_RIGHTS
    | GENERAL_RIGHTS
)
