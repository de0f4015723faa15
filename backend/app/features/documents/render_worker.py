"""The program that renders one page, in its own process.

Standard input is a line of JSON with `RenderOptions`, then the file. Standard output is a line of
JSON with the page's dimensions or an error, then the JPEG.
"""

import json
import os
import resource
import sys
from contextlib import suppress

from app.features.documents.render_protocol import RenderError, RenderOptions
from app.features.documents.rendering import render_page

MAX_MEMORY_BYTES = 1536 * 1024 * 1024
NICENESS = 10


def main() -> None:
    # A small PDF can embed an image of any size. macOS does not support this limit.
    with suppress(ValueError):
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    # A core dump would write the plaintext to disk.
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # The server and the database get the CPU first.
    os.nice(NICENESS)

    options = RenderOptions(**json.loads(sys.stdin.buffer.readline()))
    header: dict[str, int | str]
    try:
        page = render_page(sys.stdin.buffer.read(), options)
        header = {"width": page.width, "height": page.height, "page_count": page.page_count}
        jpeg = page.jpeg
    except RenderError as error:
        header, jpeg = {"code": error.code, "detail": error.detail}, b""
    sys.stdout.buffer.write(json.dumps(header).encode() + b"\n" + jpeg)


if __name__ == "__main__":
    main()
