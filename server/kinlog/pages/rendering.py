"""Renders the public HTML pages. They load no script, font or image from anywhere."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

TEMPLATES = Environment(
    loader=PackageLoader("kinlog.pages"), autoescape=True, undefined=StrictUndefined, trim_blocks=True
)


def render_page(template_name: str, status_code: int = 200, **values: object) -> HTMLResponse:
    return HTMLResponse(TEMPLATES.get_template(template_name).render(values), status_code)
