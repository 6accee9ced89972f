from spellcomb.api.schemas import ErrorSchema


def assert_error_response(response, expected_status):
    assert response.status_code == expected_status, response.status
    assert ErrorSchema().validate(response.json) == {}, response.json
    assert response.json["code"] == expected_status, response.json
