from partrun.organization.daily_runs import DailyRun


class LowStockCheck(DailyRun):
    """The local date of a business unit's latest daily low-stock check."""

    __tablename__ = "low_stock_checks"
