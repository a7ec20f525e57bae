EMAIL = "dana@example.com"
PASSWORD = "old-password"
NEW_PASSWORD = "new-password"


def post_sign_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def post_forgot_password(client, email):
    return client.post("/auth/forgot", json={"email": email})


def post_password_code(client, email, code, password=NEW_PASSWORD):
    return client.post("/auth/set-password", json={"email": email, "code": code, "password": password})
