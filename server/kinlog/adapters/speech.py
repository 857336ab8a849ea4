"""English speech recognition with a local Moonshine model."""

import os
import re
from collections.abc import Iterator
from pathlib import Path
from typing import Protocol

import numpy as np
from moonshine_voice import Transcriber, get_model_path, string_to_model_arch
from numpy.typing import NDArray

SAMPLE_RATE_HZ = 16_000
BUNDLED_MODEL_NAME = "tiny-en"
TRANSCRIBER_OPTIONS = {
    "vad_max_segment_duration": 45,
    "vad_threshold": 0.3,
    "vad_window_duration": 1.0,
    "vad_look_behind_sample_count": 12_000,
}

# Moonshine splits speech longer than 30 seconds into overlapping segments, which repeats words.
# Shorter chunks never reach that limit.
MIN_CHUNK_SAMPLE_COUNT = 8 * SAMPLE_RATE_HZ
MAX_CHUNK_SAMPLE_COUNT = 25 * SAMPLE_RATE_HZ
FRAME_SAMPLE_COUNT = SAMPLE_RATE_HZ // 100
PAUSE_FRAME_COUNT = 25
# Trailing silence resets the voice activity window, which would otherwise carry over to the next chunk.
PADDING_SAMPLE_COUNT = SAMPLE_RATE_HZ

MIN_PEAK_AMPLITUDE = 0.1
MAX_GAIN = 30
# Below 100, so that a tap on the phone does not count as the peak.
PEAK_PERCENTILE = 99.9

MIN_REPETITION_WORD_COUNT = 12
MAX_MEAN_OCCURRENCES_PER_WORD = 3

Samples = NDArray[np.float32]


class SpeechRecognizer(Protocol):
    def transcribe_samples(self, samples: Samples) -> str:
        """Return the text of mono `samples` at SAMPLE_RATE_HZ, or an empty string if they hold no speech."""


class MoonshineRecognizer:
    def __init__(self, model_directory: Path | None) -> None:
        """The name of `model_directory` selects the architecture, for example `base-en`."""
        self._model_directory = model_directory or get_model_path(BUNDLED_MODEL_NAME)
        self._architecture = string_to_model_arch(self._model_directory.name.removesuffix("-en"))
        # ONNX Runtime's thread pool busy-waits, which triples CPU time on a loaded host.
        os.environ.setdefault("MOONSHINE_ORT_SINGLE_THREAD", "1")

    def transcribe_samples(self, samples: Samples) -> str:
        # A Transcriber retains the end of its previous input, so recordings never share one.
        with Transcriber(self._model_directory, self._architecture, options=TRANSCRIBER_OPTIONS) as transcriber:
            words: list[str] = []
            for chunk in split_at_pauses(amplify_quiet_samples(samples)):
                padded_chunk = np.pad(chunk, (0, PADDING_SAMPLE_COUNT))
                for line in transcriber.transcribe_without_streaming(padded_chunk.tolist(), SAMPLE_RATE_HZ).lines:
                    if not is_hallucination(line.text):
                        words.extend(line.text.split())
        return " ".join(words)


def is_hallucination(segment_text: str) -> bool:
    """For noise that passes voice activity detection, the model emits "You" or repeats one phrase."""
    words = re.findall(r"[\w']+", segment_text.lower())
    if len(words) < MIN_REPETITION_WORD_COUNT:
        return words == ["you"]
    return len(words) / len(set(words)) > MAX_MEAN_OCCURRENCES_PER_WORD


def amplify_quiet_samples(samples: Samples) -> Samples:
    """Voice activity detection drops words that are spoken quietly or far from the microphone."""
    peak_amplitude = float(np.percentile(np.abs(samples), PEAK_PERCENTILE))
    if not 0 < peak_amplitude < MIN_PEAK_AMPLITUDE:
        return samples
    gain = min(MIN_PEAK_AMPLITUDE / peak_amplitude, MAX_GAIN)
    amplified_samples: Samples = np.clip(samples * gain, -1, 1)
    return amplified_samples


def split_at_pauses(samples: Samples) -> Iterator[Samples]:
    """Yield consecutive chunks of at most MAX_CHUNK_SAMPLE_COUNT samples, without overlap."""
    while len(samples) > MAX_CHUNK_SAMPLE_COUNT:
        search_end_index = min(MAX_CHUNK_SAMPLE_COUNT, len(samples) - MIN_CHUNK_SAMPLE_COUNT)
        split_index = MIN_CHUNK_SAMPLE_COUNT + find_pause_index(samples[MIN_CHUNK_SAMPLE_COUNT:search_end_index])
        yield samples[:split_index]
        samples = samples[split_index:]
    yield samples


def find_pause_index(samples: Samples) -> int:
    """Return the sample index at the center of the window with the lowest energy."""
    frame_count = len(samples) // FRAME_SAMPLE_COUNT
    frames = samples[: frame_count * FRAME_SAMPLE_COUNT].reshape(frame_count, FRAME_SAMPLE_COUNT)
    window_energies = np.convolve(np.square(frames).sum(axis=1), np.hanning(PAUSE_FRAME_COUNT), mode="valid")
    return (int(window_energies.argmin()) + PAUSE_FRAME_COUNT // 2) * FRAME_SAMPLE_COUNT
