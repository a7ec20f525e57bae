"""The resolver and the transport are fakes, so no test here opens a connection."""

import asyncio

import httpx2
import pytest

from partrun.core.outbound import (
    MAX_RESPONSE_BYTES,
    AddressNotAllowedError,
    AddressPolicy,
    OutboundClient,
    OutboundRequestError,
)

PUBLIC_ADDRESS = "93.184.216.34"
SUPPLIER_URL = "https://supplier.example/cxml"


class FakeNetwork:
    def __init__(self, addresses=(PUBLIC_ADDRESS,), response=None, delay_seconds=0):
        self.addresses = list(addresses)
        self.response = response or httpx2.Response(200)
        self.delay_seconds = delay_seconds
        self.requests = []

    async def resolve_host(self, _host):
        return self.addresses

    async def handle_request(self, request):
        self.requests.append(request)
        await asyncio.sleep(self.delay_seconds)
        return self.response

    def post_content(self, url, *, trusted_origins=(), timeout_seconds=30):
        policy = AddressPolicy(frozenset(trusted_origins))
        client = OutboundClient(policy, self.resolve_host, httpx2.MockTransport(self.handle_request))
        return asyncio.run(
            client.post_content(url, b"", content_type="text/xml", timeout_seconds=timeout_seconds)
        )


@pytest.mark.parametrize(
    "url",
    [
        "http://supplier.example/",
        "javascript:void(0)",
        "https://user:password@supplier.example/",
        "https://localhost/",
        "https://127.0.0.1/",
        "https://[::1]/",
        "https://10.0.0.5/",
        "https:///path",
        "https://supplier.example:99999/",
    ],
)
def test_policy_refuses_url_that_is_not_public_https(url):
    with pytest.raises(AddressNotAllowedError):
        AddressPolicy().check_url(url)


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "10.0.0.5",
        "192.168.1.1",
        "169.254.0.1",
        "100.64.0.1",
        "224.0.0.1",
        "fd00::1",
        "::ffff:10.0.0.5",
        "64:ff9b::a00:5",
        "2002:a00:5::",
    ],
)
def test_host_that_resolves_to_private_address_gets_no_request(address):
    network = FakeNetwork([address])

    with pytest.raises(AddressNotAllowedError):
        network.post_content(SUPPLIER_URL)

    assert network.requests == []


def test_request_goes_to_checked_address_under_original_host_name():
    network = FakeNetwork(["10.0.0.5", PUBLIC_ADDRESS])

    network.post_content(SUPPLIER_URL)

    [request] = network.requests
    assert request.url.host == PUBLIC_ADDRESS
    assert request.headers["Host"] == request.extensions["sni_hostname"] == "supplier.example"


def test_redirect_is_not_followed():
    network = FakeNetwork(response=httpx2.Response(307, headers={"Location": "https://other.example/"}))

    response = network.post_content(SUPPLIER_URL)

    assert (response.status_code, len(network.requests)) == (307, 1)


def test_trusted_origin_is_allowed():
    response = FakeNetwork([]).post_content(
        "http://mock.test:8005/cxml", trusted_origins=["http://mock.test:8005"]
    )

    assert response.status_code == 200


def test_trusted_origin_does_not_cover_another_port():
    with pytest.raises(AddressNotAllowedError):
        FakeNetwork().post_content("http://mock.test:8006/cxml", trusted_origins=["http://mock.test:8005"])


def test_oversized_response_is_an_error():
    network = FakeNetwork(response=httpx2.Response(200, content=bytes(MAX_RESPONSE_BYTES + 1)))

    with pytest.raises(OutboundRequestError, match="max_bytes"):
        network.post_content(SUPPLIER_URL)


def test_unresponsive_host_times_out():
    with pytest.raises(OutboundRequestError, match="TimeoutError"):
        FakeNetwork(delay_seconds=60).post_content(SUPPLIER_URL, timeout_seconds=0.01)
