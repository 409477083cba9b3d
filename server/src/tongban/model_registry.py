"""Imports every model, so that `metadata` describes the whole schema."""

import tongban.accounts.models
import tongban.activity.models
import tongban.approvals.models
import tongban.attendance.models
import tongban.comments.models
import tongban.companies.models
import tongban.mail.models
import tongban.media.models
import tongban.notifications.models
import tongban.projects.models
import tongban.tasks.models
from tongban.database import Base

metadata = Base.metadata
