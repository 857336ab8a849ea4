from typing import Any

from fastapi import FastAPI
from pydantic import TypeAdapter

from kinlog.realtime.frames import AuthFrame
from kinlog.realtime.protocol import ClientFrame, ServerFrame

FRAME_UNIONS: dict[str, Any] = {"ClientFrame": AuthFrame | ClientFrame, "ServerFrame": ServerFrame}


def build_frame_schemas() -> dict[str, Any]:
    schemas: dict[str, Any] = {}
    for name, union in FRAME_UNIONS.items():
        schema = TypeAdapter(union).json_schema(mode="serialization", ref_template="#/components/schemas/{model}")
        schemas |= schema.pop("$defs")
        schemas[name] = schema
    return schemas


def describe_socket_frames(app: FastAPI) -> None:
    """Add the frame models to the components of openapi.json, because OpenAPI cannot describe a WebSocket route."""
    build_http_document = app.openapi

    def build_document() -> dict[str, Any]:
        document = build_http_document()
        components = document["components"]
        components["schemas"] = dict(sorted((build_frame_schemas() | components["schemas"]).items()))
        return document

    app.openapi = build_document  # type: ignore[method-assign]  # FastAPI documents this as its extension point.
