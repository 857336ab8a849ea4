"""Removes a device's network addresses from the signals that its peer receives.

Output is built from allowlists, so that a line or extension unknown to this module is dropped.
"""

import re
import zlib

from kinlog.calls.frames import CallSignalFrame

RELAY_CANDIDATE_PATTERN = re.compile(
    r"candidate:\S+ (?P<component>[12]) (?P<transport>udp|tcp) (?P<priority>\d+) "
    r"(?P<address>[0-9a-f.:]+) (?P<port>\d+) typ relay(?P<extensions>( \S+ \S+)*)",
    re.ASCII | re.IGNORECASE,
)
# network-id and network-cost are omitted because they tell Wi-Fi from mobile data.
ALLOWED_EXTENSION_PATTERN = re.compile(r" (?:generation \d+|ufrag [A-Za-z0-9+/]+|tcptype [a-z]+)(?= |$)", re.ASCII)
ORIGIN_PATTERN = re.compile(r"\S+ (?P<session_id>\d+) (?P<version>\d+) ")
MEDIA_PORT_PATTERN = re.compile(r"^(m=\w+) [1-9]\d*")
ALLOWED_ATTRIBUTES = {
    *("group", "mid", "bundle-only", "msid", "msid-semantic", "ssrc", "ssrc-group", "rid", "simulcast"),
    *("ice-ufrag", "ice-pwd", "ice-options", "end-of-candidates", "fingerprint", "setup", "tls-id"),
    *("sendrecv", "sendonly", "recvonly", "inactive"),
    *("rtpmap", "fmtp", "ptime", "maxptime", "extmap", "extmap-allow-mixed"),
    *("rtcp-fb", "rtcp-mux", "rtcp-mux-only", "rtcp-rsize", "rtcp-xr"),
    *("sctp-port", "max-message-size"),
}
UNSPECIFIED_ADDRESS = "IN IP4 0.0.0.0"
# RFC 8840 uses the discard port in a description that has no default candidate.
DISCARD_PORT = 9


def filter_candidate(candidate: str) -> str | None:
    """Return a relay candidate without its related address, or None for any other candidate."""
    match = RELAY_CANDIDATE_PATTERN.fullmatch(candidate.strip())
    if match is None:
        return None
    # The sender's foundation can be a CRC-32 of a local address, which a search over all addresses reverses.
    foundation = zlib.crc32(f"{match['transport']} {match['address']}".encode())
    extensions = "".join(ALLOWED_EXTENSION_PATTERN.findall(match["extensions"]))
    return (
        f"candidate:{foundation} {match['component']} {match['transport']} {match['priority']} "
        f"{match['address']} {match['port']} typ relay raddr 0.0.0.0 rport 0{extensions}"
    )


def filter_attribute(attribute: str) -> str | None:
    name = attribute.partition(":")[0]
    if name == "candidate":
        return filter_candidate(attribute)
    if name == "rtcp":
        return f"rtcp:{DISCARD_PORT} {UNSPECIFIED_ADDRESS}"
    if name == "ssrc":
        # RFC 3550 allows a CNAME of the form user@address.
        return attribute.partition("@")[0]
    return attribute if name in ALLOWED_ATTRIBUTES else None


def filter_sdp_line(line: str) -> str | None:
    line_type, _, value = line.partition("=")
    match line_type:
        case "v" | "t" | "b":
            return line
        case "s":
            return "s=-"
        case "o" if origin := ORIGIN_PATTERN.match(value):
            return f"o=- {origin['session_id']} {origin['version']} {UNSPECIFIED_ADDRESS}"
        case "c":
            return f"c={UNSPECIFIED_ADDRESS}"
        case "m":
            return MEDIA_PORT_PATTERN.sub(rf"\1 {DISCARD_PORT}", line)
        case "a":
            attribute = filter_attribute(value)
            return attribute and f"a={attribute}"
    return None


def filter_sdp(sdp: str) -> str:
    filtered_lines = [filter_sdp_line(line) for line in sdp.splitlines()]
    return "".join(f"{line}\r\n" for line in filtered_lines if line)


def filter_signal(frame: CallSignalFrame) -> CallSignalFrame | None:
    """Return the frame that the peer may receive, or None when nothing remains of it."""
    filtered_frame = frame.model_copy(deep=True)
    if filtered_frame.description:
        filtered_frame.description.sdp = filter_sdp(filtered_frame.description.sdp)
    # An empty candidate string marks the end of the candidates.
    if filtered_frame.candidate and filtered_frame.candidate.candidate:
        relay_candidate = filter_candidate(filtered_frame.candidate.candidate)
        if relay_candidate is None:
            return None
        filtered_frame.candidate.candidate = relay_candidate
    return filtered_frame
