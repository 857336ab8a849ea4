import io
import subprocess
from zipfile import ZipFile

import pytest


@pytest.fixture
def download_archive(run_pending_jobs):
    def run_job_and_download(client, creation_response):
        export_id = creation_response.raise_for_status().json()["id"]
        run_pending_jobs()
        export = client.get(f"/exports/{export_id}").json()
        assert export["state"] == "done"
        return ZipFile(io.BytesIO(client.get(f"/files/{export['fileRemoteId']}").raise_for_status().content))

    return run_job_and_download


@pytest.fixture
def export_data(download_archive):
    return lambda client: download_archive(client, client.post("/exports", json={}))


@pytest.fixture
def list_verified_paths(require_program, tmp_path):
    """Return a function that extracts an archive and returns the paths that `sha256sum -c` accepts."""
    require_program("sha256sum")

    def verify_archive(archive):
        output_directory = tmp_path / "extracted"
        archive.extractall(output_directory)
        output = subprocess.check_output(["sha256sum", "--strict", "-c", "SHA256SUMS"], cwd=output_directory, text=True)
        return [line.removesuffix(": OK") for line in output.splitlines()]

    return verify_archive
