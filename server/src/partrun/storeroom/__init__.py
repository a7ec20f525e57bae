"""Daily work in a store: stock lists, issues, returns, transfers, counts, reversals and labels."""
