"""Sign-in by e-mailed code, and its limits."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from pacewell.auth.code_store import CodeStore
from pacewell.auth.models import SignInCode
from pacewell.auth.schemas import SignInOut
from pacewell.auth.sessions import start_session
from pacewell.clock import get_now
from pacewell.config import Settings
from pacewell.database import acquire_advisory_lock
from pacewell.errors import RateLimitError, RuleViolationError
from pacewell.mail import Mail
from pacewell.members.membership import find_membership
from pacewell.members.models import User
from pacewell.members.profile_service import build_profile
from pacewell.schemas import Language

CODE_LIFETIME = timedelta(minutes=10)
RATE_LIMIT_WINDOW = timedelta(hours=1)

MAIL_SUBJECTS = {"en": "Your Pacewell sign-in code", "es": "Tu código de acceso a Pacewell"}
MAIL_BODIES = {
    "en": "Your Pacewell code is {code}\n\n"
    "It works once, for 10 minutes. If you didn't ask for it, ignore this e-mail.\n",
    "es": "Tu código de Pacewell es {code}\n\n"
    "Sirve una sola vez, durante 10 minutos. Si no lo has pedido, ignora este correo.\n",
}


def issue_code(
    session: Session, settings: Settings, store: CodeStore, email: str, ip_address: str
) -> str:
    """Return a new code for `email`, which supersedes its earlier ones."""
    acquire_advisory_lock(session, f"sign-in:{email}")
    since = get_now() - RATE_LIMIT_WINDOW
    if (
        len(store.load_codes(session, email, since)) >= settings.sign_in_hourly_limit_per_email
        or store.count_codes(session, ip_address, since) >= settings.sign_in_hourly_limit_per_ip
    ):
        raise RateLimitError("too_many_codes", "Too many codes requested. Try again in an hour.")

    code = f"{secrets.randbelow(1_000_000):06}"
    record = SignInCode(
        email=email,
        ip_address=ip_address,
        code_hash=_hash_code(settings, email, code),
        failed_attempt_count=0,
        is_used=False,
        created_at=get_now(),
    )
    store.save_code(session, record)
    return code


def build_code_mail(session: Session, email: str, code: str, device_language: Language) -> Mail:
    language = session.scalar(select(User.language).where(User.email == email)) or device_language
    return Mail(email, MAIL_SUBJECTS[language], MAIL_BODIES[language].format(code=code))


def redeem_code(
    session: Session, settings: Settings, store: CodeStore, email: str, code: str
) -> None:
    """Mark the latest code of `email` as used, or raise if `code` cannot sign in."""
    acquire_advisory_lock(session, f"sign-in:{email}")
    records = store.load_codes(session, email, get_now() - CODE_LIFETIME)
    if not records or records[-1].is_used:
        raise RuleViolationError(
            "code_expired", "This code has expired. Ask for a new one.", field="code"
        )

    record = records[-1]
    if record.failed_attempt_count >= settings.sign_in_attempt_limit:
        raise RuleViolationError(
            "too_many_attempts", "Too many wrong codes. Ask for a new one.", field="code"
        )

    if not hmac.compare_digest(record.code_hash, _hash_code(settings, email, code)):
        record.failed_attempt_count += 1
        store.save_code(session, record)
        # The error rolls the request back, and the attempt must still count.
        session.commit()
        raise RuleViolationError(
            "code_wrong", "This code is wrong. Check it and try again.", field="code"
        )

    record.is_used = True
    store.save_code(session, record)


def sign_in_user(
    session: Session, settings: Settings, email: str, device_language: Language
) -> SignInOut:
    """Start a session for `email`, whose owner the caller has verified."""
    user = _get_or_create_user(session, email, device_language)
    profile = build_profile(session, user, find_membership(session, user))
    token = start_session(session, settings, user)
    return SignInOut(token=token, membership=profile.membership, profile=profile)


def _get_or_create_user(session: Session, email: str, language: Language) -> User:
    user = session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email, language=language)
        session.add(user)
        session.flush()
    return user


def _hash_code(settings: Settings, email: str, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed by enumeration.
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()
