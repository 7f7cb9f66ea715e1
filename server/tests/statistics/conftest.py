import pytest


@pytest.fixture(autouse=True)
def use_march_clock(march_clock):
    """Run every statistics test in March 2027, which is then the default period."""
