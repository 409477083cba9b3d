"""Uploads for the tests of any feature."""

from io import BytesIO

from PIL import Image

PDF_CONTENT = b"%PDF-1.7 sample"


def encode_image(width=640, height=480, image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", (width, height), "steelblue").save(output, image_format, **save_options)
    return output.getvalue()


async def post_file(client, name="plan.pdf", content=PDF_CONTENT, content_type="application/pdf"):
    return await client.post("/media", files={"file": (name, content, content_type)})


async def upload_file(client, *args, **kwargs):
    """Return the key of a successful `post_file`."""
    response = await post_file(client, *args, **kwargs)
    return response.raise_for_status().json()["key"]


async def upload_photo(client, width=640, height=480):
    return await upload_file(client, "photo.jpg", encode_image(width, height), "image/jpeg")
