# From the repository's root: docker build -f deploy/Dockerfile -t tolka-server .

FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY .npmrc package.json package-lock.json ./
COPY contract contract
COPY server server
COPY deploy deploy
RUN npm ci --workspace server --workspace contract
RUN npm run package:server -- /opt/tolka
WORKDIR /opt/tolka
RUN npm ci --omit=dev --workspace server

FROM node:20-bookworm-slim
COPY deploy/engine-packages.txt /tmp/
# tini passes signals on, and reaps the children of an engine process that died.
RUN apt-get update \
  && grep -v '^#' /tmp/engine-packages.txt \
    | xargs apt-get install --yes --no-install-recommends tini \
  && rm -rf /var/lib/apt/lists/* /tmp/engine-packages.txt
COPY --from=build /opt/tolka /opt/tolka
WORKDIR /opt/tolka
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8787 MODELS_DIRECTORY=/models
USER node
EXPOSE 8787
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(response => process.exit(response.ok ? 0 : 1))"]
ENTRYPOINT ["tini", "--"]
CMD ["node", "server/dist/main.js"]
