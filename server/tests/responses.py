"""Functions that extract the values that tests compare from HTTP responses."""


def get_error(response):
    return response.status_code, response.json().get("code")


def get_page_values(response, field):
    assert response.status_code == 200, response.text
    return [item[field] for item in response.json()["items"]]
