#!/bin/sh
# A build phase. A debug build may use plain HTTP on the local network, for Metro
# and `npm run dev`. A release may not, and must name a server behind HTTPS.

set -eu

case "$CONFIGURATION" in
  *Debug)
    plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' \
      "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
    ;;
  *)
    cd "$SRCROOT/.."
    if ! grep -Eqs "^SERVER_URL=[\"']?https://" "${ENVFILE:-.env}"; then
      echo "error: A release needs an https:// SERVER_URL in packages/mobile/${ENVFILE:-.env}." >&2
      exit 1
    fi
    ;;
esac
