import mimetypes
from io import BytesIO

from dev.server.demo.context import DemoContext
from tongban.media import service
from tongban.media.images import decode_image
from tongban.media.uploads import DEFAULT_CONTENT_TYPE, Upload


async def upload_demo_file(context: DemoContext, user_key: str, name: str, content: bytes) -> str:
    """Store `content` as an upload of `user_key`, and return the key for `set_attachments`."""
    content_type = mimetypes.guess_type(name)[0] or DEFAULT_CONTENT_TYPE
    upload = Upload(BytesIO(content), name, len(content), content_type)
    image = await decode_image(upload.file)
    media = service.create_media(
        context.db_session, context.get_actor(user_key), upload, image, context.now
    )
    await service.write_media_files(context.media_storage, media.key, upload, image)
    return media.key
