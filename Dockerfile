# Never built here: see docs/operating.md.
FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN ONNXRUNTIME_NODE_INSTALL=skip npm ci && npm pack --ignore-scripts && npm install --global --prefix /opt/haler ./haler-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/haler /opt/haler
RUN install -d -o node -g node /data
USER node
ENV PATH=/opt/haler/bin:$PATH HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:3000/healthz').then(answer => process.exit(answer.ok ? 0 : 1))"
CMD ["haler", "start"]
