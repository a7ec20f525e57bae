import secrets

from pydantic import TypeAdapter

from dev.seed.context import SeedContext
from dev.settings import SERVER_DIRECTORY
from partrun.auth.passwords import hash_password
from partrun.core.schemas import ApiModel
from partrun.organization.models import Language, Role, User

ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev" / "accounts.json"

# Users who have no test login, by home store.
EMPLOYEE_NAMES = {
    "North Plant Crib": ["Marcus Bell", "Tessa Novak", "Omar Haddad", "Grace Lindqvist", "Victor Osei"],
    "Central Warehouse": ["Hank Dwyer", "Yuki Tanaka", "Carla Mendes", "Ray Kowalski", "Nina Petrov"],
    "Van 12": ["Eli Brandt", "Jo Whitaker"],
    "Eastgate Crib": ["Aisha Rahman", "Tom Gallagher", "Lena Fischer", "Andre Wallace", "Kim Pham"],
    "Magasin de l’usine": ["Mathieu Gagnon", "Sophie Tremblay", "Karim Benali", "Julie Lavoie"],
    "Camion 4": ["Olivier Fortin", "Nadia Pelletier"],
    "Almacén central": ["Diego Garza", "Valeria Salinas", "Jorge Villarreal", "Paola Reyes", "Hugo Lozano"],
    "Lakeshore Crib": ["Beth Sorensen", "Carl Jansen", "Dwight Moss"],
}
APPROVER_NAMES = {"Aisha Rahman", "Sophie Tremblay", "Diego Garza"}
DEACTIVATED_NAMES = {"Ray Kowalski", "Julie Lavoie"}
FIRST_EMPLOYEE_ID = 50100
LANGUAGE_BY_COUNTRY = {"US": Language.ENGLISH, "CA": Language.CANADIAN_FRENCH, "MX": Language.SPANISH}


class Account(ApiModel):
    email: str
    password: str
    role: Role
    full_name: str
    employee_id: str
    business_unit: str
    home_store: str | None
    language: Language


def load_accounts() -> list[Account]:
    return TypeAdapter(list[Account]).validate_json(ACCOUNTS_PATH.read_bytes())


def _seed_accounts(context: SeedContext) -> None:
    accounts = load_accounts()
    passwords = {account.password for account in accounts}
    password_hashes = {password: hash_password(context.settings, password) for password in passwords}
    for account in accounts:
        context.users[account.full_name] = User(
            **account.model_dump(
                include={"email", "role", "full_name", "employee_id", "language"}, by_alias=False
            ),
            password_hash=password_hashes[account.password],
            business_unit=context.business_units[account.business_unit],
            home_store=context.stores[account.home_store] if account.home_store else None,
        )


def _seed_employees(context: SeedContext) -> None:
    # Without a password, a user would be listed as invited. This one is random and discarded.
    password_hash = hash_password(context.settings, secrets.token_urlsafe())
    for store_name, full_names in EMPLOYEE_NAMES.items():
        store = context.stores[store_name]
        business_unit = context.get_business_unit(store)
        for full_name in full_names:
            context.users[full_name] = User(
                email=f"{full_name.lower().replace(' ', '.')}@example.com",
                role=Role.APPROVER if full_name in APPROVER_NAMES else Role.TECHNICIAN,
                full_name=full_name,
                password_hash=password_hash,
                employee_id=str(FIRST_EMPLOYEE_ID + len(context.users)),
                language=LANGUAGE_BY_COUNTRY[business_unit.country],
                business_unit=business_unit,
                home_store=store,
                active=full_name not in DEACTIVATED_NAMES,
            )


def seed_users(context: SeedContext) -> None:
    _seed_accounts(context)
    _seed_employees(context)
    context.db_session.add_all(context.users.values())
