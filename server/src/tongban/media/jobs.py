from tongban.jobs import Job

JOBS: list[Job] = []
