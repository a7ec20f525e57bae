"""The email outbox, the inbox and live events."""
