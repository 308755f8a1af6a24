import typer

from versweise_server.cli import corpus, server, topics

cli = typer.Typer(
    help="Run the Versweise content server and manage its content.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.add_typer(server.commands)
cli.add_typer(topics.commands)
cli.add_typer(corpus.commands)
