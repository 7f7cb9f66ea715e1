from base64 import b64encode
from uuid import uuid4


def build_pdf(size_bytes=200):
    return b"%PDF-1.4\n".ljust(size_bytes, b"\x00")


def build_upload_body(data=None, name="report.pdf", parent_type="task", mime="application/pdf"):
    return {
        "id": str(uuid4()),
        "parentType": parent_type,
        "name": name,
        "mime": mime,
        "data": b64encode(build_pdf() if data is None else data).decode(),
    }


def upload_attachment(client, **fields):
    """Upload a file as `client` and return its id."""
    response = client.post("/attachments", json=build_upload_body(**fields))
    return response.raise_for_status().json()["id"]
