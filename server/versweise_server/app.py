"""The FastAPI application factory."""

from functools import partial

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.exc import SQLAlchemyError

from versweise_server.analytics.router import router as analytics_router
from versweise_server.api.errors import handle_database_error, handle_validation_error
from versweise_server.api.health import router as health_router
from versweise_server.covers.router import router as covers_router
from versweise_server.lifespan import manage_resources
from versweise_server.search.router import router as search_router
from versweise_server.settings import Settings
from versweise_server.topics.router import router as topics_router

GZIP_LEVEL = 5


def create_app(settings: Settings | None = None) -> FastAPI:
    """Create the application; without `settings`, read them from the environment."""
    settings = settings or Settings()
    app = FastAPI(
        title="Versweise content API",
        version="1.0.0",
        lifespan=partial(manage_resources, settings),
        generate_unique_id_function=lambda route: route.name,
        exception_handlers={
            RequestValidationError: handle_validation_error,
            SQLAlchemyError: handle_database_error,
            TimeoutError: handle_database_error,
        },
        # OpenTelemetry spans and log records can contain client addresses and query strings.
        telemetry={"tracing": False, "logs": False},
    )
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST"],
        allow_headers=["If-None-Match"],
        expose_headers=["ETag", "Retry-After"],
    )
    for router in (topics_router, search_router, covers_router, analytics_router, health_router):
        app.include_router(router)
    return app
