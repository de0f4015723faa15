import typer

cli = typer.Typer(help="Manage the intake form.", no_args_is_help=True)
