"""Renders the HTML templates in app/templates. Values are escaped."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)

templates = Environment(loader=PackageLoader("app"), autoescape=True, undefined=StrictUndefined)


def render_page(template_name: str, status_code: int = 200, **values: object) -> HTMLResponse:
    return HTMLResponse(
        templates.get_template(template_name).render(values),
        status_code,
        headers={"Content-Security-Policy": CONTENT_SECURITY_POLICY},
    )
