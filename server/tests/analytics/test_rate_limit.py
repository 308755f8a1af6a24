import pytest
from fastapi import HTTPException

from versweise_server.analytics.rate_limit import RateLimiter


def test_each_client_address_has_its_own_limit():
    rate_limiter = RateLimiter("1/minute")

    rate_limiter.count_request("first-client")
    rate_limiter.count_request("second-client")

    with pytest.raises(HTTPException, match="429"):
        rate_limiter.count_request("first-client")
