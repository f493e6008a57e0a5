#!/bin/sh
# Hermes with the flag that android/app/build.gradle explains. The Xcode build takes a compiler, but no flags.
exec "$SRCROOT/../node_modules/hermes-compiler/hermesc/osx-bin/hermesc" -fstrip-function-names "$@"
