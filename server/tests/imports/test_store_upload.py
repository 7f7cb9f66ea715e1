import pytest

from tests.support.api_client import get_error
from tests.support.factories import create_store
from tests.support.import_factories import get_row_errors, post_file

HEADER = "Name,City,Address,Code\n"


@pytest.fixture
def url(chain):
    return f"/chains/{chain.id}/store-imports"


def fetch_stores(api_client):
    stores = api_client.get("/stores").json()["items"]
    return [(s["name"], s["city"], s["address"], s["externalCode"]) for s in stores]


@pytest.mark.parametrize(
    "content",
    [
        f'{HEADER}Sol,Logroño,"Mayor, 3",0012\n',
        "Tiendas 2027\n\nCÓDIGO;Nombre;Dirección;Código postal;Población\n"
        "0012;Sol;Mayor, 3;26001;Logroño\n".encode("windows-1252"),
    ],
)
def test_stores_are_created(manager, url, content):
    post_file(manager, url, content)

    assert fetch_stores(manager) == [("Sol", "Logroño", "Mayor, 3", "0012")]


def test_row_with_header_words_is_not_taken_for_the_header(manager, url):
    content = "Store,Area,Address\nYork,,\nStore No 5,Camden Town,High Street\n"

    assert post_file(manager, url, content).json()["newCount"] == 2


def test_code_identifies_the_store_and_a_blank_cell_keeps_its_value(session, manager, chain, url):
    create_store(session, chain, name="Old name", city="Leeds", external_code="AB1")

    post_file(manager, url, f"{HEADER}New name,,1 High St,ab1\n")

    assert fetch_stores(manager) == [("New name", "Leeds", "1 High St", "AB1")]


def test_store_without_a_code_is_matched_by_name(session, manager, chain, url):
    create_store(session, chain, name="York")

    post_file(manager, url, f"{HEADER}York,,,7\n")

    assert fetch_stores(manager) == [("York", "", "", "7")]


def test_preview_counts_the_changes_and_writes_nothing(session, manager, chain, url):
    create_store(session, chain, name="Hull")
    create_store(session, chain, name="York")

    preview = post_file(manager, f"{url}/preview", f"{HEADER}Hull,,,\nYork,,,7\nBath,,,\n").json()

    assert preview["summary"] == {"newCount": 1, "updatedCount": 1, "unchangedCount": 1}
    assert [store["name"] for store in preview["newStores"]] == ["Bath"]
    assert fetch_stores(manager) == [("Hull", "", "", None), ("York", "", "", None)]


def test_same_file_twice_changes_nothing(manager, url):
    content = f"{HEADER}Hull,,,\nYork,,,7\nYork,,,7\nYork,,,8\n"
    post_file(manager, url, content)

    summary = post_file(manager, url, content).json()

    assert summary == {"newCount": 0, "updatedCount": 0, "unchangedCount": 3}


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        (",Leeds,,8", "missing_name"),
        (f"{'x' * 121},,,8", "text_too_long"),
        ("Hull,,,a7", "conflicting_store"),
        ("York,,,", "conflicting_store"),
        ("Hull,Hull,1,High St,8", "extra_cells"),
    ],
)
def test_error_has_its_row_number_and_cause(manager, url, row, expected_code):
    preview = post_file(manager, f"{url}/preview", f"{HEADER}York,,,A7\n{row}\n").json()

    assert get_row_errors(preview) == [(3, expected_code)]


def test_unrecognised_name_column_blocks_the_commit(manager, url):
    response = post_file(manager, url, "Filiale,Ort\nMitte,Berlin\n")

    assert get_error(response) == (422, "upload_question_open")


def test_only_a_manager_uploads_stores(coordinator, url):
    assert post_file(coordinator, url, f"{HEADER}York,,,7\n").status_code == 403
