# The build context is the repository root.
FROM node:24-slim AS build
WORKDIR /app
COPY package.json package-lock.json ./
COPY domain/package.json domain/
COPY backend/package.json backend/
RUN npm ci --ignore-scripts --workspace domain --workspace backend --include-workspace-root
COPY tsconfig.base.json ./
COPY domain domain
COPY backend backend
RUN npm run build
RUN rm -rf node_modules && npm ci --ignore-scripts --omit dev --workspace domain --workspace backend

FROM node:24-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
WORKDIR /app
COPY --from=build /app ./
USER node
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health/ready').then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "backend/dist/main.js"]
