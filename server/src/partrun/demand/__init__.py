"""Usage forecasts, and the reorder points and maximums that they suggest."""
