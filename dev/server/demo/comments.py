from datetime import timedelta

from dev.server.demo.context import DemoContext
from tongban.comments.models import ParentType
from tongban.comments.schemas import CommentCreate
from tongban.comments.service import create_comment

# For each record: (author, age in minutes, text), oldest first.
COMMENTS_BY_RECORD = {
    "task:cabling": [
        ("lin.mei", 1500, "The first quote leaves out the meeting room. Can we get another?"),
        ("zhou.wen", 27, "@Lin Mei the second quote is 8% lower."),
    ],
    "task:chairs": [
        ("sun.yi", 1480, "@He Tao which fabric goes with the carpet?"),
        ("he.tao", 1390, "No. 238, the green. It also hides coffee best."),
    ],
    "task:fire": [("zhou.wen", 2900, "No free slot this week. I have asked for a cancellation.")],
    "task:decoration": [
        ("zhang.wei", 1450, "吊顶已完工，地板色样见附件。@李娜 请确认颜色。"),
        ("li.na", 180, "用 231 号，和品牌色更协调。"),
    ],
    "request:purchase": [
        ("lin.mei", 2800, "Does the price include assembly?"),
        ("zhou.wen", 2750, "@Lin Mei yes, and they take away the old chairs."),
    ],
}


async def seed_comments(context: DemoContext) -> None:
    for record_key, comments in COMMENTS_BY_RECORD.items():
        parent_type = ParentType(record_key.partition(":")[0])
        for author_key, age_minutes, text in comments:
            mentioned_ids = [user.id for user in context.users.values() if f"@{user.name}" in text]
            await create_comment(
                context.db_session,
                context.get_actor(author_key),
                parent_type,
                context.record_ids[record_key],
                CommentCreate(text=text, mentioned_user_ids=mentioned_ids),
                context.now - timedelta(minutes=age_minutes),
            )
