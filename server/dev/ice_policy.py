from datetime import datetime
from uuid import UUID

from kinlog.adapters.ice_policy import IceConfiguration


class DirectConnectionPolicy:
    """Connects peers without coturn. Each peer learns the other's address."""

    is_available = True
    is_relay_only = False

    def create_configuration(self, call_id: UUID, current_time: datetime) -> IceConfiguration:
        return IceConfiguration(ice_servers=[], ice_transport_policy="all")
