# This file has never been built: no Docker engine was at hand. The steps inside it are tested.
FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp
WORKDIR /app
RUN npm init --yes && npm install /tmp/social-dining-table-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /app/node_modules /app/node_modules
RUN install -d -o node -g node -m 700 /data
ENV PATH=/app/node_modules/.bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
# Lets the allocator give back the memory that decoding photos has freed.
ENV MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=131072
USER node
WORKDIR /data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/healthz`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["social-dining-table"]
CMD ["serve"]
