import pytest
from hypothesis import given
from hypothesis import strategies as st

from kinlog.calls.address_filter import filter_candidate, filter_sdp

RELAY_ENDPOINT = "198.51.100.7 50000 typ relay"
CANDIDATE_TEMPLATES = [
    "candidate:1 1 udp 2122260223 {address} 61234 typ host generation 0",
    "candidate:2 1 tcp 1518280447 {address} 9 typ host tcptype active",
    "candidate:3 1 udp 1686052607 {address} 61234 typ srflx raddr {address} rport 61234",
    "candidate:4 1 udp 1686052607 {address} 61234 typ prflx",
    "candidate:5 1 udp 2122260223 {address} 61234 typ host typ relay",
    "candidate:6 1 udp 2122260223 {address} 61234 typ relayed",
    f"candidate:7 1 udp 41885439 {RELAY_ENDPOINT} raddr {{address}} rport 61234 generation 0",
    f"candidate:8 1 UDP 41885439 {RELAY_ENDPOINT} generation 0 RADDR {{address}} RPORT 61234",
    f"candidate:9 1 udp 41885439 {RELAY_ENDPOINT} raddr 0.0.0.0 rport 0 x-base {{address}} ufrag {{address}}",
    f"candidate:{{address}} 1 udp 41885439 {RELAY_ENDPOINT}",
]
SDP_LINE_TEMPLATES = [
    *(f"a={template}" for template in CANDIDATE_TEMPLATES),
    *(f" A={template.replace('candidate', 'CANDIDATE')}" for template in CANDIDATE_TEMPLATES),
    "o=- 4611731400430051336 2 IN IP4 {address}",
    "s={address}",
    "c=IN IP6 {address}",
    "u=http://{address}/",
    "a=rtcp:61234 IN IP4 {address}",
    "a=remote-candidates:1 {address} 61234",
    "a=source-filter: incl IN IP4 * {address}",
    "a=ssrc:1 cname:user@{address}",
]

device_addresses = st.one_of(
    st.ip_addresses(network="203.0.113.0/24").map(str),
    st.ip_addresses(network="192.168.0.0/16").map(str),
    st.ip_addresses(network="2001:db8::/32").map(str),
    st.uuids().map("{}.local".format),
)
line_separators = st.sampled_from(["\r\n", "\n", "\r"])
sdp_templates = st.builds(str.join, line_separators, st.permutations(SDP_LINE_TEMPLATES))


@pytest.mark.parametrize("template", CANDIDATE_TEMPLATES)
@given(address=device_addresses)
def test_filtered_candidate_has_no_device_address(template, address):
    assert address not in (filter_candidate(template.format(address=address)) or "")


@given(address=device_addresses, templates=st.lists(st.sampled_from(CANDIDATE_TEMPLATES)), separator=line_separators)
def test_concatenated_candidates_have_no_device_address(address, templates, separator):
    assert address not in (filter_candidate(separator.join(templates).format(address=address)) or "")


@given(address=device_addresses, template=sdp_templates)
def test_filtered_sdp_has_no_device_address(address, template):
    assert address not in filter_sdp(template.format(address=address))


@given(address=device_addresses, template=sdp_templates, suffix=st.text())
def test_filter_sdp_is_idempotent(address, template, suffix):
    filtered_sdp = filter_sdp(f"{template.format(address=address)}\n{suffix}")

    assert filter_sdp(filtered_sdp) == filtered_sdp


def test_relay_candidate_keeps_only_the_fields_that_ice_needs():
    candidate = filter_candidate(
        f"candidate:1 1 udp 41885439 {RELAY_ENDPOINT} raddr 203.0.113.5 rport 61234 "
        "generation 0 ufrag a+B/ network-id 3 network-cost 900"
    )

    assert candidate.endswith(f" 1 udp 41885439 {RELAY_ENDPOINT} raddr 0.0.0.0 rport 0 generation 0 ufrag a+B/")


def test_negotiation_lines_are_unchanged():
    sdp = (
        "v=0\r\nt=0 0\r\na=group:BUNDLE 0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 111\r\na=ice-ufrag:abcd\r\n"
        "a=fingerprint:sha-256 AB:CD\r\na=setup:actpass\r\na=mid:0\r\na=rtcp-mux\r\na=rtpmap:111 opus/48000/2\r\n"
    )

    assert filter_sdp(sdp) == sdp


@pytest.mark.parametrize(("port", "expected_port"), [(61234, 9), (0, 0)])
def test_media_port_is_replaced_unless_it_rejects_the_section(port, expected_port):
    assert filter_sdp(f"m=video {port} RTP/SAVPF 96") == f"m=video {expected_port} RTP/SAVPF 96\r\n"
