"""Reports on employees and spend, as rows for the screen and as documents."""
