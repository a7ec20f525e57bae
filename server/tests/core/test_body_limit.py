from partrun.core.body_limit import DEFAULT_MAX_BODY_SIZE


def test_oversized_body_is_refused(client):
    response = client.post("/auth/login", content=bytes(DEFAULT_MAX_BODY_SIZE + 1))

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_oversized_body_without_content_length_is_refused(client):
    response = client.post("/auth/login", content=iter([bytes(DEFAULT_MAX_BODY_SIZE), b"1"]))

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_route_can_declare_a_larger_body_limit(client):
    response = client.post("/test/uploads", content=bytes(DEFAULT_MAX_BODY_SIZE + 1))

    assert response.json() == DEFAULT_MAX_BODY_SIZE + 1
