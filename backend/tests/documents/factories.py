from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.support.responses import get_json

MEGABYTE = 1024 * 1024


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


class ChunkedUpload:
    """A multipart request without Content-Length that counts the bytes that the server reads."""

    def __init__(self, client, content):
        request = client.build_request("POST", "/documents", **build_upload_request(content))
        self.client = client
        self.body = request.read()
        self.headers = {"Content-Type": request.headers["Content-Type"]}
        self.read_bytes = 0

    async def generate_chunks(self):
        for offset in range(0, len(self.body), MEGABYTE):
            self.read_bytes += MEGABYTE
            yield self.body[offset : offset + MEGABYTE]

    def send(self):
        return self.client.post("/documents", content=self.generate_chunks(), headers=self.headers)


async def post_document(user, *file, **fields):
    return await user.client.post("/documents", **build_upload_request(*file, **fields))


async def upload_document(user, *file, **fields):
    """Upload a file as `user` and return the response body. Staff pass patientId."""
    return get_json(await post_document(user, *file, **fields))


def list_stored_files(context):
    return [path for path in context.settings.storage_directory.rglob("*") if path.is_file()]
