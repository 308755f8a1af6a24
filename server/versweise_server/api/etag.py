"""Conditional JSON responses."""

from hashlib import sha256

from fastapi import Request, Response, status


def create_conditional_response(request: Request, json_body: bytes) -> Response:
    """Return `json_body` with its ETag, or 304 if If-None-Match lists that ETag."""
    opaque_tag = f'"{sha256(json_body).hexdigest()}"'
    headers = {
        # The ETag is weak because the gzip and identity encodings share it.
        "ETag": f"W/{opaque_tag}",
        # Caches must revalidate: the app fetches immediately after a live update.
        "Cache-Control": "public, no-cache",
    }
    if_none_match = request.headers.get("If-None-Match", "")
    client_tags = {tag.strip().removeprefix("W/") for tag in if_none_match.split(",")}
    if opaque_tag in client_tags or "*" in client_tags:
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    return Response(json_body, media_type="application/json", headers=headers)
