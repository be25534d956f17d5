# UNTESTED: no container engine has run this file yet.
# Put POSTGRES_PASSWORD (letters and digits) in a file named .env, then: docker compose up --build
services:
  erp:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    # For a reverse proxy on this machine. Use '3000:3000' to let a local network in.
    ports: ['127.0.0.1:3000:3000']
    # Any other setting of the server goes in .env too.
    env_file: .env
    environment:
      DATABASE_URL: postgres://erp:${POSTGRES_PASSWORD}@database/erp
    volumes: ['data:/data']
    depends_on:
      database: {condition: service_healthy}

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: erp
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username erp
      interval: 5s

volumes:
  data:
  database:
