from datetime import datetime
from uuid import UUID

from pydantic import Field

from pacewell.schemas import ApiModel


class DeletionRequest(ApiModel):
    successor_uid: UUID | None = Field(
        default=None,
        description="The rep who succeeds the last manager. Defaults to the longest-serving rep.",
    )


class DeletionPreview(ApiModel):
    """What a deletion request made now would do."""

    erasure_due_at: datetime
    is_last_manager: bool
    needs_successor: bool
