"""Signed tokens. The audience keeps a token of one kind from being accepted as another."""

from datetime import datetime
from typing import Literal

import jwt

ALGORITHM = "HS256"

Audience = Literal["session", "registration", "export"]


class TokenSigner:
    def __init__(self, secret: str) -> None:
        self._key = jwt.Key.load(secret, ALGORITHM)

    def create_token(self, audience: Audience, subject: str, expires_at: datetime) -> str:
        claims = {"aud": audience, "sub": subject, "exp": expires_at}
        return jwt.encode(claims, self._key, ALGORITHM)

    def read_subject(self, token: str, audience: Audience, now: datetime) -> str | None:
        """Return the token's subject, or None if the token is invalid or expired at `now`."""
        try:
            # PyJWT would compare exp with the system time instead of the injected clock.
            claims = jwt.decode(
                token, self._key, [ALGORITHM], audience=audience, options={"verify_exp": False}
            )
        except jwt.InvalidTokenError:
            return None
        return str(claims["sub"]) if now.timestamp() < claims["exp"] else None
