"""Converts a measurement for display. The stored value and unit never change."""

from decimal import ROUND_HALF_UP, Decimal

from app.features.hormones.models import Marker, Measurement, Unit

PMOL_L_PER_NG_ML = Decimal("7.14")

# For each marker, the size of each accepted unit relative to the first.
UNIT_FACTORS: dict[Marker, dict[Unit, Decimal]] = {
    Marker.AMH: {"pmol/L": Decimal(1), "ng/mL": PMOL_L_PER_NG_ML},
    Marker.FSH: {"IU/L": Decimal(1), "mIU/mL": Decimal(1)},
    Marker.AFC: {"count": Decimal(1)},
}


def convert_value(measurement: Measurement, unit: Unit) -> Decimal:
    """Return the value in `unit`: as entered if the units are equal, and otherwise rounded."""
    factors = UNIT_FACTORS[measurement.marker]
    if factors[unit] == factors[measurement.unit]:
        return measurement.value
    value = measurement.value * factors[measurement.unit] / factors[unit]
    # One decimal from 10, two below, and more only where the result would read as zero.
    exponent = -1 if value >= 10 else min(-2, value.adjusted())
    return value.quantize(Decimal(1).scaleb(exponent), ROUND_HALF_UP)
