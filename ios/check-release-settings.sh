#!/bin/sh
# Xcode build phase: fails a release build whose settings are missing or outdated.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0
cd "$SRCROOT/.."

exit_status=0
for name in $(sed -n 's/^\([A-Z_]*\)=.*/\1/p' .env.example); do
  if ! grep -qs "^$name=." .env; then
    echo "error: $name is missing in .env"
    exit_status=1
  elif build_value=$(printenv "$name") && ! grep -qxF "$name=$build_value" .env; then
    echo "error: $name differs from its value in .env; run pod install"
    exit_status=1
  fi
done
exit "$exit_status"
