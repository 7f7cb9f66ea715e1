"""A write in one chain changes no list or total that a competing chain reads."""

from http import HTTPStatus

import pytest
import time_machine

from pacewell.clock import get_now
from tests.authorisation.case import load_cases

WRITERS = ("coordinator", "employee", "manager", "no_membership")


def is_chain_write(case):
    """A promotion to manager is excluded, because every chain sees the supplier's staff."""
    is_promotion = case.body == {"role": "manager"}
    is_hidden = case.outcomes.other_chain == HTTPStatus.NOT_FOUND
    return case.method != "GET" and is_hidden and not is_promotion


CASES = load_cases()
READS = [case for case in CASES if case.method == "GET" and not case.get_id_names()]


def read_as_competitor(workspace):
    competitor = workspace.actors["other_chain"]
    return {case.request: case.send(competitor, {}).json() for case in READS}


@pytest.mark.usefixtures("connection")
@pytest.mark.parametrize("case", list(filter(is_chain_write, CASES)), ids=lambda case: case.request)
def test_write_does_not_change_a_competitors_responses(workspace, case):
    writer = next(actor for actor in WRITERS if getattr(case.outcomes, actor) < 400)
    with time_machine.travel(get_now(), tick=False):
        expected = read_as_competitor(workspace)

        case.send(workspace.actors[writer], workspace.ids).raise_for_status()

        assert read_as_competitor(workspace) == expected
