"""Renders the HTML templates in app/templates. Values are escaped."""

from base64 import b64encode
from functools import cache
from importlib.resources import files

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; font-src data:; "
    "form-action 'self'; frame-ancestors 'none'"
)


@cache
def read_font_data_url(file_name: str) -> str:
    """Fonts are inlined because an export's summary is opened without the server."""
    content = files("app").joinpath("templates", "fonts", file_name).read_bytes()
    return f"data:font/woff2;base64,{b64encode(content).decode()}"


templates = Environment(loader=PackageLoader("app"), autoescape=True, undefined=StrictUndefined)
templates.globals["read_font_data_url"] = read_font_data_url


def render_page(template_name: str, status_code: int = 200, **values: object) -> HTMLResponse:
    return HTMLResponse(
        templates.get_template(template_name).render(values),
        status_code,
        headers={"Content-Security-Policy": CONTENT_SECURITY_POLICY},
    )
