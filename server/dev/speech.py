from fastapi import APIRouter

from kinlog.adapters.speech import MoonshineRecognizer, SpeechRecognizer
from kinlog.core.settings import Settings

router = APIRouter()  # SCAFFOLD


def create_dev_recognizer(settings: Settings) -> SpeechRecognizer:
    return MoonshineRecognizer(settings.speech_model_directory)
