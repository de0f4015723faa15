"""Signed tokens. The audience keeps a token of one kind from being accepted as another."""

from datetime import datetime
from functools import lru_cache
from typing import Any, Literal

import jwt

ALGORITHM = "HS256"
CLAIMS_CACHE_SIZE = 10_000

Audience = Literal["session", "registration", "export"]


@lru_cache(CLAIMS_CACHE_SIZE)
def decode_claims(token: str, key: jwt.Key, audience: Audience) -> dict[str, Any]:
    """Verify the signature and the audience. A failure raises, so only valid tokens are cached."""
    # PyJWT would compare exp with the system time instead of the injected clock.
    return jwt.decode(token, key, [ALGORITHM], audience=audience, options={"verify_exp": False})


class TokenSigner:
    def __init__(self, secret: str) -> None:
        self._key = jwt.Key.load(secret, ALGORITHM)

    def create_token(self, audience: Audience, subject: str, expires_at: datetime) -> str:
        claims = {"aud": audience, "sub": subject, "exp": expires_at}
        return jwt.encode(claims, self._key, ALGORITHM)

    def read_subject(self, token: str, audience: Audience, now: datetime) -> str | None:
        """Return the token's subject, or None if the token is invalid or expired at `now`."""
        try:
            claims = decode_claims(token, self._key, audience)
        except jwt.InvalidTokenError:
            return None
        return str(claims["sub"]) if now.timestamp() < claims["exp"] else None
