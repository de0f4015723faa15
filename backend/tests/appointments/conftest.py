import pytest

from tests.appointments.factories import create_appointment, create_slot


@pytest.fixture
async def slot(context, doctor):
    """A free video slot, 72 hours ahead."""
    return await create_slot(context, doctor)


@pytest.fixture
async def appointment(context, patient, doctor):
    """A confirmed video appointment, 96 hours ahead."""
    return await create_appointment(context, patient, doctor)
