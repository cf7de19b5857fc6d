"""Starts Home Assistant, with its mDNS resolver held to the loopback."""

import sys

from homeassistant.__main__ import main
from homeassistant.components import zeroconf

# Its HTTP client always opens port 5353 on every interface, and no setting turns that off.
zeroconf._async_get_zc_args = lambda hass: {"interfaces": ["127.0.0.1"], "unicast": True}

sys.exit(main())
