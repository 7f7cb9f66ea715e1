from typing import Annotated

from pydantic import StringConstraints

from pacewell.members.profile_schemas import MembershipOut, ProfileOut
from pacewell.schemas import ApiModel, Email, Language


class CodeRequest(ApiModel):
    email: Email
    # The phone's language. A known user's own setting takes precedence.
    language: Language = "en"


class CodeOut(ApiModel):
    expires_in_seconds: int


class CodeVerification(CodeRequest):
    code: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=6, pattern=r"^[0-9]{6}$")
    ]


class SignInOut(ApiModel):
    token: str
    membership: MembershipOut | None
    profile: ProfileOut
