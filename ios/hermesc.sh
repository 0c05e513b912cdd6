#!/bin/sh
# React Native's Xcode script takes no compiler flags, so the bundling phase sets HERMES_CLI_PATH to
# this wrapper. Keep the flags equal to hermesFlags in android/app/build.gradle.
exec "${POD_HERMES_CLI_PATH:?is not set. Run pod install.}" -fstrip-function-names "$@"
