"""Runs against a local SMTP server."""

import asyncio
from mailbox import Maildir

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from tools.server_process import LOOPBACK_HOST, find_free_port
from versweise_server.jobs.mail import send_mail_to_editors
from versweise_server.jobs.tasks import send_weekly_summary
from versweise_server.settings import Settings


@pytest.fixture
def inbox(database, tmp_path, monkeypatch):
    port = find_free_port()
    monkeypatch.setenv("SMTP_HOST", LOOPBACK_HOST)
    monkeypatch.setenv("SMTP_PORT", str(port))
    monkeypatch.setenv("SMTP_SECURITY", "none")
    monkeypatch.setenv("EDITOR_EMAILS", '["first@example.org", "second@example.org"]')
    controller = Controller(Mailbox(tmp_path / "mail"), hostname=LOOPBACK_HOST, port=port)
    controller.start()
    yield Maildir(tmp_path / "mail")
    controller.stop()


def test_summary_reaches_every_editor(inbox):
    send_weekly_summary()

    [message] = inbox
    assert message["X-RcptTo"] == "first@example.org, second@example.org"


def test_summary_warns_about_missing_topics_in_its_subject(inbox):
    send_weekly_summary()

    [message] = inbox
    assert message["Subject"].endswith(": topics are missing")


def test_no_summary_is_sent_without_editors(inbox, monkeypatch):
    monkeypatch.delenv("EDITOR_EMAILS")

    send_weekly_summary()

    assert len(inbox) == 0


def test_body_keeps_non_ascii_text(inbox):
    asyncio.run(send_mail_to_editors(Settings(), "Subject", "Geduld üben: ṣabr"))

    [message] = inbox
    [text_part] = message.get_payload()
    assert text_part.get_payload(decode=True).decode().strip() == "Geduld üben: ṣabr"
