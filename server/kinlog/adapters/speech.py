from pathlib import Path
from typing import Protocol


class SpeechRecognizer(Protocol): ...  # SCAFFOLD


class MoonshineRecognizer:
    def __init__(self, model_directory: Path | None) -> None: ...  # SCAFFOLD
