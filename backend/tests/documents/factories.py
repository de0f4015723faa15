from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.support.responses import get_json


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


SMALL_PDF = encode_image(Image.new("RGB", (60, 80), "white"), "PDF")


def build_upload_request(
    content=SMALL_PDF, file_name="report.pdf", mime_type="application/pdf", **fields
):
    """Return httpx's keyword arguments for POST /documents."""
    defaults = {"category": "lab", "title": "Blood test", "clientId": uuid4().hex}
    return {"data": defaults | fields, "files": {"file": (file_name, content, mime_type)}}


async def post_document(user, *file, **fields):
    return await user.client.post("/documents", **build_upload_request(*file, **fields))


async def upload_document(user, *file, **fields):
    """Upload a file as `user` and return the response body. Staff pass patientId."""
    return get_json(await post_document(user, *file, **fields))


def list_stored_files(context):
    return [path for path in context.settings.storage_directory.rglob("*") if path.is_file()]
