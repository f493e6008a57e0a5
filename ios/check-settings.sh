#!/bin/sh
# Xcode runs this in every build; the Podfile sets it up.
set -eu
cd "$(dirname "$0")/.."

# Without this check, react-native-config falls back to the server's .env.
if [ ! -f "$ENVFILE" ]; then
  echo "error: The settings file $ENVFILE is missing. See docs/phone.md." >&2
  exit 1
fi

if [ "$CONFIGURATION" = Release ] && ! grep -q '^API_URL=https://' "$ENVFILE"; then
  echo "error: A release needs an https API_URL. See docs/phone.md." >&2
  exit 1
fi
