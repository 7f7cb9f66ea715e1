from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import Workbook

from pacewell.attachments.content import build_safe_name, detect_mime
from pacewell.errors import RuleViolationError

OFFICE_MIME_PREFIX = "application/vnd.openxmlformats-officedocument"


def build_zip(*entry_names):
    buffer = BytesIO()
    with ZipFile(buffer, "w") as archive:
        for entry_name in entry_names:
            archive.writestr(entry_name, "<xml/>")
    return buffer.getvalue()


def build_workbook():
    buffer = BytesIO()
    Workbook().save(buffer)
    return buffer.getvalue()


CONTENT_BY_MIME = {
    "image/jpeg": b"\xff\xd8\xff\xe0\x00\x10JFIF\x00",
    "image/png": b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR",
    "image/webp": b"RIFF\x24\x00\x00\x00WEBPVP8 ",
    "application/pdf": b"%PDF-1.7\n",
    f"{OFFICE_MIME_PREFIX}.wordprocessingml.document": build_zip(
        "[Content_Types].xml", "_rels/.rels", "word/document.xml"
    ),
    f"{OFFICE_MIME_PREFIX}.spreadsheetml.sheet": build_workbook(),
    "text/plain": "Logroño\r\n".encode(),
}


@pytest.mark.parametrize("expected_mime", CONTENT_BY_MIME)
def test_type_comes_from_the_content(expected_mime):
    assert detect_mime(CONTENT_BY_MIME[expected_mime], "file.gif", "image/gif") == expected_mime


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_csv_is_accepted_in_each_encoding(encoding):
    assert detect_mime("city\nLogroño".encode(encoding), "stores.CSV", "") == "text/csv"


def test_text_that_starts_like_a_bitmap_is_text():
    assert detect_mime(b"BMI,weight\n22,70\n", "clinic.csv", "") == "text/csv"


@pytest.mark.parametrize(
    "data",
    [b"MZ\x90\x00\x03\x00", b"GIF89a\x01\x00", build_zip("classes.dex"), bytes(range(256))],
    ids=["executable", "gif", "zip", "unknown"],
)
def test_other_content_is_refused_whatever_its_name(data):
    with pytest.raises(RuleViolationError, match="Attach a JPEG"):
        detect_mime(data, "photo.jpg", "image/jpeg")


@pytest.mark.parametrize(
    ("name", "mime", "expected_name"),
    [
        ("Señal 1.JPEG", "image/jpeg", "Señal 1.JPEG"),
        ("page.html", "text/plain", "page.html.txt"),
        ("../../report.pdf", "application/pdf", ".._.._report.pdf"),
        ("a\x00b\u202e", "application/pdf", "a_b_.pdf"),
    ],
)
def test_name_is_safe_to_save(name, mime, expected_name):
    assert build_safe_name(name, mime) == expected_name
