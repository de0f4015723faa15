"""The client for outgoing HTTP requests."""

from functools import cache

import httpx

# Loading the root certificates blocks the event loop, so every client shares one context.
get_ssl_context = cache(httpx.create_ssl_context)


def create_http_client(timeout_seconds: float) -> httpx.AsyncClient:
    """Return a client that offers HTTP/2, which APNs requires."""
    return httpx.AsyncClient(http2=True, verify=get_ssl_context(), timeout=timeout_seconds)
