import pytest

from clearmile.live.relay.flow_control import FrameWindow, TokenBucket


class Viewer:
    def __init__(self):
        self.frames = []
        self.pending_acknowledgements = []
        self.window = FrameWindow(self._receive_frame)

    def offer_frames(self, frames):
        for frame in frames:
            self.window.offer_frame(frame)

    def acknowledge_frames(self, frame_count):
        for _ in range(frame_count):
            self.pending_acknowledgements.pop(0)()

    def _receive_frame(self, frame, acknowledge):
        self.frames.append(frame)
        self.pending_acknowledgements.append(acknowledge)


@pytest.fixture
def idle_viewer(relay_clock):
    return Viewer()


@pytest.fixture
def congested_viewer(relay_clock):
    viewer = Viewer()
    viewer.offer_frames(range(4))
    for _ in range(4):
        relay_clock.time_s += 0.3
        viewer.acknowledge_frames(1)
    return viewer


def test_bucket_allows_a_burst_up_to_its_capacity(relay_clock):
    bucket = TokenBucket(rate_per_s=1, capacity=2)
    relay_clock.time_s += 60

    assert [bucket.consume_tokens() for _ in range(3)] == [True, True, False]


def test_bucket_refills_at_its_rate(relay_clock):
    bucket = TokenBucket(rate_per_s=2, capacity=10)
    bucket.consume_tokens(10)

    relay_clock.time_s += 0.5

    assert [bucket.consume_tokens() for _ in range(2)] == [True, False]


def test_stalled_viewer_is_sent_four_frames(idle_viewer):
    idle_viewer.offer_frames(range(100))

    assert idle_viewer.frames == [0, 1, 2, 3]


def test_recovered_viewer_skips_to_the_latest_frame(idle_viewer):
    idle_viewer.offer_frames(range(100))

    idle_viewer.acknowledge_frames(4)

    assert idle_viewer.frames[4:] == [99]


def test_queueing_delay_shrinks_the_window(congested_viewer):
    congested_viewer.offer_frames(range(4))

    assert len(congested_viewer.pending_acknowledgements) == 1


def test_window_grows_again_without_queueing_delay(congested_viewer):
    for frame in range(12):
        congested_viewer.offer_frames([frame])
        congested_viewer.acknowledge_frames(1)

    congested_viewer.offer_frames(range(10))

    assert len(congested_viewer.pending_acknowledgements) == 4
