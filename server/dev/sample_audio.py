"""Audio for tests and benchmarks."""

import io
from pathlib import Path

import av
import numpy as np

from kinlog.adapters.speech import SAMPLE_RATE_HZ, Samples

# A 20-second note about a missed visit, synthesized with flite.
SPEECH_PATH = Path(__file__).parent / "missed_visit.m4a"


def create_silence(duration_seconds: int) -> Samples:
    return np.zeros(duration_seconds * SAMPLE_RATE_HZ, dtype=np.float32)


def encode_audio(
    samples: Samples,
    container_format: str = "wav",
    codec_name: str = "pcm_s16le",
    sample_rate_hz: int = SAMPLE_RATE_HZ,
    layout: str = "mono",
) -> bytes:
    output = io.BytesIO()
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="flt", layout="mono")
    frame.sample_rate = SAMPLE_RATE_HZ
    with av.open(output, "w", format=container_format) as container:
        stream = container.add_stream(codec_name, rate=sample_rate_hz, layout=layout)
        if not isinstance(stream, av.AudioStream):
            raise ValueError(f"codec_name={codec_name} is not an audio codec")
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()
