import pytest
from sqlalchemy import func, select
from sqlalchemy.orm import contains_eager

from dev.demo import add_demo_data
from pacewell.members.models import Member, User
from pacewell.plans.models import PlanStatus
from pacewell.plans.progress import ProgressStatus
from tests.support.api_client import get_item_values


@pytest.fixture
def demo_manager(database_url, session, sign_in):
    add_demo_data(database_url)
    statement = select(Member).join(Member.user).where(User.email == "manager@example.com")
    return sign_in(session.scalars(statement.options(contains_eager(Member.user))).one())


def test_demo_has_plans_in_every_state(demo_manager):
    response = demo_manager.get("/plans")

    assert set(get_item_values(response, "status")) == set(PlanStatus)
    assert set(get_item_values(response, "progressStatus")) == {*ProgressStatus, None}


@pytest.mark.usefixtures("demo_manager")
def test_demo_is_added_once(database_url, session):
    user_count = session.scalar(select(func.count(User.id)))

    add_demo_data(database_url)

    assert session.scalar(select(func.count(User.id))) == user_count
