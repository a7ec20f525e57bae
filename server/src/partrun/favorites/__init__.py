"""Saved carts, and the repricing that copies a favorite or a past order to the cart."""
