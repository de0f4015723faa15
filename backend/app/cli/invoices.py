"""Commands for invoice numbers."""

from typing import Annotated

import typer

from app.cli.runner import run_in_transaction
from app.db.transaction import Transaction
from app.features.billing.numbering import (
    advance_counter,
    format_invoice_number,
    parse_counter_value,
)
from app.features.billing.service import get_clinic_date

cli = typer.Typer(help="Keep invoice numbers unique after a restore.", no_args_is_help=True)


@cli.command("continue-after")
def continue_numbering(
    invoice_number: Annotated[str, typer.Argument(help="The highest one issued: INV-2027-0042.")],
) -> None:
    """Skip the numbers issued since the backup. It never goes back. Run it before `serve`."""
    try:
        minimum_value = parse_counter_value(invoice_number)
    except ValueError as error:
        raise typer.BadParameter(str(error)) from error

    async def advance_numbering(transaction: Transaction) -> str:
        counter_value = await advance_counter(transaction, minimum_value)
        return format_invoice_number(get_clinic_date(transaction), counter_value + 1)

    typer.echo(f"The next invoice number is {run_in_transaction(advance_numbering)}.")
