from versweise_server.cli.main import cli

if __name__ == "__main__":
    cli(prog_name="python -m versweise_server")
