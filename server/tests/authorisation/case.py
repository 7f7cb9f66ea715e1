"""One row of the expected-outcome tables in `cases/`."""

import json
import re
from dataclasses import dataclass, field
from importlib import import_module
from pathlib import Path
from string import Template
from typing import Any, NamedTuple
from urllib.parse import parse_qsl, urlsplit


class Outcomes(NamedTuple):
    """The HTTP status that each actor gets. The first four work with the ids in the request."""

    manager: int
    rep: int
    coordinator: int
    employee: int
    other_chain: int
    other_organisation: int
    no_token: int = 401
    no_membership: int = 403
    removed_manager: int = 403
    deletion_pending: int = 403


def allow_members(status):
    return Outcomes(*[status] * 6)


def allow_signed_in(status):
    return Outcomes(*[status] * 10)._replace(no_token=401)


def allow_anyone(status):
    return Outcomes(*[status] * 10)


@dataclass(frozen=True)
class Case:
    """A request and its outcomes. `$name` in `request` or `body` is an id from `workspace.py`."""

    request: str
    outcomes: Outcomes
    body: dict[str, Any] | None = None
    files: dict[str, Any] | None = field(default=None, repr=False)

    @property
    def method(self):
        return self.request.split()[0]

    @property
    def operation(self):
        """The method and path, with `{}` for each path parameter."""
        return re.sub(r"\$\w+", "{}", self.request.partition("?")[0])

    def get_id_names(self):
        return self._build_template().get_identifiers()

    def get_id_fields(self):
        """Return the query parameters and body fields that carry a workspace id."""
        fields = dict(parse_qsl(urlsplit(self.request.split()[1]).query)) | (self.body or {})
        return {name for name, value in fields.items() if "$" in str(value)}

    def send(self, client, ids):
        request, body = json.loads(self._build_template().substitute(ids))
        content = {"data": body, "files": self.files} if self.files else {"json": body}
        return client.request(*request.split(), **content)

    def _build_template(self):
        return Template(json.dumps([self.request, self.body]))


def load_cases():
    """Return the `CASES` of every module in `cases/`."""
    return [
        case
        for path in sorted(Path(__file__).with_name("cases").glob("*.py"))
        for case in import_module(f"tests.authorisation.cases.{path.stem}").CASES
    ]
