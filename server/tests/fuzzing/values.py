"""Replaces one value at a time in a valid JSON document, so that a request gets past the checks of its other fields."""

EXTREME_VALUES = [
    None,
    True,
    -1,
    2**31,
    2**63,
    1e308,
    float("nan"),
    "",
    " ",
    "a\x00b",
    "a\ud800b",
    "a" * 10_001,
    "../..",
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "00000000-0000-0000-0000-000000000000",
    [],
    [["\ud800"]],
    {"\ud800\x00": 1},
]


def generate_variants(document):
    yield from EXTREME_VALUES
    if isinstance(document, dict):
        yield document | {"\ud800\x00": 1}
        for key, value in document.items():
            yield from (document | {key: variant} for variant in generate_variants(value))
    elif isinstance(document, list):
        for index, value in enumerate(document):
            yield from ([*document[:index], variant, *document[index + 1 :]] for variant in generate_variants(value))
