FROM python:3.11-slim-bookworm AS dependencies
RUN pip install --no-cache-dir "poetry==2.5.*"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile

FROM python:3.11-slim-bookworm
RUN useradd --uid 10001 --create-home kinlog \
    && install --directory --owner kinlog --mode 700 /var/lib/kinlog /var/lib/kinlog/account-journal
WORKDIR /app
COPY --from=dependencies /app/.venv .venv
COPY alembic.ini ./
COPY migrations migrations
COPY kinlog kinlog
ENV PATH=/app/.venv/bin:$PATH PYTHONPATH=/app PYTHONUNBUFFERED=1 STORAGE_DIRECTORY=/var/lib/kinlog
USER kinlog
EXPOSE 8000
CMD ["uvicorn", "--factory", "kinlog.main:create_production_app", "--host", "0.0.0.0", "--ws-max-size", "1048576", "--timeout-keep-alive", "360"]
