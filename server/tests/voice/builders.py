import io
from datetime import datetime
from pathlib import Path
from uuid import uuid4
from zoneinfo import ZoneInfo

import av
import numpy as np

from kinlog.adapters.speech import SAMPLE_RATE_HZ
from kinlog.auth.service import DEFAULT_CATEGORY_COLOURS
from kinlog.models.family import ContactRelation
from kinlog.voice.extraction.draft import extract_fields
from kinlog.voice.extraction.records import NamedRecord, WorkspaceRecords

SPEECH_PATH = Path(__file__).parent / "missed_visit.m4a"
# A Wednesday.
RECORDED_AT = datetime(2027, 3, 10, 21, 0, tzinfo=ZoneInfo("Europe/London"))


def create_silence(duration_seconds):
    return np.zeros(duration_seconds * SAMPLE_RATE_HZ, dtype=np.float32)


def encode_audio(samples, container_format="wav", codec_name="pcm_s16le", sample_rate_hz=SAMPLE_RATE_HZ, layout="mono"):
    output = io.BytesIO()
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="flt", layout="mono")
    frame.sample_rate = SAMPLE_RATE_HZ
    with av.open(output, "w", format=container_format) as container:
        stream = container.add_stream(codec_name, rate=sample_rate_hz, layout=layout)
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()


def build_records(categories=DEFAULT_CATEGORY_COLOURS, contacts=None, children=()):
    """`contacts` maps names to relations."""
    return WorkspaceRecords(
        categories=[NamedRecord(uuid4(), name) for name in categories],
        contacts=[NamedRecord(uuid4(), name, ContactRelation(relation)) for name, relation in (contacts or {}).items()],
        children=[NamedRecord(uuid4(), name) for name in children],
    )


def extract_draft(text, recorded_at=RECORDED_AT, records=None):
    return extract_fields(text, recorded_at, records or build_records())
