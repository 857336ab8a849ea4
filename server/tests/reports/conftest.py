import pytest

from tests.reports.builders import download_pdf, request_report


@pytest.fixture
def generate_report(owner_client, run_pending_jobs):
    def generate_pdf(**fields):
        report = request_report(owner_client, **fields)
        run_pending_jobs()
        return download_pdf(owner_client, report["id"])

    return generate_pdf


@pytest.fixture
def generate_transcript(owner_client, conversation_id, run_pending_jobs):
    def generate_pdf(client=owner_client, **fields):
        response = client.post("/transcripts", json={"conversationId": conversation_id, **fields})
        run_pending_jobs()
        return download_pdf(client, response.raise_for_status().json()["id"])

    return generate_pdf
