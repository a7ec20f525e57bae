"""Item photos, stored as JPEG files with random names."""

import re
from pathlib import Path
from secrets import token_hex
from typing import IO

from fastapi import UploadFile
from PIL import Image, ImageOps
from sqlalchemy import event
from sqlalchemy.orm import Session

from partrun.catalog.models import Item
from partrun.catalog_admin.errors import PhotoTooLargeError, PhotoUnreadableError
from partrun.core.settings import Settings

MAX_PHOTO_MEGABYTES = 10
MAX_PHOTO_MEGAPIXELS = 50
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
PHOTO_SIZE = (1600, 1600)
THUMBNAIL_SIZE = (240, 240)
UPLOAD_URL_PATTERN = re.compile(r"/images/[0-9a-f]{32}\.jpg")


def _create_size_error(message: str) -> PhotoTooLargeError:
    return PhotoTooLargeError(message, max_megabytes=MAX_PHOTO_MEGABYTES, max_megapixels=MAX_PHOTO_MEGAPIXELS)


def _decode_photo(file: IO[bytes]) -> Image.Image:
    """Return the upright pixels on a new white image, which carries none of the source's metadata."""
    try:
        with Image.open(file, formats=PHOTO_FORMATS) as source:
            # A JPEG is decoded at a reduced scale, so the pixel limit applies to the reduced size.
            source.draft("RGB", PHOTO_SIZE)
            if source.width * source.height > MAX_PHOTO_MEGAPIXELS * 1_000_000:
                raise _create_size_error(f"size={source.size} exceeds {MAX_PHOTO_MEGAPIXELS} megapixels")
            pixels = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise _create_size_error(str(error)) from None
    except (OSError, SyntaxError, ValueError):
        raise PhotoUnreadableError(f"file is not a complete image in one of {PHOTO_FORMATS}") from None
    pixels.thumbnail(PHOTO_SIZE)
    photo = Image.new("RGB", pixels.size, "white")
    photo.paste(pixels, mask=pixels)
    return photo


def _get_image_path(settings: Settings, url: str) -> Path:
    return settings.data_directory / "images" / Path(url).name


def _save_image(settings: Settings, image: Image.Image) -> str:
    url = f"/images/{token_hex(16)}.jpg"
    image.save(_get_image_path(settings, url), quality=85)
    return url


def remove_photo(db_session: Session, settings: Settings, item: Item) -> None:
    """Clear the item's image, and delete its uploaded files once the transaction commits."""
    urls = [url for url in (item.image_url, item.thumbnail_url) if url and UPLOAD_URL_PATTERN.fullmatch(url)]
    item.image_url = item.thumbnail_url = None

    def delete_files(_db_session: Session) -> None:
        for url in urls:
            _get_image_path(settings, url).unlink(missing_ok=True)

    event.listen(db_session, "after_commit", delete_files, once=True)


def replace_photo(db_session: Session, settings: Settings, item: Item, upload: UploadFile) -> None:
    if upload.size and upload.size > MAX_PHOTO_MEGABYTES * 1024 * 1024:
        raise _create_size_error(f"size={upload.size} bytes exceeds {MAX_PHOTO_MEGABYTES} MB")
    photo = _decode_photo(upload.file)
    remove_photo(db_session, settings, item)
    item.image_url = _save_image(settings, photo)
    photo.thumbnail(THUMBNAIL_SIZE)
    item.thumbnail_url = _save_image(settings, photo)
