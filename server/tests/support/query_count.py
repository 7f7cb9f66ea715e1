from sqlalchemy import event


def record_queries(session, action):
    """Return the statements that `action` runs on the engine of `session`."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_details):
        statements.append(statement)

    event.listen(session.bind, "before_cursor_execute", record_statement)
    try:
        action()
    finally:
        event.remove(session.bind, "before_cursor_execute", record_statement)
    return statements


def count_queries(session, action):
    return len(record_queries(session, action))
