"""Transmission of purchase orders, and the confirmations and ship notices that suppliers send back."""
