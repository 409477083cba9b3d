"""The contents of the demo's attachments."""

from collections.abc import Sequence
from io import BytesIO

from PIL import Image, ImageDraw

TEXT_COLOR = "#1F2430"
LINE_COLOR = "#C9CEDA"
ACCENT_COLOR = "#006EC2"

ROOMS = {
    "Open office": ((80, 80, 780, 620), "#E4F1FB"),
    "Meeting room": ((780, 80, 1200, 400), "#E1F6EB"),
    "Server room": ((780, 400, 1200, 620), "#FFF1DB"),
    "Reception": ((80, 620, 560, 880), "#EFEBFD"),
    "Kitchen": ((560, 620, 1200, 880), "#FDE9E7"),
}
SWATCH_COLORS = ("#5B6B7F", "#8C9BAB", "#C8B9A6", "#A8744F", "#3F6B63", "#23364D")


def draw_floor_plan(file_format: str = "JPEG") -> bytes:
    image = Image.new("RGB", (1280, 960), "white")
    draw = ImageDraw.Draw(image)
    for name, (box, color) in ROOMS.items():
        draw.rectangle(box, fill=color, outline=TEXT_COLOR, width=5)
        draw.text((box[0] + 24, box[1] + 20), name, fill=TEXT_COLOR, font_size=34)
    for y in (280, 480):
        draw.line((200, y, 720, y, 720, 540, 900, 540), fill=ACCENT_COLOR, width=6)
        for x in (200, 400, 600):
            draw.rectangle((x - 70, y - 80, x + 70, y - 24), fill="white", outline=LINE_COLOR)
            draw.circle((x, y), 14, fill=ACCENT_COLOR)
    return _encode_image(image, file_format)


def draw_swatches() -> bytes:
    image = Image.new("RGB", (1280, 960), "#F1EDE6")
    draw = ImageDraw.Draw(image)
    for index, color in enumerate(SWATCH_COLORS):
        left, top = 70 + index % 3 * 390, 80 + index // 3 * 420
        draw.rounded_rectangle((left, top, left + 360, top + 380), 18, fill=color)
        draw.text((left + 24, top + 320), f"No. {210 + index * 7}", fill="white", font_size=34)
    return _encode_image(image, "JPEG")


def draw_invoice(title: str, items: Sequence[tuple[str, float]], file_format: str = "PDF") -> bytes:
    """Return a page that lists `items`, as (description, amount), and their total."""
    image = Image.new("RGB", (900, 1200), "white")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, 900, 180), fill=ACCENT_COLOR)
    draw.text((70, 90), title, fill="white", font_size=44, anchor="lm")
    rows = [*items, ("Total (CNY)", sum(amount for _, amount in items))]
    for index, (description, amount) in enumerate(rows):
        y = 300 + index * 110
        draw.text((70, y), description, fill=TEXT_COLOR, font_size=34, anchor="lm")
        draw.text((830, y), f"{amount:,.2f}", fill=TEXT_COLOR, font_size=34, anchor="rm")
        draw.line((70, y + 55, 830, y + 55), fill=LINE_COLOR, width=2)
    return _encode_image(image, file_format)


def _encode_image(image: Image.Image, file_format: str) -> bytes:
    output = BytesIO()
    image.save(output, file_format)
    return output.getvalue()
