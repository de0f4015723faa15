def get_error(response):
    """Return an error response's status and code, for one comparison."""
    return response.status_code, response.json()["code"]


def get_json(response):
    """Return the body of a response that must be a success."""
    assert response.is_success, f"{response.status_code}: {response.text}"
    return response.json()
