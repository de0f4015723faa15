"""Keys for encryption at rest and for keyed hashes."""

import hmac
from dataclasses import dataclass

from tink.aead import Aead
from tink.streaming_aead import StreamingAead

from app.core.keysets import parse_keyset
from app.core.settings import Settings


@dataclass(frozen=True, repr=False)
class Keys:
    data_cipher: Aead
    file_cipher: StreamingAead
    lookup_key: bytes

    def compute_lookup_hash(self, value: str) -> bytes:
        """Return a deterministic keyed hash, for finding a row by a value that is encrypted."""
        return hmac.digest(self.lookup_key, value.encode(), "sha256")


def load_file_cipher(serialized_keyset: str) -> StreamingAead:
    return parse_keyset(serialized_keyset).primitive(StreamingAead)  # type: ignore[type-abstract]


def load_keys(settings: Settings) -> Keys:
    data_keyset = parse_keyset(settings.data_keyset.get_secret_value())
    return Keys(
        data_cipher=data_keyset.primitive(Aead),  # type: ignore[type-abstract]
        file_cipher=load_file_cipher(settings.file_keyset.get_secret_value()),
        lookup_key=settings.lookup_key.get_secret_value().encode(),
    )
