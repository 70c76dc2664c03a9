import time


def get_now_ms() -> int:
    """Return the current time in epoch milliseconds, the unit of every stored timestamp."""
    return time.time_ns() // 1_000_000
