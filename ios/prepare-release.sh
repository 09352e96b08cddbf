#!/bin/sh
# The "Prepare release" build phase.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

case "${CHALKLINE_SERVER_URL:-}" in
  https://*) ;;
  *)
    echo "error: CHALKLINE_SERVER_URL must start with https:// in a release build, but is \"${CHALKLINE_SERVER_URL:-}\"" >&2
    exit 1
    ;;
esac

# Only debug builds may use cleartext, to reach Metro and a local server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
