from tongban.pagination import Page
from tongban.projects.schemas import ProjectSummary
from tongban.schemas import ResponseModel
from tongban.tasks.schemas import TaskSummary


class SearchResults(ResponseModel):
    """The first matches of each type. `GET /projects` and `GET /tasks` return further pages."""

    projects: Page[ProjectSummary]
    tasks: Page[TaskSummary]
