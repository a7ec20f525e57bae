from pathlib import Path

from resvg_py import svg_to_bytes

from dev.seed.context import SeedContext

DRAWING_DIRECTORY = Path(__file__).parent / "drawings"
IMAGE_WIDTH = 432
THUMBNAIL_WIDTH = 168


def get_image_url(drawing: str, width: int) -> str:
    return f"/images/{drawing}-{width}.png"


def seed_images(context: SeedContext) -> None:
    data_directory = context.settings.data_directory
    (data_directory / "images").mkdir(parents=True, exist_ok=True)
    for svg_path in DRAWING_DIRECTORY.glob("*.svg"):
        for width in (IMAGE_WIDTH, THUMBNAIL_WIDTH):
            output_path = data_directory / get_image_url(svg_path.stem, width).removeprefix("/")
            output_path.write_bytes(svg_to_bytes(svg_path=str(svg_path), width=width, skip_system_fonts=True))
