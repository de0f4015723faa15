"""The column type that encrypts values at rest."""

from collections.abc import Callable
from typing import Any
from weakref import WeakKeyDictionary

from pydantic import TypeAdapter
from sqlalchemy import Dialect, LargeBinary, TypeDecorator
from tink.aead import Aead

_cipher_by_dialect: WeakKeyDictionary[Dialect, Aead] = WeakKeyDictionary()


def register_cipher(dialect: Dialect, cipher: Aead) -> None:
    """Set the cipher for one engine: each engine has its own dialect instance."""
    _cipher_by_dialect[dialect] = cipher


class Encrypted(TypeDecorator[Any]):
    """Stores a value of `value_type`, any type that Pydantic supports, as encrypted JSON.

    SQL cannot compare or sort these values. In-place changes are not detected: assign a new value.
    """

    impl = LargeBinary
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter = TypeAdapter[Any](value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> bytes | None:
        if value is None:
            return None
        return _cipher_by_dialect[dialect].encrypt(self._adapter.dump_json(value), b"")

    def result_processor(self, dialect: Dialect, coltype: Any) -> Callable[[Any], Any]:
        """Look up the cipher once, which process_result_value would do for every value."""
        decrypt = _cipher_by_dialect[dialect].decrypt
        validate_json = self._adapter.validator.validate_json
        return lambda value: None if value is None else validate_json(decrypt(value, b""))
