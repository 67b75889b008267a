name: wantaem

x-defaults: &defaults
  restart: unless-stopped
  logging:
    driver: local

services:
  postgres:
    <<: *defaults
    image: postgres:15
    shm_size: 256mb
    environment:
      POSTGRES_USER: wantaem
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in deploy/.env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, wantaem]
      interval: 5s

  backend:
    <<: *defaults
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    env_file: .env
    # Node sizes its heap from this limit; without one it keeps far more garbage.
    mem_limit: 1g
    environment:
      DATABASE_URL: postgres://wantaem:${POSTGRES_PASSWORD}@postgres/wantaem
      TRUST_PROXY: '1'
    depends_on:
      postgres:
        condition: service_healthy

  caddy:
    <<: *defaults
    image: caddy:2
    ports: ['80:80', '443:443', '443:443/udp']
    environment:
      API_DOMAIN: ${API_DOMAIN:?Set API_DOMAIN in deploy/.env}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on: [backend]

volumes:
  database:
  certificates:
