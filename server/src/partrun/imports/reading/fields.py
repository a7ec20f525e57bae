"""The fields of each kind of import, and their value types."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property

from typing_extensions import TypeForm

from partrun.catalog_admin.schemas import (
    Bin,
    Description,
    ItemText,
    LeadTimeDays,
    PackSize,
    PartNumber,
    StockQty,
)
from partrun.core.money import CurrencyCode, Price
from partrun.core.schemas import Email, Name
from partrun.organization.models import Language, Role
from partrun.organization.schemas import EmployeeId


class ImportKind(StrEnum):
    ITEMS = "items"
    STOCK = "stock"
    USERS = "users"


class ImportField(StrEnum):
    SKU = "sku"
    NAME = "name"
    DESCRIPTION = "description"
    CATEGORY = "category"
    ITEM_TYPE = "itemType"
    UNIT_OF_MEASURE = "unitOfMeasure"
    UNIT_PRICE = "unitPrice"
    PACK_SIZE = "packSize"
    PACK_PRICE = "packPrice"
    CURRENCY = "currency"
    SUPPLIER = "supplier"
    SUPPLIER_PART_NO = "supplierPartNo"
    MANUFACTURER = "manufacturer"
    MANUFACTURER_PART_NO = "manufacturerPartNo"
    BARCODE = "barcode"
    LEAD_TIME_DAYS = "leadTimeDays"
    ARCHIVED = "archived"
    BUSINESS_UNIT = "businessUnit"
    SITE = "site"
    STORE = "store"
    BIN = "bin"
    ON_HAND = "onHand"
    UNIT_COST = "unitCost"
    MIN = "min"
    MAX = "max"
    REORDER_POINT = "reorderPoint"
    EMAIL = "email"
    FULL_NAME = "fullName"
    FIRST_NAME = "firstName"
    LAST_NAME = "lastName"
    EMPLOYEE_ID = "employeeId"
    ROLE = "role"
    HOME_STORE = "homeStore"
    LANGUAGE = "language"

    @cached_property
    def attribute_name(self) -> str:
        """The field's key in a row's values, which is also its model attribute."""
        return self.name.lower()


FieldTypes = dict[ImportField, TypeForm[object]]

ITEM_FIELD_TYPES: FieldTypes = {
    ImportField.SKU: PartNumber,
    ImportField.NAME: ItemText,
    ImportField.DESCRIPTION: Description,
    ImportField.CATEGORY: ItemText,
    ImportField.ITEM_TYPE: ItemText,
    ImportField.UNIT_OF_MEASURE: ItemText,
    ImportField.UNIT_PRICE: Price,
    ImportField.PACK_SIZE: PackSize,
    ImportField.PACK_PRICE: Price,
    ImportField.CURRENCY: CurrencyCode,
    ImportField.SUPPLIER: Name,
    ImportField.SUPPLIER_PART_NO: PartNumber,
    ImportField.MANUFACTURER: ItemText,
    ImportField.MANUFACTURER_PART_NO: PartNumber,
    ImportField.BARCODE: PartNumber,
    ImportField.LEAD_TIME_DAYS: LeadTimeDays,
    ImportField.ARCHIVED: bool,
}
LEVEL_FIELD_TYPES: FieldTypes = {
    ImportField.BIN: Bin,
    ImportField.ON_HAND: StockQty,
    ImportField.MIN: StockQty,
    ImportField.MAX: StockQty,
    ImportField.REORDER_POINT: StockQty,
}
STOCK_FIELD_TYPES: FieldTypes = {
    ImportField.SKU: PartNumber,
    ImportField.BUSINESS_UNIT: Name,
    ImportField.SITE: Name,
    ImportField.STORE: Name,
    **LEVEL_FIELD_TYPES,
    ImportField.LEAD_TIME_DAYS: LeadTimeDays,
    ImportField.UNIT_COST: Price,
    ImportField.CURRENCY: CurrencyCode,
}
USER_FIELD_TYPES: FieldTypes = {
    ImportField.EMAIL: Email,
    ImportField.FULL_NAME: Name,
    ImportField.FIRST_NAME: Name,
    ImportField.LAST_NAME: Name,
    ImportField.EMPLOYEE_ID: EmployeeId,
    ImportField.ROLE: Role,
    ImportField.BUSINESS_UNIT: Name,
    ImportField.SITE: Name,
    ImportField.HOME_STORE: Name,
    ImportField.LANGUAGE: Language,
}


@dataclass(frozen=True)
class ImportFormat:
    field_types: FieldTypes
    # Identifies a row's record. Its column is the only one that every file must have.
    key_field: ImportField
    # A new record needs a value for at least one field of each group.
    required_groups: tuple[tuple[ImportField, ...], ...] = ()


IMPORT_FORMATS = {
    ImportKind.ITEMS: ImportFormat(
        ITEM_FIELD_TYPES | LEVEL_FIELD_TYPES,
        key_field=ImportField.SKU,
        required_groups=((ImportField.NAME,), (ImportField.UNIT_PRICE, ImportField.PACK_PRICE)),
    ),
    ImportKind.STOCK: ImportFormat(STOCK_FIELD_TYPES, key_field=ImportField.SKU),
    ImportKind.USERS: ImportFormat(
        USER_FIELD_TYPES,
        key_field=ImportField.EMAIL,
        required_groups=((ImportField.FULL_NAME, ImportField.LAST_NAME), (ImportField.EMPLOYEE_ID,)),
    ),
}
