from tongban.accounts.jobs import JOBS as ACCOUNT_JOBS
from tongban.mail.jobs import JOBS as MAIL_JOBS
from tongban.media.jobs import JOBS as MEDIA_JOBS
from tongban.notifications.jobs import JOBS as NOTIFICATION_JOBS

JOBS_BY_NAME = {
    job.name: job for job in (*ACCOUNT_JOBS, *MAIL_JOBS, *MEDIA_JOBS, *NOTIFICATION_JOBS)
}
