from datetime import timedelta

from dev.server.demo.context import DemoContext
from dev.server.demo.sample_files import draw_floor_plan, draw_invoice, draw_swatches
from dev.server.demo.uploads import upload_demo_file
from tongban.tasks.attachments import add_task_attachment

ATTACHMENT_AGE = timedelta(days=1, hours=2)


async def seed_media(context: DemoContext) -> None:
    chair_quote = draw_invoice("Chair quote", [("16 meeting chairs", 17600), ("Delivery", 800)])
    fee_schedule = draw_invoice("Fee schedule", [("Maintenance", 36000), ("Support", 12000)])
    attachments = [
        ("cabling", "zhou.wen", "Cabling plan v3.pdf", draw_floor_plan("PDF")),
        ("chairs", "sun.yi", "Chair quote.pdf", chair_quote),
        ("chairs", "sun.yi", "Fabric samples.jpg", draw_swatches()),
        ("seating", "chen.jie", "Floor plan.jpg", draw_floor_plan()),
        ("contract", "chen.jie", "Appendix A.pdf", fee_schedule),
        ("decoration", "zhang.wei", "展厅平面图.jpg", draw_floor_plan()),
        ("decoration", "zhang.wei", "地板色样.jpg", draw_swatches()),
        ("decoration", "sun.yi", "水电点位图.pdf", draw_floor_plan("PDF")),
    ]
    for task_key, user_key, name, content in attachments:
        await add_task_attachment(
            context.db_session,
            context.get_actor(user_key),
            context.record_ids[f"task:{task_key}"],
            await upload_demo_file(context, user_key, name, content),
            context.now - ATTACHMENT_AGE,
        )
