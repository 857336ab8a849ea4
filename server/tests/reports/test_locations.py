import pytest

from kinlog.core.coordinates import COORDINATES_PLACEHOLDER, remove_coordinates


@pytest.mark.parametrize(
    ("prefix", "position", "suffix"),
    [
        ("At ", "40.71280, -74.00600", "."),
        ("At ", "-33.8688 151.2093", " now"),
        ("At ", "40.71280° N, 74.00600° W", " now"),
        ("At ", "40°42'46.1\"N 74°00'21.6\"W", " now"),
        ("At ", "40°42\u201946\u201dN, 74°0\u201921\u201dW", " now"),
        ("Bei ", "52,5200066, 13,4049540", " jetzt"),
        ("IMG_", "40.7128N_74.0060W", "_1.jpg"),
        ("Lat: ", "40.7128 Long: -74.0060", ""),
        ("https://maps.example/@", "40.7128,-74.006", ",17z"),
        ("https://maps.example/?ll=", "52.5200%2C13.4049", "&q=Pin"),
        ("https://maps.example/data=!3d", "40.7128!4d-74.006", ""),
        ("https://maps.example/?mlat=", "40.7128&mlon=-74.0060", ""),
    ],
)
def test_position_is_removed_in_each_form_that_map_apps_copy(prefix, position, suffix):
    assert remove_coordinates(prefix + position + suffix) == prefix + COORDINATES_PLACEHOLDER + suffix


@pytest.mark.parametrize(
    "text",
    [
        "Due at 17.30, 18.10 on arrival",
        "He owes $1,250.00, 2,400.50 with interest",
        "Call 212.555.0100, 212.555.0199",
        "On 10.03.2026, 12.03.2026",
        "Fever of 39.5°, 40.1° at night",
        "Invoice 12.34567",
    ],
)
def test_other_numbers_are_unchanged(text):
    assert remove_coordinates(text) == text
