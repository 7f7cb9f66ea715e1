from base64 import b64decode
from concurrent.futures import ThreadPoolExecutor

import pytest

from pacewell.attachments import service
from tests.support.api_client import get_error
from tests.support.attachment_factories import build_pdf, build_upload_body, upload_attachment


def test_file_of_716800_bytes_downloads_unchanged(employee):
    data = build_pdf(716_800)

    attachment_id = upload_attachment(employee, data=data)

    assert b64decode(employee.get(f"/attachments/{attachment_id}").json()["data"]) == data


@pytest.mark.parametrize("size_bytes", [716_801, 716_802])
def test_larger_file_is_refused(employee, size_bytes):
    response = employee.post("/attachments", json=build_upload_body(build_pdf(size_bytes)))

    assert get_error(response) == (413, "attachment_too_large")


def test_empty_file_is_refused(employee):
    response = employee.post("/attachments", json=build_upload_body(b""))

    assert get_error(response) == (422, "attachment_empty")


@pytest.mark.parametrize("data", ["not base64", "QUJ", "ñ"])
def test_invalid_base64_is_refused(employee, data):
    response = employee.post("/attachments", json=build_upload_body() | {"data": data})

    assert get_error(response) == (422, "invalid_request")


def test_concurrent_replays_return_the_same_attachment(employee):
    body = build_upload_body()

    with ThreadPoolExecutor(2) as executor:
        first, second = executor.map(lambda _: employee.post("/attachments", json=body), range(2))

    assert first.status_code == 201
    assert second.json() == first.json()


def test_id_cannot_be_reused_for_other_content(employee):
    body = build_upload_body(build_pdf(201)) | {"id": upload_attachment(employee)}

    assert get_error(employee.post("/attachments", json=body)) == (409, "id_reused")


def test_id_cannot_be_replayed_by_another_member(employee, manager):
    body = build_upload_body() | {"id": upload_attachment(employee)}

    assert get_error(manager.post("/attachments", json=body)) == (409, "id_reused")


def test_unclaimed_upload_is_hidden_from_other_members(employee, manager):
    attachment_id = upload_attachment(employee)

    assert get_error(manager.get(f"/attachments/{attachment_id}")) == (404, "not_found")


def test_unclaimed_uploads_are_limited_per_member(employee, monkeypatch):
    monkeypatch.setattr(service, "MAX_UNCLAIMED_COUNT", 1)
    upload_attachment(employee)

    response = employee.post("/attachments", json=build_upload_body())

    assert get_error(response) == (409, "attachment_quota_reached")
