from collections.abc import Iterator
from itertools import chain
from pathlib import Path

import av
import numpy as np

from kinlog.adapters.speech import SAMPLE_RATE_HZ, Samples, SpeechRecognizer
from kinlog.core.errors import ErrorCode, InvalidRequestError

# The app stops at 300 seconds. The remainder allows for its timer latency and for encoder padding.
MAX_DURATION_SECONDS = 303
# Playlist demuxers such as hls and concat would open the paths and URLs that an upload names.
CONTAINER_OPTIONS = {"format_whitelist": "mov,matroska,wav,flac,ogg,mp3,aac,amr,caf,aiff"}


def transcribe_file(recognizer: SpeechRecognizer, audio_path: Path) -> str:
    """Raises InvalidRequestError if the file is unreadable, too long or without speech."""
    transcript = recognizer.transcribe_samples(decode_audio(audio_path))
    if not any(character.isalnum() for character in transcript):
        raise InvalidRequestError(ErrorCode.NO_SPEECH, "audio contains no speech")
    return transcript


def decode_audio(audio_path: Path) -> Samples:
    """Return mono samples at SAMPLE_RATE_HZ. The duration is counted, since a header can omit or misstate it."""
    blocks = []
    sample_count = 0
    try:
        for block in read_sample_blocks(audio_path):
            sample_count += len(block)
            if sample_count > MAX_DURATION_SECONDS * SAMPLE_RATE_HZ:
                raise InvalidRequestError(ErrorCode.AUDIO_TOO_LONG, f"audio exceeds {MAX_DURATION_SECONDS} seconds")
            blocks.append(block)
    except (av.FFmpegError, ValueError) as error:
        # An interrupted recording ends in a truncated packet; the blocks before it are valid.
        if not blocks:
            raise InvalidRequestError(ErrorCode.AUDIO_UNREADABLE, f"decoder raised {type(error).__name__}") from error
    if not blocks:
        raise InvalidRequestError(ErrorCode.AUDIO_UNREADABLE, "file has no audio samples")
    return np.concatenate(blocks)


def read_sample_blocks(audio_path: Path) -> Iterator[Samples]:
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE_HZ)
    with av.open(audio_path.resolve(), container_options=CONTAINER_OPTIONS) as container:
        if not container.streams.audio:
            return
        # None flushes the resampler.
        for frame in chain(container.decode(audio=0), [None]):
            for resampled_frame in resampler.resample(frame):
                yield resampled_frame.to_ndarray()[0].astype(np.float32) / -np.iinfo(np.int16).min
