from collections.abc import AsyncIterator
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Path, Query, Request

from pacewell.auth.dependencies import CurrentCaller
from pacewell.database import DatabaseSession
from pacewell.imports import history, sales_service, store_service, templates
from pacewell.imports.sales_schemas import (
    SalesImportOut,
    SalesImportResult,
    SalesPreview,
    SalesUploadForm,
)
from pacewell.imports.schemas import TemplateOut
from pacewell.imports.store_schemas import StorePreview, StoreSummary, StoreUploadForm
from pacewell.pagination import Page, PageRequest
from pacewell.schemas import Language

router = APIRouter(tags=["imports"])


async def reserve_upload_slot(request: Request) -> AsyncIterator[None]:
    """Queue uploads ahead of the connection pool, so that they never exhaust it or the memory."""
    async with request.app.state.upload_semaphore:
        yield


UploadReservation = Depends(reserve_upload_slot, scope="function")
SalesForm = Annotated[SalesUploadForm, Form(media_type="multipart/form-data")]
StoreForm = Annotated[StoreUploadForm, Form(media_type="multipart/form-data")]


@router.post("/plans/{id}/imports/preview", dependencies=[UploadReservation])
def preview_sales_import(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, form: SalesForm
) -> SalesPreview:
    return sales_service.preview_sales(session, caller, id, form)


@router.post(
    "/plans/{id}/imports", status_code=HTTPStatus.CREATED, dependencies=[UploadReservation]
)
def create_sales_import(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, form: SalesForm
) -> SalesImportResult:
    return sales_service.commit_sales(session, caller, id, form)


@router.get("/plans/{id}/imports")
def list_sales_imports(
    session: DatabaseSession,
    caller: CurrentCaller,
    id: UUID,
    query: Annotated[PageRequest, Query()],
) -> Page[SalesImportOut]:
    return history.list_imports(session, caller, id, query)


@router.get("/plans/{id}/import-template")
def get_sales_template(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, language: Language = "en"
) -> TemplateOut:
    return templates.build_sales_template(session, caller, id, language)


@router.delete("/plans/{id}/imports/{importId}", status_code=HTTPStatus.NO_CONTENT)
def undo_sales_import(
    session: DatabaseSession,
    caller: CurrentCaller,
    id: UUID,
    import_id: Annotated[UUID, Path(alias="importId")],
) -> None:
    history.undo_import(session, caller, id, import_id)


@router.post("/chains/{id}/store-imports/preview", dependencies=[UploadReservation])
def preview_store_import(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, form: StoreForm
) -> StorePreview:
    return store_service.preview_stores(session, caller, id, form)


@router.post(
    "/chains/{id}/store-imports", status_code=HTTPStatus.CREATED, dependencies=[UploadReservation]
)
def create_store_import(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, form: StoreForm
) -> StoreSummary:
    return store_service.commit_stores(session, caller, id, form)


@router.get("/chains/{id}/store-import-template")
def get_store_template(
    session: DatabaseSession, caller: CurrentCaller, id: UUID, language: Language = "en"
) -> TemplateOut:
    return templates.build_store_template(session, caller, id, language)
