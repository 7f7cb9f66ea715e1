"""Functions that commit one record each, with valid defaults."""

from dev.examples.requests import generate_email
from pacewell.chains.models import Chain, Store
from pacewell.members.models import Member, User
from pacewell.organisations.models import Organisation


def save_record(session, record):
    session.add(record)
    session.commit()
    return record


def create_organisation(session, name="Alder Pharma", time_zone="UTC"):
    return save_record(session, Organisation(name=name, country="GB", time_zone=time_zone))


def create_member(session, organisation, role, chain=None, stores=(), name="Sam Ellis"):
    member = Member(
        user=User(email=generate_email(), name=name),
        organisation=organisation,
        role=role,
        chain_id=chain.id if chain else None,
        store_ids=[store.id for store in stores],
    )
    return save_record(session, member)


def create_chain(session, organisation, name="Green Cross", **fields):
    return save_record(session, Chain(org_id=organisation.id, name=name, **fields))


def create_store(session, chain, name="Harbour Road", **fields):
    return save_record(session, Store(org_id=chain.org_id, chain_id=chain.id, name=name, **fields))
