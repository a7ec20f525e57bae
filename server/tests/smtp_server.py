"""An SMTP server that keeps the messages it receives."""

import socket
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []
        # An SMTP reply such as "550 No such user", with which every message is refused.
        self.error_reply = None
        # aiosmtpd looks the hook up by this name.
        self.handle_DATA = self.record_message

    async def record_message(self, _server, _session, envelope):
        if self.error_reply:
            return self.error_reply
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(port):
    handler = RecordingSmtpHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=port, server_hostname="localhost")
    controller.start()
    try:
        yield handler
    finally:
        controller.stop()
