"""Identifies an upload by its bytes: phones report wrong names and media types."""

from pathlib import PureWindowsPath

PDF = "application/pdf"
JPEG = "image/jpeg"
PNG = "image/png"
HEIC = "image/heic"

EXTENSIONS = {PDF: (".pdf",), JPEG: (".jpg", ".jpeg"), PNG: (".png",), HEIC: (".heic", ".heif")}
KNOWN_EXTENSIONS = {extension for group in EXTENSIONS.values() for extension in group}
# The major brands of a still image, which follow the size and type of the first box.
HEIC_BRANDS = (b"heic", b"heix", b"heim", b"heis", b"mif1")
# Readers accept up to 1,024 bytes before the five-byte PDF signature.
HEADER_SIZE_BYTES = 1029
MAX_STEM_LENGTH = 80


def detect_mime_type(header: bytes) -> str | None:
    """Return the accepted type that a file's first HEADER_SIZE_BYTES identify, if any."""
    if header.startswith(b"\xff\xd8\xff"):
        return JPEG
    if header.startswith(b"\x89PNG\r\n\x1a\n"):
        return PNG
    if header[8:12] in HEIC_BRANDS:
        return HEIC
    if b"%PDF-" in header:
        return PDF
    return None


def normalize_file_name(client_name: str, mime_type: str) -> str:
    """Return a name without directories or control characters, with `mime_type`'s extension."""
    # PureWindowsPath treats both slashes as separators.
    path = PureWindowsPath("".join(filter(str.isprintable, client_name)))
    extension = path.suffix.lower()
    stem = path.stem if extension in KNOWN_EXTENSIONS else path.name
    if extension not in EXTENSIONS[mime_type]:
        extension = EXTENSIONS[mime_type][0]
    return f"{stem.strip('. ')[:MAX_STEM_LENGTH] or 'document'}{extension}"
