import base64
import hmac
from datetime import UTC, datetime
from ipaddress import ip_address, ip_network
from uuid import uuid4

import pytest

from dev.databases import SERVER_DIRECTORY
from kinlog.adapters.ice_policy import RelayOnlyPolicy

CURRENT_TIME = datetime.fromtimestamp(1_800_000_000, UTC)
PRIVATE_NETWORKS = [
    *("0.0.0.0/8", "10.0.0.0/8", "100.64.0.0/10", "127.0.0.0/8", "169.254.0.0/16", "172.16.0.0/12", "192.168.0.0/16"),
    *("::1/128", "::ffff:0:0/96", "64:ff9b::/96", "fc00::/7", "fe80::/10"),
]


def read_coturn_values(option_name):
    lines = (SERVER_DIRECTORY.parent / "deploy" / "turnserver.conf").read_text().splitlines()
    return [value for name, _, value in (line.partition("=") for line in lines) if name == option_name]


@pytest.mark.parametrize("network", [ip_network(network) for network in PRIVATE_NETWORKS], ids=str)
def test_coturn_configuration_denies_private_network(network):
    denied_ranges = [
        [ip_address(bound) for bound in value.split("-")] for value in read_coturn_values("denied-peer-ip")
    ]

    assert any(
        bounds[0] <= network[0] and network[-1] <= bounds[-1]
        for bounds in denied_ranges
        if bounds[0].version == network.version
    )


@pytest.mark.parametrize("option_name", ["allowed-peer-ip", "allow-loopback-peers", "no-auth", "static-auth-secret"])
def test_coturn_configuration_omits_unsafe_option(option_name):
    assert read_coturn_values(option_name) == []


def test_username_expires_after_ten_minutes_and_names_only_the_call(settings):
    call_id = uuid4()

    [server] = RelayOnlyPolicy(settings).create_configuration(call_id, CURRENT_TIME).ice_servers

    assert server.username == f"1800000600:{call_id}"


def test_credential_is_the_hmac_of_the_username(settings):
    [server] = RelayOnlyPolicy(settings).create_configuration(uuid4(), CURRENT_TIME).ice_servers

    assert base64.b64decode(server.credential) == hmac.digest(b"test-turn-secret", server.username.encode(), "sha1")


def test_turn_url_accepts_a_list(settings):
    settings.turn_url = "turn:a.example, turn:a.example?transport=tcp"

    [server] = RelayOnlyPolicy(settings).create_configuration(uuid4(), CURRENT_TIME).ice_servers

    assert server.urls == ["turn:a.example", "turn:a.example?transport=tcp"]


@pytest.mark.parametrize("setting_name", ["turn_url", "turn_secret"])
def test_policy_is_unavailable_without_setting(settings, setting_name):
    assert not RelayOnlyPolicy(settings.model_copy(update={setting_name: None})).is_available
