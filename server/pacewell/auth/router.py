from http import HTTPStatus

from fastapi import APIRouter, Request

from pacewell.auth import sessions, sign_in
from pacewell.auth.dependencies import CurrentIdentity
from pacewell.auth.models import AuthSession
from pacewell.auth.schemas import CodeOut, CodeRequest, CodeVerification, SignInOut
from pacewell.database import DatabaseSession
from pacewell.dependencies import AppMailer, AppSettings, MailReservation

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", dependencies=[MailReservation])
def request_code(
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    mailer: AppMailer,
    body: CodeRequest,
) -> CodeOut:
    """Mail a sign-in code. The reply is the same for known and unknown addresses."""
    ip_address = request.client.host if request.client else ""
    code = sign_in.issue_code(
        session, settings, request.app.state.code_store, body.email, ip_address
    )
    mailer.send_mail(sign_in.build_code_mail(session, body.email, code, body.language))
    return CodeOut(expires_in_seconds=sign_in.CODE_LIFETIME.seconds)


@router.post("/verify")
def verify_code(
    request: Request, session: DatabaseSession, settings: AppSettings, body: CodeVerification
) -> SignInOut:
    sign_in.redeem_code(session, settings, request.app.state.code_store, body.email, body.code)
    return sign_in.sign_in_user(session, settings, body.email, body.language)


@router.delete("/session", status_code=HTTPStatus.NO_CONTENT)
def end_session(session: DatabaseSession, identity: CurrentIdentity) -> None:
    sessions.end_sessions(session, AuthSession.id == identity.session_id)
