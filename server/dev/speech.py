"""Fake recognizers for tests. The dev server uses the real one unless DEV_SPEECH_RECOGNIZER is "failing"."""

import os
from dataclasses import dataclass

from kinlog.adapters.speech import MoonshineRecognizer, Samples, SpeechRecognizer
from kinlog.core.settings import Settings


@dataclass
class FixedRecognizer:
    transcript: str

    def transcribe_samples(self, samples: Samples) -> str:
        return self.transcript


class FailingRecognizer:
    def transcribe_samples(self, samples: Samples) -> str:
        raise RuntimeError("FailingRecognizer rejects every input")


def create_dev_recognizer(settings: Settings) -> SpeechRecognizer:
    if os.environ.get("DEV_SPEECH_RECOGNIZER") == "failing":
        return FailingRecognizer()
    return MoonshineRecognizer(settings.speech_model_directory)
