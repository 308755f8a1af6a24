from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from versweise_server.settings import Settings

SMTP_TIMEOUT_SECONDS = 30


async def send_mail_to_editors(settings: Settings, subject: str, body: str) -> None:
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Versweise",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    message = MessageSchema(
        recipients=[NameEmail(name="", email=email) for email in settings.editor_emails],
        subject=subject,
        body=body,
        subtype=MessageType.plain,
    )
    await FastMail(config).send_message(message)
