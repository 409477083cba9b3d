from datetime import timedelta

from tongban.jobs import Job
from tongban.notifications.email_channel import queue_notification_emails
from tongban.notifications.reminders import send_daily_reminders
from tongban.notifications.retention import delete_expired_notifications

JOBS = [
    Job(queue_notification_emails, interval=timedelta(seconds=30)),
    Job(send_daily_reminders, interval=timedelta(minutes=5)),
    Job(delete_expired_notifications, interval=timedelta(hours=1)),
]
