def change_email(client, email, read_emailed_code):
    client.post("/account/email/request-code", json={"email": email})
    client.put("/account/email", json={"email": email, "code": read_emailed_code(email)}).raise_for_status()


def request_deletion(client, read_emailed_code):
    client.post("/account/deletion/request-code")
    code = read_emailed_code(client.get("/me").json()["email"])
    client.post("/account/deletion", json={"code": code}).raise_for_status()
