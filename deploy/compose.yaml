# Anara on one dedicated Linux host. With host networking, only the proxy listens beyond loopback,
# no unencrypted connection leaves the machine, and rate limits see each client's own address.
name: anara

x-service: &service
  network_mode: host
  restart: unless-stopped
  # Unlike the default driver, this one rotates its files.
  logging:
    driver: local

services:
  database:
    <<: *service
    image: postgres:15
    command: postgres -c listen_addresses=127.0.0.1
    environment:
      POSTGRES_USER: anara
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
      POSTGRES_INITDB_ARGS: --auth-host=scram-sha-256 --data-checksums
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username anara
      interval: 5s

  redis:
    <<: *service
    image: redis:7
    command: redis-server --bind 127.0.0.1 --save ''

  server:
    <<: *service
    build: ../backend
    command: serve --workers 2
    env_file: .env
    environment:
      DATABASE_URL: postgresql://anara:${POSTGRES_PASSWORD}@127.0.0.1/anara
      REDIS_URL: redis://127.0.0.1
      STORAGE_DIRECTORY: /var/lib/anara/storage
      PURGE_LOG_FILE: /var/lib/anara/purges/purged-patients.log
      CLINIC_TERMS_FILE: /etc/anara/clinic/terms.txt
      CLINIC_PRIVACY_FILE: /etc/anara/clinic/privacy.txt
    volumes:
      - storage:/var/lib/anara/storage
      - purges:/var/lib/anara/purges
      - ./clinic:/etc/anara/clinic:ro
    depends_on:
      database:
        condition: service_healthy
      redis:
        condition: service_started

  proxy:
    <<: *service
    image: nginx:stable
    volumes:
      - ./nginx.conf:/etc/nginx/conf.d/default.conf:ro
      - ./tls:/etc/anara/tls:ro

volumes:
  database:
  storage:
  purges:
