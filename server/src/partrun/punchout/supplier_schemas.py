from enum import StrEnum
from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from partrun.catalog.models import PunchoutProtocol
from partrun.catalog.schemas import SupplierSummary
from partrun.core.money import CurrencyCode
from partrun.core.schemas import ApiModel, Email, Name, SearchText
from partrun.punchout.models import TransmissionFailure

ConnectionText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=1000, pattern=r"^[^\x00-\x1f\uFFFE\uFFFF]*$"
    ),
]


class SupplierUpdateRequest(ApiModel):
    """Replaces every field, except that a null sharedSecret or ociLogin keeps the stored value.

    ociLogin is the catalog's login parameters as a query string, such as `USERNAME=a&PASSWORD=b`.
    """

    name: Name
    active: bool = True
    order_email: Email | None = None
    punchout_protocol: PunchoutProtocol | None = None
    punchout_url: ConnectionText | None = None
    order_url: ConnectionText | None = None
    buyer_domain: ConnectionText | None = None
    buyer_identity: ConnectionText | None = None
    supplier_domain: ConnectionText | None = None
    supplier_identity: ConnectionText | None = None
    shared_secret: ConnectionText | None = Field(default=None, repr=False)
    oci_login: ConnectionText | None = Field(default=None, repr=False)

    @property
    def uses_cxml(self) -> bool:
        return self.punchout_protocol == PunchoutProtocol.CXML or self.order_url is not None

    @model_validator(mode="after")
    def check_connection_fields(self) -> Self:
        if (self.punchout_protocol is None) != (self.punchout_url is None):
            raise ValueError("punchoutUrl must be set if and only if punchoutProtocol is set")
        identities = [self.buyer_domain, self.buyer_identity, self.supplier_domain, self.supplier_identity]
        if self.uses_cxml and not all(identities):
            raise ValueError("cXML needs buyerDomain, buyerIdentity, supplierDomain and supplierIdentity")
        return self


class SupplierCreateRequest(SupplierUpdateRequest):
    currency: CurrencyCode


class SupplierFilters(ApiModel):
    q: SearchText = ""
    currency: CurrencyCode | None = None
    active: bool | None = None


class SupplierListEntry(SupplierSummary):
    currency: str
    active: bool
    order_email: str | None
    punchout_protocol: PunchoutProtocol | None
    order_url: str | None


class SupplierResponse(SupplierListEntry):
    """The supplier posts its confirmations and ship notices to inboundUrl."""

    punchout_url: str | None
    buyer_domain: str | None
    buyer_identity: str | None
    supplier_domain: str | None
    supplier_identity: str | None
    has_shared_secret: bool
    has_oci_login: bool
    inbound_url: str
    can_edit: bool


class ConnectionTarget(StrEnum):
    PUNCHOUT = "punchout"
    ORDERS = "orders"


class ConnectionCheck(ApiModel):
    """failure is null when the check passed."""

    target: ConnectionTarget
    failure: TransmissionFailure | None
    supplier_message: str | None


class ConnectionTestResponse(ApiModel):
    checks: list[ConnectionCheck]
