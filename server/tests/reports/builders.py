from tests.pdf.builders import ParsedPdf


def request_report(client, **fields):
    return client.post("/reports", json=fields).raise_for_status().json()


def get_report(client, report_id):
    return client.get(f"/reports/{report_id}").raise_for_status().json()


def download_pdf(client, report_id):
    report = get_report(client, report_id)
    assert report["state"] == "done"
    return ParsedPdf(client.get(f"/files/{report['fileRemoteId']}").raise_for_status().content)


def build_period(from_date, to_date, time_zone="UTC"):
    return {"from": from_date, "to": to_date, "timeZone": time_zone}
