from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.factories import create_item

ROTATED_ORIENTATION = 6


def encode_image(image, image_format="JPEG", **options):
    file = BytesIO()
    image.save(file, image_format, **options)
    return file.getvalue()


def create_camera_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_ORIENTATION
    exif[ExifTags.Base.Artist] = "private"
    return encode_image(Image.new("RGB", (960, 480)), exif=exif, comment="private")


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).content))


@pytest.fixture
def photo_path(db_session, business_unit):
    return f"/admin/items/{create_item(db_session, business_unit).id}/photo"


@pytest.fixture
def upload_photo(admin_client, photo_path):
    return lambda content: admin_client.put(photo_path, files={"file": ("photo.jpg", content)}).json()


@pytest.mark.parametrize(
    ("url_field", "expected_size"), [("imageUrl", (480, 960)), ("thumbnailUrl", (120, 240))]
)
def test_photo_and_thumbnail_are_upright(admin_client, upload_photo, url_field, expected_size):
    item = upload_photo(create_camera_photo())

    assert download_image(admin_client, item[url_field]).size == expected_size


def test_metadata_is_removed(admin_client, upload_photo):
    item = upload_photo(create_camera_photo())

    assert b"private" not in admin_client.get(item["imageUrl"]).raise_for_status().content


def test_transparent_pixels_become_white(admin_client, upload_photo):
    item = upload_photo(encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert download_image(admin_client, item["imageUrl"]).getpixel((0, 0)) == (255, 255, 255)


def test_replaced_photo_is_deleted(admin_client, upload_photo):
    item = upload_photo(create_camera_photo())

    upload_photo(create_camera_photo())

    assert admin_client.get(item["imageUrl"]).status_code == 404


def test_removal_clears_both_urls(admin_client, upload_photo, photo_path):
    upload_photo(create_camera_photo())

    item = admin_client.delete(photo_path).json()

    assert (item["imageUrl"], item["thumbnailUrl"]) == (None, None)


@pytest.mark.parametrize("content", [b"<svg/>", create_camera_photo()[:2000]], ids=["svg", "truncated"])
def test_unreadable_image_is_refused(upload_photo, content):
    assert upload_photo(content)["code"] == "photo_unreadable"


def test_photo_over_the_size_limit_is_refused(upload_photo):
    assert upload_photo(bytes(10 * 1024 * 1024 + 1))["code"] == "photo_too_large"


def test_photo_over_the_pixel_limit_is_refused(upload_photo):
    assert upload_photo(encode_image(Image.new("1", (8000, 8000)), "PNG"))["code"] == "photo_too_large"
