"""Check-in photos: a portrait in front of an office wall or a street."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw

# Drawn at twice the output size, because Pillow does not antialias shapes.
CANVAS_SIZE = (960, 1280)
SKIN_COLORS = ("#F2CBA8", "#E8B992", "#F6D7BD")
HAIR_COLORS = ("#23201F", "#3B2A22", "#191B22", "#5A3A26")
SHIRT_COLORS = ("#2F5D8A", "#F4F1EA", "#3E7C66", "#B5533C", "#4A4E69", "#D9A441", "#7A5C9E")
WALL_COLORS = ("#DCE5EC", "#E9E2D6", "#DDE7DF")


@cache
def draw_portrait(person_index: int, outfit_index: int, *, is_outdoors: bool) -> bytes:
    """Return a JPEG. One `person_index` always has the same face."""
    image = Image.new("RGB", CANVAS_SIZE, _get_color(WALL_COLORS, outfit_index))
    canvas = ImageDraw.Draw(image)
    if is_outdoors:
        _draw_street(canvas)
    else:
        _draw_office(canvas)
    _draw_person(canvas, person_index, _get_color(SHIRT_COLORS, person_index + outfit_index))
    output = BytesIO()
    image.reduce(2).save(output, "JPEG", quality=85)
    return output.getvalue()


def _get_color(colors: tuple[str, ...], index: int) -> str:
    return colors[index % len(colors)]


def _draw_office(canvas: ImageDraw.ImageDraw) -> None:
    for left in (560, 780):
        canvas.rectangle((left, 90, left + 220, 640), "#BFDDF2", outline="#FFFFFF", width=16)
    canvas.rectangle((0, 900, 960, 1280), "#B9A58C")
    for left, top in ((20, 600), (70, 540), (120, 610)):
        canvas.ellipse((left, top, left + 80, 820), "#5E9468")
    canvas.rounded_rectangle((50, 780, 170, 920), 18, "#F7F4EE")


def _draw_street(canvas: ImageDraw.ImageDraw) -> None:
    canvas.rectangle((0, 0, *CANVAS_SIZE), "#A9D3F0")
    for left, top in ((0, 380), (250, 200), (500, 460), (750, 280)):
        canvas.rectangle((left, top, left + 220, 1280), "#8497AB")
        for window_top in range(top + 40, 1200, 90):
            canvas.rectangle((left + 30, window_top, left + 190, window_top + 36), "#C9DAE8")


def _draw_person(canvas: ImageDraw.ImageDraw, person_index: int, shirt_color: str) -> None:
    skin_color = _get_color(SKIN_COLORS, person_index)
    hair_color = _get_color(HAIR_COLORS, person_index)
    hair_bottom = 900 if person_index % 2 == 0 else 640
    canvas.rounded_rectangle((270, 290, 690, hair_bottom), 200, hair_color)
    canvas.rounded_rectangle((130, 880, 830, 1560), 260, shirt_color)
    canvas.rounded_rectangle((410, 740, 550, 960), 70, skin_color)
    canvas.ellipse((305, 350, 655, 820), skin_color)
    canvas.chord((290, 300, 670, 680), 170, 355, hair_color)
    for left in (392, 538):
        canvas.ellipse((left, 570, left + 30, 606), "#2A2523")
    canvas.arc((420, 640, 540, 730), 25, 155, "#B0604F", width=10)
