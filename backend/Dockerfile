# Debian, because Tink publishes no wheels for Alpine.
FROM python:3.12-slim AS build
RUN pip install --no-cache-dir poetry==2.5.4
WORKDIR /opt/anara
COPY pyproject.toml poetry.lock poetry.toml ./
# Without bytecode, every start and every rendered page would compile the libraries again.
RUN poetry install --only main --no-root --no-interaction --compile
COPY app app
RUN poetry build --format wheel && poetry run pip install --no-deps dist/*.whl

FROM python:3.12-slim
RUN useradd --system --uid 10001 anara \
    && install --directory --owner anara --mode 700 /var/lib/anara/storage /var/lib/anara/purges
COPY --from=build /opt/anara/.venv /opt/anara/.venv
ENV PATH=/opt/anara/.venv/bin:$PATH PYTHONUNBUFFERED=1
USER anara
ENTRYPOINT ["anara"]
CMD ["serve"]
