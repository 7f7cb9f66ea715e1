"""The task state machine, and who may do what to a task."""

from enum import Flag, auto
from functools import cache
from uuid import UUID

from pacewell.auth.caller import Caller
from pacewell.members.models import Role
from pacewell.tasks.models import TaskStatus


class Actor(Flag):
    """A caller's relations to one task."""

    NONE = 0
    ASSIGNEE = auto()
    ASSIGNER = auto()
    MANAGER = auto()
    COORDINATOR = auto()


REVIEWERS = Actor.ASSIGNER | Actor.MANAGER
EDITORS = Actor.ASSIGNER | Actor.MANAGER
REASSIGNERS = EDITORS | Actor.COORDINATOR

# (current status, next status): the actors who may make the transition.
TRANSITIONS: dict[tuple[TaskStatus, TaskStatus], Actor] = {
    (TaskStatus.NEW, TaskStatus.IN_PROGRESS): Actor.ASSIGNEE,
    (TaskStatus.IN_PROGRESS, TaskStatus.SUBMITTED): Actor.ASSIGNEE,
    (TaskStatus.SUBMITTED, TaskStatus.APPROVED): REVIEWERS,
    (TaskStatus.SUBMITTED, TaskStatus.REJECTED): REVIEWERS,
    (TaskStatus.REJECTED, TaskStatus.IN_PROGRESS): Actor.ASSIGNEE,
    (TaskStatus.NEW, TaskStatus.CANCELLED): Actor.ASSIGNER,
    (TaskStatus.IN_PROGRESS, TaskStatus.CANCELLED): Actor.ASSIGNER,
    (TaskStatus.SUBMITTED, TaskStatus.CANCELLED): Actor.ASSIGNER,
    (TaskStatus.REJECTED, TaskStatus.CANCELLED): Actor.ASSIGNER,
}


def get_actor(
    caller: Caller, *, assignee_uid: UUID, assigned_by: UUID, has_assigner_left: bool
) -> Actor:
    """Return `caller`'s relations to a task in its scope. Managers replace an assigner who left."""
    actor = Actor.NONE
    if caller.member_id == assignee_uid:
        actor |= Actor.ASSIGNEE
    if caller.member_id == assigned_by or (caller.role == Role.MANAGER and has_assigner_left):
        actor |= Actor.ASSIGNER
    if caller.role == Role.MANAGER:
        actor |= Actor.MANAGER
    if caller.role == Role.CHAIN_COORDINATOR:
        actor |= Actor.COORDINATOR
    return actor


@cache
def get_allowed_transitions(actor: Actor) -> dict[TaskStatus, list[TaskStatus]]:
    """Map each status to the next statuses that `actor` may set from it."""
    allowed: dict[TaskStatus, list[TaskStatus]] = {}
    for (status, next_status), actors in TRANSITIONS.items():
        if actor & actors:
            allowed.setdefault(status, []).append(next_status)
    return allowed
