"""Logging configuration that keeps client addresses and query strings out of the logs."""

import logging
from typing import Any


class WebSocketHandshakeFilter(logging.Filter):
    """Drops the handshake records that uvicorn writes even when its access log is disabled."""

    def filter(self, record: logging.LogRecord) -> bool:
        return '"WebSocket %s"' not in str(record.msg)


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"websocket_handshake": {"()": WebSocketHandshakeFilter}},
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "versweise_server": {"level": "INFO"},
        "uvicorn.error": {"level": "INFO", "filters": ["websocket_handshake"]},
    },
}
