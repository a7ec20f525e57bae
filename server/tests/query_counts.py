from sqlalchemy import Engine, event


def count_queries(send_request):
    """Return the number of SQL statements of a request, which must succeed."""
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        send_request().raise_for_status()
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)
