"""A request rate limit per client address, kept only in the memory of one worker."""

import limits
from fastapi import HTTPException, Request, status
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter


class RateLimiter:
    def __init__(self, rate_limit: str) -> None:
        self._limit = limits.parse(rate_limit)
        self._strategy = FixedWindowRateLimiter(MemoryStorage())

    def count_request(self, client_address: str) -> None:
        """Count one request, and raise a 429 error if it exceeds the limit."""
        if not self._strategy.hit(self._limit, client_address):
            raise HTTPException(
                status.HTTP_429_TOO_MANY_REQUESTS,
                f"The rate limit of {self._limit} is exceeded.",
                headers={"Retry-After": str(self._limit.get_expiry())},
            )


async def enforce_rate_limit(request: Request) -> None:
    rate_limiter: RateLimiter = request.state.rate_limiter
    rate_limiter.count_request(request.client.host if request.client else "unknown")
