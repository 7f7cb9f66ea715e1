"""Functions that act through the API as a signed-in `ApiClient`."""


def open_conversation(client, peer):
    """Return the id of the direct conversation between `client` and `peer`."""
    response = client.post("/conversations", json={"memberUid": peer.uid})
    return response.raise_for_status().json()["id"]


def post_message(client, conversation_id, text="Hello", **fields):
    return client.post(f"/conversations/{conversation_id}/messages", json={"text": text} | fields)


def send_message(client, conversation_id, text="Hello", **fields):
    """Return the stored message."""
    return post_message(client, conversation_id, text, **fields).raise_for_status().json()


def list_messages(client, conversation_id, **params):
    return client.get(f"/conversations/{conversation_id}/messages", params=params)


def get_unread_count(client):
    return client.get("/conversations/unread-count").json()["unreadCount"]
