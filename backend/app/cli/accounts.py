"""Commands for any account, a patient's or a staff member's."""

import typer

from app.cli.parameters import EmailArgument
from app.cli.runner import run_in_transaction
from app.db.transaction import Transaction
from app.features.accounts import administration

cli = typer.Typer(help="Change a patient's or staff member's sign-in.", no_args_is_help=True)


@cli.command("change-email")
def change_email(email: EmailArgument, new_email: EmailArgument) -> None:
    """Change an account's email and sign it out everywhere."""

    async def change(transaction: Transaction) -> None:
        account = await administration.get_account(transaction, email)
        await administration.change_email(transaction, account, new_email)

    run_in_transaction(change)
    typer.echo(f"Changed {email} to {new_email}.")


@cli.command("revoke-sessions")
def revoke_sessions(email: EmailArgument) -> None:
    """Sign an account out on every device."""

    async def revoke(transaction: Transaction) -> int:
        account = await administration.get_account(transaction, email)
        return await administration.revoke_sessions(transaction, account)

    typer.echo(f"Sessions revoked: {run_in_transaction(revoke)}.")
