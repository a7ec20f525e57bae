from enum import StrEnum


class OrderStatus(StrEnum):
    DRAFT = "draft"
    PENDING_APPROVAL = "pending_approval"
    APPROVED = "approved"
    REJECTED = "rejected"
    ORDERED = "ordered"
    PARTIALLY_DELIVERED = "partially_delivered"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


RECEIVABLE_STATUSES = (OrderStatus.APPROVED, OrderStatus.ORDERED, OrderStatus.PARTIALLY_DELIVERED)
OPEN_STATUSES = (OrderStatus.PENDING_APPROVAL, *RECEIVABLE_STATUSES)


class OrderKind(StrEnum):
    WORK_ORDER = "work_order"
    REPLENISHMENT = "replenishment"


class OrderAction(StrEnum):
    SUBMIT = "submit"
    APPROVE = "approve"
    AUTO_APPROVE = "auto_approve"
    SELF_APPROVE = "self_approve"
    REJECT = "reject"
    CANCEL = "cancel"
    MARK_ORDERED = "mark_ordered"
    RECEIVE_PART = "receive_part"
    RECEIVE_ALL = "receive_all"
    REVERSE_RECEIPT = "reverse_receipt"
    CLOSE_REMAINDER = "close_remainder"
    CLOSE_SHORTFALL = "close_shortfall"
