import gc

from fastapi import FastAPI
from fastapi.routing import APIRoute

from kinlog.account.router import router as account_router
from kinlog.auth.router import router as auth_router
from kinlog.conversations.router import router as conversations_router
from kinlog.core.logging import configure_logging
from kinlog.core.schemas import ErrorResponse
from kinlog.core.settings import ProductionSettings
from kinlog.downloads.router import router as downloads_router
from kinlog.error_handlers import add_error_handlers
from kinlog.exports.router import router as exports_router
from kinlog.files.router import router as files_router
from kinlog.health.router import router as health_router
from kinlog.invites.router import router as invites_router
from kinlog.middleware import add_middleware
from kinlog.realtime.openapi import describe_socket_frames
from kinlog.realtime.router import router as realtime_router
from kinlog.reports.router import router as reports_router
from kinlog.runtime import Runtime, create_production_runtime
from kinlog.sync.router import router as sync_router
from kinlog.voice.router import router as voice_router

ROUTERS = [
    account_router,
    auth_router,
    conversations_router,
    downloads_router,
    exports_router,
    files_router,
    health_router,
    invites_router,
    realtime_router,
    reports_router,
    sync_router,
    voice_router,
]


def get_operation_id(route: APIRoute) -> str:
    return route.name


def create_api() -> FastAPI:
    """Create the routes and handlers without a runtime, which is enough to generate openapi.json."""
    app = FastAPI(
        title="Kinlog",
        version="1.0.0",
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    add_error_handlers(app)
    add_middleware(app)
    for router in ROUTERS:
        app.include_router(router)
    describe_socket_frames(app)
    return app


def create_app(runtime: Runtime) -> FastAPI:
    app = create_api()
    app.state.runtime = runtime
    # Without this, each full garbage collection pauses requests to scan every imported module's objects.
    gc.freeze()
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    return create_app(create_production_runtime(ProductionSettings()))
