FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --ignore-scripts --pack-destination /tmp

FROM node:24-bookworm-slim
WORKDIR /app
RUN --mount=from=build,source=/tmp,target=/packed \
    npm install --omit=dev /packed/swapshelf-*.tgz \
    && npm cache clean --force \
    && install -d -o node -g node /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["node", "/app/node_modules/swapshelf/dist/cli.js"]
CMD ["serve"]
