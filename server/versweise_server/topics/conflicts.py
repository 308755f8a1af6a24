"""Changes to a stored topic that would never reach the apps that have cached it."""

from versweise_server.topics.schemas import Topic


def find_conflict(stored: Topic, changed: Topic, current_week: str) -> str | None:
    """Return the reason why `changed` cannot replace `stored`, or None if it can."""
    if changed.version < stored.version:
        return f"version: {changed.version} is lower than the stored version {stored.version}"
    if changed.version == stored.version:
        field_names = ", ".join(_list_changed_fields(stored, changed))
        return (
            f"version: {field_names} changed but version is still {stored.version}; "
            f"set it to {stored.version + 1}"
        )
    if stored.published_week <= current_week < changed.published_week:
        return (
            f"publishedWeek: {changed.published_week} is in the future, but the topic was "
            f"published in {stored.published_week}; use withdraw-topic to hide it"
        )
    return None


def _list_changed_fields(stored: Topic, changed: Topic) -> list[str]:
    stored_fields = stored.model_dump()
    return [name for name, value in changed.model_dump().items() if value != stored_fields[name]]
