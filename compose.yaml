# Never run here. Put PUBLIC_URL, SMTP_URL, MAIL_FROM, SECRET_KEY and POSTGRES_PASSWORD in .env,
# and a proxy that ends TLS in front of port 3000.
services:
  haler:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://haler:${POSTGRES_PASSWORD:?}@database/haler
      BACKUP_DIR: /data/backups
      TRUST_PROXY: uniquelocal
    ports: ['127.0.0.1:3000:3000']
    volumes: ['files:/data']
    stop_grace_period: 1m
    depends_on:
      database: { condition: service_healthy }
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: haler
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: ['CMD', 'pg_isready', '-h', '127.0.0.1', '-U', 'haler']
      interval: 5s
volumes:
  files:
  database:
