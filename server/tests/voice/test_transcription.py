import re
from unittest.mock import Mock

import numpy as np
import pytest
from moonshine_voice import MoonshineError, Transcriber, get_model_path

from dev.sample_audio import SPEECH_PATH, create_silence, encode_audio
from kinlog.adapters.speech import MAX_CHUNK_SAMPLE_COUNT, SAMPLE_RATE_HZ, MoonshineRecognizer, split_at_pauses
from kinlog.core.errors import ApiError
from kinlog.voice.transcription import decode_audio, transcribe_file

EXPECTED_TRANSCRIPT = (
    "yesterday at four in the afternoon daniel was supposed to pick up olivia for the weekend we waited at the library "
    "for two hours but he did not show up he did not call and he did not answer his phone olivia was very upset and we "
    "went home at six this is the second visit he has missed this month"
)


@pytest.fixture(scope="module")
def speech_samples():
    return decode_audio(SPEECH_PATH)


@pytest.fixture
def write_upload(tmp_path):
    def write_file(content):
        path = tmp_path / "upload"
        path.write_bytes(content)
        return path

    return write_file


def split_words(text):
    return re.findall(r"\w+", text.lower())


def remove_pauses(samples):
    frame_sample_count = SAMPLE_RATE_HZ // 10
    frames = np.array_split(samples, len(samples) // frame_sample_count)
    return np.concatenate([frame for frame in frames if np.abs(frame).max() > 0.01])


def capture_error_code(speech_recognizer, audio_path):
    with pytest.raises(ApiError) as error:
        transcribe_file(speech_recognizer, audio_path)
    return error.value.code


def test_minute_without_pause_has_no_repeated_or_lost_word(speech_recognizer, speech_samples):
    transcript = speech_recognizer.transcribe_samples(np.tile(remove_pauses(speech_samples), 3))

    assert split_words(transcript) == EXPECTED_TRANSCRIPT.split() * 3


def test_quiet_speech_has_no_lost_word(speech_recognizer, speech_samples):
    transcript = speech_recognizer.transcribe_samples(speech_samples * 0.002)

    assert split_words(transcript) == EXPECTED_TRANSCRIPT.split()


def test_silence_after_another_recording_has_no_text(speech_recognizer, speech_samples):
    speech_recognizer.transcribe_samples(speech_samples[: 3 * SAMPLE_RATE_HZ])

    assert speech_recognizer.transcribe_samples(create_silence(3)) == ""


@pytest.mark.parametrize("segment_text", ["You", "And the" + " initial" * 20])
def test_hallucinated_segment_is_dropped(monkeypatch, speech_recognizer, segment_text):
    lines = [Mock(text="No, no, no, no."), Mock(text=segment_text)]
    monkeypatch.setattr(Transcriber, "transcribe_without_streaming", Mock(return_value=Mock(lines=lines)))

    assert speech_recognizer.transcribe_samples(create_silence(1)) == "No, no, no, no."


def test_noise_has_no_speech(speech_recognizer, write_upload):
    noise = np.random.default_rng(seed=0).normal(0, 0.05, 5 * SAMPLE_RATE_HZ).astype(np.float32)

    assert capture_error_code(speech_recognizer, write_upload(encode_audio(noise))) == "no_speech"


@pytest.mark.parametrize("content", [b"", b"not audio", b"%PDF-1.7\n" * 100, b"\0\0\0\x14ftypM4A \0\0\0\0M4A "])
def test_file_without_audio_is_unreadable(speech_recognizer, write_upload, content):
    assert capture_error_code(speech_recognizer, write_upload(content)) == "audio_unreadable"


def test_playlist_cannot_reference_another_file(speech_recognizer, write_upload, tmp_path):
    (tmp_path / "other.wav").write_bytes(encode_audio(create_silence(1)))
    playlist_path = write_upload(b"ffconcat version 1.0\nfile other.wav\n")

    assert capture_error_code(speech_recognizer, playlist_path) == "audio_unreadable"


def test_audio_over_duration_limit_is_rejected(speech_recognizer, write_upload):
    assert capture_error_code(speech_recognizer, write_upload(encode_audio(create_silence(304)))) == "audio_too_long"


def test_recording_that_stops_just_after_five_minutes_decodes(write_upload):
    assert len(decode_audio(write_upload(encode_audio(create_silence(301))))) == 301 * SAMPLE_RATE_HZ


@pytest.mark.parametrize(
    ("container_format", "codec_name"),
    [("mp4", "aac"), ("adts", "aac"), ("webm", "libopus"), ("ogg", "libopus"), ("flac", "flac"), ("mp3", "mp3")],
)
def test_stereo_file_without_extension_decodes_to_mono(write_upload, speech_samples, container_format, codec_name):
    content = encode_audio(speech_samples[: 2 * SAMPLE_RATE_HZ], container_format, codec_name, 48_000, "stereo")

    assert len(decode_audio(write_upload(content))) / SAMPLE_RATE_HZ == pytest.approx(2, abs=0.1)


@pytest.mark.parametrize(("container_format", "codec_name"), [("adts", "aac"), ("flac", "flac")])
def test_truncated_file_decodes_up_to_truncation(write_upload, speech_samples, container_format, codec_name):
    content = encode_audio(speech_samples, container_format, codec_name)

    samples = decode_audio(write_upload(content[: len(content) // 2]))

    assert len(samples) == pytest.approx(len(speech_samples) / 2, rel=0.1)


def test_chunks_contain_each_sample_once(speech_samples):
    samples = np.tile(speech_samples, 5)

    assert np.array_equal(np.concatenate(list(split_at_pauses(samples))), samples)


def test_chunks_do_not_exceed_max_length(speech_samples):
    assert max(map(len, split_at_pauses(np.tile(speech_samples, 5)))) <= MAX_CHUNK_SAMPLE_COUNT


def test_model_loads_from_configured_directory(tmp_path, speech_samples):
    (tmp_path / "tiny-en").symlink_to(get_model_path("tiny-en"))

    transcript = MoonshineRecognizer(tmp_path / "tiny-en").transcribe_samples(speech_samples[: 3 * SAMPLE_RATE_HZ])

    assert transcript.startswith("Yesterday")


def test_missing_model_directory_does_not_fall_back_to_bundled_model(tmp_path):
    with pytest.raises(MoonshineError):
        MoonshineRecognizer(tmp_path / "base-en").transcribe_samples(create_silence(1))
