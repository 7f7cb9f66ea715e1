from functools import partialmethod

from pacewell.auth.sessions import start_session


class ApiClient:
    """Sends requests with the token of a new session of `member`."""

    def __init__(self, client, session, settings, member):
        self._client = client
        self.member = member
        self.uid = str(member.id)
        self.token = start_session(session, settings, member.user)
        session.commit()

    def request(self, method, url, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self._client.request(method, url, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


def get_error(response):
    """Return the status and error code of `response`."""
    return response.status_code, response.json().get("code")


def get_item_values(response, field):
    """Return `field` of each item in a list response."""
    return [item[field] for item in response.json()["items"]]


def fetch_all_items(api_client, url, **params):
    """Return the items of every page of the list at `url`."""
    items = []
    while True:
        page = api_client.get(url, params=params).json()
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        params["cursor"] = page["nextCursor"]
