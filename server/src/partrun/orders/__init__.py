"""Order submission, approval and receiving."""
