# UNTESTED: no container engine has built or run this file yet.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack && npm install --prefix /opt/erp ./erp-order-management-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/erp /opt/erp
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data PATH=/opt/erp/node_modules/.bin:$PATH
RUN install -d -o node -g node -m 700 /data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:' + process.env.PORT + '/api/health').then(reply => process.exit(reply.ok ? 0 : 1))"
ENTRYPOINT ["erp"]
CMD ["serve"]
