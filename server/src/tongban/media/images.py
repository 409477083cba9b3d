"""Verification of raster images, and their thumbnails."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

RASTER_FORMATS = ("JPEG", "PNG", "GIF", "WEBP")
# Admits a 12-megapixel photo, and bounds a decoded image at 52 MB.
MAX_PIXEL_COUNT = 13_000_000
THUMBNAIL_SIZE = (400, 400)
THUMBNAIL_CONTENT_TYPE = "image/jpeg"

# One thread, so that concurrent uploads hold one decoded image between them.
decoding_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image-decoding")


@dataclass(frozen=True)
class DecodedImage:
    content_type: str
    long_edge: int
    thumbnail: bytes


async def decode_image(file: BinaryIO) -> DecodedImage | None:
    """Return None unless `file` is a complete raster image within `MAX_PIXEL_COUNT`."""
    return await asyncio.wrap_future(decoding_executor.submit(_decode_image, file))


def _decode_image(file: BinaryIO) -> DecodedImage | None:
    try:
        with Image.open(file, formats=RASTER_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                return None
            # Pillow reports a JPEG with an embedded depth or gain map as MPO.
            image_format = "JPEG" if image.format == "MPO" else str(image.format)
            long_edge = max(image.size)
            return DecodedImage(Image.MIME[image_format], long_edge, _encode_thumbnail(image))
    except Exception:
        # Pillow has no common error type: corrupt EXIF alone raises TypeError, KeyError and more.
        return None


def _encode_thumbnail(image: Image.Image) -> bytes:
    """Shrink `image` in place, and return it as an upright JPEG without metadata."""
    image.thumbnail(THUMBNAIL_SIZE, reducing_gap=1.0)
    upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    thumbnail = Image.new("RGB", upright_image.size, "white")
    thumbnail.paste(upright_image, mask=upright_image)
    output = BytesIO()
    thumbnail.save(output, "JPEG")
    return output.getvalue()
