# Copy .env.example to .env first. See docs/operations.md.
name: kinlog

x-data-environment: &data-environment
  DATABASE_URL: postgresql://kinlog:${POSTGRES_PASSWORD:?}@postgres/kinlog
  STORAGE_DIRECTORY: /var/lib/kinlog

x-server: &server
  build: ../server
  restart: unless-stopped
  init: true
  volumes:
    - storage:/var/lib/kinlog
    - account-journal:/var/lib/kinlog/account-journal
  environment:
    <<: *data-environment
    REDIS_URL: redis://redis
    PUBLIC_URL: https://${DOMAIN:?}
    SECRET_KEY: ${SECRET_KEY:?}
    SMTP_URL: ${SMTP_URL:?}
    MAIL_FROM: ${MAIL_FROM:?}
    TURN_URL: turn:${DOMAIN}:3478,turn:${DOMAIN}:3478?transport=tcp
    TURN_SECRET: ${TURN_SECRET:?}
    STORAGE_QUOTA_BYTES: ${STORAGE_QUOTA_BYTES:-}
    IOS_INSTALL_URL: ${IOS_INSTALL_URL:-}
    ANDROID_INSTALL_URL: ${ANDROID_INSTALL_URL:-}
    WEB_CONCURRENCY: ${API_PROCESS_COUNT:-2}
    # The API publishes no port, so only the proxy can set X-Forwarded-For.
    FORWARDED_ALLOW_IPS: "*"
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_started }

services:
  migrate:
    <<: *server
    command: alembic upgrade head
    restart: "no"
    depends_on:
      postgres: { condition: service_healthy }

  api:
    <<: *server
    healthcheck:
      test: python -c "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')"
      start_period: 30s

  worker:
    <<: *server
    command: celery --app kinlog.worker worker --concurrency ${WORKER_PROCESS_COUNT:-4}

  beat:
    <<: *server
    command: celery --app kinlog.worker beat --schedule /home/kinlog/celerybeat-schedule

  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN}
    ports: ["80:80", "443:443"]
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  postgres:
    image: &postgres-image postgres:15
    restart: unless-stopped
    # The default settings log the rejected row's values with an error.
    command: postgres -c log_error_verbosity=terse
    environment:
      POSTGRES_USER: kinlog
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: ["database:/var/lib/postgresql/data"]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username kinlog
      interval: 5s
      start_period: 60s

  redis:
    image: redis:7
    restart: unless-stopped
    # PostgreSQL holds every job and message, so Redis needs no persistence.
    command: [redis-server, --save, ""]

  coturn:
    image: coturn/coturn:4.6
    restart: unless-stopped
    network_mode: host
    command:
      - -c
      - /etc/coturn/turnserver.conf
      - --static-auth-secret=${TURN_SECRET}
      - --realm=${DOMAIN}
    volumes: ["./turnserver.conf:/etc/coturn/turnserver.conf:ro"]

  tools:
    image: *postgres-image
    profiles: [tools]
    entrypoint: [bash]
    working_dir: /deploy
    environment: *data-environment
    volumes:
      - ./backup.sh:/deploy/backup.sh:ro
      - ./restore.sh:/deploy/restore.sh:ro
      - storage:/var/lib/kinlog
      - ${BACKUP_DIRECTORY:?}:/backups
    depends_on:
      postgres: { condition: service_healthy }

volumes:
  account-journal:
    driver_opts:
      type: none
      o: bind
      device: ${ACCOUNT_JOURNAL_DIRECTORY:?}
  certificates:
  database:
  storage:
