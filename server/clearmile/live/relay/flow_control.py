"""Rate limiting and backpressure, independent of the transport."""

from collections.abc import Callable
from math import inf
from time import monotonic
from typing import Any

Payload = dict[str, Any]
Acknowledge = Callable[..., None]

MAX_OUTSTANDING_FRAMES = 4
MAX_QUEUE_DELAY_S = 0.15
WINDOW_INCREMENT = 0.25


class TokenBucket:
    def __init__(self, *, rate_per_s: float, capacity: float) -> None:
        self._rate_per_s = rate_per_s
        self._capacity = capacity
        self._token_count = capacity
        self._refilled_at_s = monotonic()

    def consume_tokens(self, count: int = 1) -> bool:
        """Return False, and consume nothing, if fewer than `count` tokens are available."""
        now_s = monotonic()
        refill_count = (now_s - self._refilled_at_s) * self._rate_per_s
        self._token_count = min(self._capacity, self._token_count + refill_count)
        self._refilled_at_s = now_s
        if self._token_count < count:
            return False
        self._token_count -= count
        return True


class FrameWindow:
    """Bounds the unacknowledged frames of one viewer. While it is full, only the latest waits.

    The window halves when the round-trip time shows that frames are queueing on the viewer's
    link, so a slow link lowers the frame rate instead of raising the latency.
    """

    def __init__(self, send_frame: Callable[[Payload, Acknowledge], None]) -> None:
        self._send_frame = send_frame
        self._size = float(MAX_OUTSTANDING_FRAMES)
        self._outstanding_count = 0
        self._min_round_trip_s = inf
        self._waiting_frame: Payload | None = None

    def offer_frame(self, frame: Payload) -> None:
        self._waiting_frame = frame
        self._send_waiting_frame()

    def _send_waiting_frame(self) -> None:
        if self._waiting_frame is None or self._outstanding_count >= int(self._size):
            return
        frame, self._waiting_frame = self._waiting_frame, None
        self._outstanding_count += 1
        sent_at_s = monotonic()
        self._send_frame(frame, lambda *_arguments: self._handle_acknowledgement(sent_at_s))

    def _handle_acknowledgement(self, sent_at_s: float) -> None:
        round_trip_s = monotonic() - sent_at_s
        self._min_round_trip_s = min(self._min_round_trip_s, round_trip_s)
        if round_trip_s - self._min_round_trip_s > MAX_QUEUE_DELAY_S:
            self._size = max(1, self._size / 2)
        else:
            self._size = min(MAX_OUTSTANDING_FRAMES, self._size + WINDOW_INCREMENT)
        self._outstanding_count -= 1
        self._send_waiting_frame()
